/** Serves the published catalog and its media files. */
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export async function registerCatalogRoutes(
  app: FastifyInstance,
  { mediaDirectory }: { mediaDirectory: string },
): Promise<void> {
  await app.register(fastifyStatic, { root: mediaDirectory });
}
