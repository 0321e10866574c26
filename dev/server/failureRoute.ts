/** PUT /failure, which selects the failure that a mock service injects. */
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

/** Returns a getter for the selected failure. */
export function registerFailureRoute<const Failure extends string>(
  app: FastifyInstance,
  failures: readonly Failure[],
): () => Failure | 'none' {
  const failureSchema = z.enum(['none', ...failures]);
  let injectedFailure: Failure | 'none' = 'none';
  app.put<{ Body?: { failure?: unknown } }>(
    '/failure',
    async (request, response) => {
      const result = failureSchema.safeParse(request.body?.failure);
      if (!result.success) {
        return response
          .code(400)
          .send({ message: `failure: ${result.error.issues[0].message}` });
      }
      injectedFailure = result.data;
      return { failure: injectedFailure };
    },
  );
  return () => injectedFailure;
}
