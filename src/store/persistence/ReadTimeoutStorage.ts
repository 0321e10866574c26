/** Wraps a KeyValueStorage so that a stalled read rejects instead of staying pending. */
import pTimeout from 'p-timeout';
import type { KeyValueStorage } from '../../types/storage';

export const INITIAL_READ_TIMEOUT_MS = 8000;

export class ReadTimeoutStorage implements KeyValueStorage {
  private readTimeoutMs = INITIAL_READ_TIMEOUT_MS;
  private pendingKeys: Promise<string[]> | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Collections load concurrently at launch, so they share one pending key listing. */
  getAllKeys(): Promise<string[]> {
    this.pendingKeys ??= this.applyTimeout(this.storage.getAllKeys()).finally(
      () => {
        this.pendingKeys = null;
      },
    );
    return this.pendingKeys;
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.applyTimeout(this.storage.getMany(keys));
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.storage.setMany(entries);
  }

  removeMany(keys: string[]): Promise<void> {
    return this.storage.removeMany(keys);
  }

  /** An expiry doubles the timeout, so that a retry can succeed on storage that is always slow. */
  private applyTimeout<Result>(pendingRead: Promise<Result>): Promise<Result> {
    const timeoutMs = this.readTimeoutMs;
    return pTimeout(pendingRead, {
      milliseconds: timeoutMs,
      fallback: () => {
        this.readTimeoutMs = 2 * timeoutMs;
        throw new Error(`storage read exceeded timeoutMs of ${timeoutMs}`);
      },
    });
  }
}
