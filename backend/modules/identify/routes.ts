/** POST /identify: returns the candidates for an uploaded photo, which is held in memory only. */
import fastifyMultipart from '@fastify/multipart';
import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Identifier } from '../../../src/types/identifier';
import type { ServerConfig } from '../../config';
import { BoundedQueue } from './BoundedQueue';
import { IdentifyError, sendErrorResponse } from './errors';
import { MULTIPART_OVERHEAD_BYTES, readUpload } from './readUpload';
import { validateImage } from './validateImage';

interface IdentifyRouteOptions {
  config: ServerConfig;
  identifier: Identifier;
}

function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => {
    if (!reply.raw.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
}

export async function registerIdentifyRoutes(
  app: FastifyInstance,
  { config, identifier }: IdentifyRouteOptions,
): Promise<void> {
  const queue = new BoundedQueue(config.workerCount, config.maxQueueLength);

  app.setErrorHandler(sendErrorResponse);
  app.removeAllContentTypeParsers();
  await app.register(fastifyMultipart, {
    limits: {
      files: 1,
      fields: 8,
      fieldSize: 64,
      fileSize: config.maxImageBytes + MULTIPART_OVERHEAD_BYTES,
    },
  });
  await app.register(fastifyRateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      new IdentifyError(
        'rate_limited',
        `rate limit of ${config.rateLimitPerMinute} requests per minute exceeded`,
      ),
  });

  app.post('/identify', async (request, reply) => {
    const signal = createDisconnectSignal(reply);
    queue.assertCapacity();
    const upload = await readUpload(request, config);
    await validateImage(upload.image, config.maxImagePixels);
    if (!identifier.modes.includes(upload.mode)) {
      throw new IdentifyError(
        'mode_unavailable',
        `mode "${upload.mode}" is unavailable: its model files are not installed on this server`,
      );
    }
    try {
      return await queue.runTask(
        () => identifier.identifyImage(upload, signal),
        signal,
      );
    } catch (error) {
      if (signal.aborted) {
        return reply.hijack();
      }
      throw error;
    }
  });
}
