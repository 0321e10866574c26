/** Assembles the HTTP server from its modules. */
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { Identifier } from '../src/types/identifier';
import type { ServerConfig } from './config';
import { registerCatalogRoutes } from './modules/catalog/routes';
import { registerHealthRoutes } from './modules/health/routes';
import { registerIdentifyRoutes } from './modules/identify/routes';

const API_PREFIX = '/api/v1';

export interface AppDependencies {
  config: ServerConfig;
  identifier: Identifier;
}

/** Logs each response without the client's address, the URL or any header. */
function addAccessLog(app: FastifyInstance): void {
  app.addHook('onResponse', async (request, reply) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });
}

/** Without this, a keep-alive connection that is busy at shutdown stays open until its idle timeout. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', async request => {
    if (isClosing) {
      request.socket.end();
    }
  });
}

export function buildApp({
  config,
  identifier,
}: AppDependencies): FastifyInstance {
  const app = Fastify({
    logger: { level: config.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies ?? false,
    // Bounds the time spent discarding the body of a request that was rejected early.
    requestTimeout: 2 * config.uploadTimeoutMs,
    return503OnClosing: false,
  });
  addAccessLog(app);
  closeConnectionsOnShutdown(app);
  app.register(registerHealthRoutes, { identifier });
  app.register(registerIdentifyRoutes, {
    prefix: API_PREFIX,
    config,
    identifier,
  });
  app.register(registerCatalogRoutes, {
    prefix: `${API_PREFIX}/media`,
    mediaDirectory: config.mediaDirectory,
  });
  return app;
}
