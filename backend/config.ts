/** The server's settings, read once from the environment. */
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const MAX_DEFAULT_WORKER_COUNT = 4;

const positiveIntegerSchema = z.coerce.number().int().min(1);

const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8000),
  MEDIA_DIRECTORY: z.string().default('build/media'),
  MODEL_DIRECTORY: z.string().default('build/models'),
  WORKER_COUNT: positiveIntegerSchema.default(
    Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT),
  ),
  MAX_QUEUE_LENGTH: positiveIntegerSchema.default(32),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(60),
  MAX_IMAGE_BYTES: positiveIntegerSchema.default(8_000_000),
  MAX_IMAGE_PIXELS: positiveIntegerSchema.default(25_000_000),
  UPLOAD_TIMEOUT_MS: positiveIntegerSchema.default(15_000),
  SHUTDOWN_TIMEOUT_MS: positiveIntegerSchema.default(20_000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export interface ServerConfig {
  host: string;
  port: number;
  mediaDirectory: string;
  modelDirectory: string;
  /** Number of photos that are identified at the same time. */
  workerCount: number;
  /** Number of photos that may wait for a worker. */
  maxQueueLength: number;
  rateLimitPerMinute: number;
  maxImageBytes: number;
  maxImagePixels: number;
  uploadTimeoutMs: number;
  shutdownTimeoutMs: number;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string | null;
  logLevel: string;
}

/** Treats an empty variable as unset, and throws an error that names each invalid one. */
export function loadConfig(
  environment: Partial<Record<string, string>>,
): ServerConfig {
  const { data: settings, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (error) {
    const messages = error.issues.map(issue => {
      const name = String(issue.path[0]);
      return `${name}="${environment[name]}": ${issue.message}`;
    });
    throw new Error(messages.join('\n'));
  }
  return {
    host: settings.HOST,
    port: settings.PORT,
    mediaDirectory: path.resolve(settings.MEDIA_DIRECTORY),
    modelDirectory: path.resolve(settings.MODEL_DIRECTORY),
    workerCount: settings.WORKER_COUNT,
    maxQueueLength: settings.MAX_QUEUE_LENGTH,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    maxImageBytes: settings.MAX_IMAGE_BYTES,
    maxImagePixels: settings.MAX_IMAGE_PIXELS,
    uploadTimeoutMs: settings.UPLOAD_TIMEOUT_MS,
    shutdownTimeoutMs: settings.SHUTDOWN_TIMEOUT_MS,
    trustedProxies: settings.TRUSTED_PROXIES ?? null,
    logLevel: settings.LOG_LEVEL,
  };
}
