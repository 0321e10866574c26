/** Mock routes for sounds and for PDFs that are not published yet. */
import type { FastifyInstance } from 'fastify';

export async function registerMediaMockRoutes(
  _app: FastifyInstance,
): Promise<void> {}
