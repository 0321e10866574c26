/** KeyValueStorage over IndexedDB. */
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/types/storage';

export class BrowserKeyValueStorage implements KeyValueStorage {
  private readonly store = createStore('pugmark-values', 'values');

  getAllKeys(): Promise<string[]> {
    return keys<string>(this.store);
  }

  async getMany(storageKeys: string[]): Promise<Record<string, string | null>> {
    const values = await getMany<string | undefined>(storageKeys, this.store);
    return Object.fromEntries(
      storageKeys.map((key, index) => [key, values[index] ?? null]),
    );
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return setMany(Object.entries(entries), this.store);
  }

  removeMany(storageKeys: string[]): Promise<void> {
    return delMany(storageKeys, this.store);
  }
}
