/** In-memory key-value storage. As on Android, a value over 2 MB writes but cannot be read. */
import { Buffer } from 'node:buffer';
import type { KeyValueStorage } from '../../src/types/storage';
import { FailureInjector } from './FailureInjector';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export class FakeKeyValueStorage
  extends FailureInjector<keyof KeyValueStorage>
  implements KeyValueStorage
{
  readonly values: Map<string, string>;
  writtenByteCount = 0;

  constructor(initialValues: Record<string, string> = {}) {
    super();
    this.values = new Map(Object.entries(initialValues));
  }

  async getAllKeys(): Promise<string[]> {
    await this.beginOperation('getAllKeys');
    return Array.from(this.values.keys());
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.beginOperation('getMany');
    return Object.fromEntries(keys.map(key => [key, this.readValue(key)]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await this.beginOperation('setMany');
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.writtenByteCount += Buffer.byteLength(key + value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.beginOperation('removeMany');
    keys.forEach(key => this.values.delete(key));
  }

  private readValue(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }
}
