/** The real backend, extended with the preview's routes and the mock services. */
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../../backend/app';
import type { ServerConfig } from '../../backend/config';
import type { ContentSource } from '../../publisher/content/contentSource';
import { registerMediaMockRoutes } from './mediaMockRoutes';
import { registerOpenMeteoMockRoutes } from './openMeteoMockRoutes';
import {
  registerPreviewRoutes,
  type PreviewRouteOptions,
} from './previewRoutes';

export function buildPreviewBackend(
  config: ServerConfig,
  source: ContentSource,
  options: PreviewRouteOptions,
): FastifyInstance {
  const app = buildApp({ config, identifier: options.identifier });
  app.register(registerPreviewRoutes, { ...options, prefix: '/preview' });
  app.register(registerOpenMeteoMockRoutes, { prefix: '/mock/open-meteo' });
  app.register(registerMediaMockRoutes, { source });
  return app;
}
