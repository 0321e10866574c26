/** GET /health: reports readiness and the identification modes that work. */
import type { FastifyInstance } from 'fastify';
import type { Identifier } from '../../../src/types/identifier';

export async function registerHealthRoutes(
  app: FastifyInstance,
  { identifier }: { identifier: Identifier },
): Promise<void> {
  app.get('/health', { logLevel: 'warn' }, async () => ({
    status: 'ok',
    modes: identifier.modes,
  }));
}
