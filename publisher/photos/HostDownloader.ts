/** Downloads images from one host, rate limited, and stops requesting once the host is unavailable. */
import { setTimeout as waitForDelay } from 'node:timers/promises';
import axios, { type AxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { version } from '../../package.json';

const REQUEST_TIMEOUT_MS = 60_000;
const MAX_SOURCE_BYTES = 100_000_000;
const RETRY_COUNT = 2;
export const MAX_CONSECUTIVE_FAILURES = 5;

/** True when the host is unreachable or overloaded, as opposed to one link being dead. */
function isHostFailure({ response, code }: AxiosError): boolean {
  if (!response) {
    // axios reports a body over maxContentLength with this code.
    return code !== 'ERR_BAD_RESPONSE';
  }
  return response.status === 429 || response.status >= 500;
}

export class HostDownloader {
  private readonly httpClient = axios.create({
    responseType: 'arraybuffer',
    timeout: REQUEST_TIMEOUT_MS,
    maxContentLength: MAX_SOURCE_BYTES,
    // Wikimedia rejects requests with a generic User-Agent.
    headers: {
      Accept: 'image/*',
      'User-Agent': `PugmarkPublisher/${version} (wildlife field guide; app.pugmark.guide)`,
    },
  });
  private nextRequestAtMs = 0;
  private consecutiveFailureCount = 0;

  constructor(private readonly requestIntervalMs: number) {
    axiosRetry(this.httpClient, {
      retries: RETRY_COUNT,
      retryCondition: isHostFailure,
      shouldResetTimeout: true,
      // exponentialDelay waits at least as long as a Retry-After header specifies.
      retryDelay: (retryCount, error) =>
        exponentialDelay(retryCount, error, requestIntervalMs),
    });
  }

  /** Calls must not overlap. */
  async downloadImage(url: string): Promise<Buffer> {
    if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
      throw new Error(
        `skipped after ${MAX_CONSECUTIVE_FAILURES} consecutive failures of its host`,
      );
    }
    await waitForDelay(Math.max(0, this.nextRequestAtMs - Date.now()));
    try {
      const response = await this.httpClient.get<Buffer>(url);
      this.consecutiveFailureCount = 0;
      return response.data;
    } catch (error) {
      this.consecutiveFailureCount = isHostFailure(error as AxiosError)
        ? this.consecutiveFailureCount + 1
        : 0;
      throw error;
    } finally {
      this.nextRequestAtMs = Date.now() + this.requestIntervalMs;
    }
  }
}
