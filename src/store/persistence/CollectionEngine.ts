/**
 * Stores one collection with one key per record. It writes only changed records,
 * reports every write result, and writes nothing until a load has succeeded.
 */
import { TaskQueue } from '../../domain/async/TaskQueue';
import type { KeyValueStorage } from '../../types/storage';
import type {
  CollectionFormat,
  CollectionSnapshot,
  LoadResult,
  RecordMap,
} from './collection';
import {
  deserializeRecord,
  getStorageKey,
  serializeRecord,
} from './recordFormat';

/** Bounds the parsing done between two native calls, so rendering can interleave. */
const READ_BATCH_SIZE = 100;
/** A larger collection waits, so that its batches do not compete with the first screen. */
const MAX_IMMEDIATE_RECORD_COUNT = 500;
const LARGE_COLLECTION_DELAY_MS = 400;
/** A rejected write may still have been applied, so its records count as changed. */
const UNKNOWN_VALUE = Symbol('unknown stored value');

export class CollectionEngine<Value> {
  private readonly queue = new TaskQueue();
  private readonly storedRecords = new Map<string, Value | symbol>();
  private quarantinedIds = new Set<string>();
  private loadCount = 0;
  private latestSnapshot: CollectionSnapshot<Value> | null = null;
  private writtenRecords: RecordMap<Value> | null = null;

  constructor(
    private readonly format: CollectionFormat<Value>,
    private readonly storage: KeyValueStorage,
    private readonly onWriteResult: (isSuccessful: boolean) => void,
  ) {}

  /** Reads the records that no earlier call has returned. */
  loadRecords(): Promise<LoadResult<Value>> {
    return this.queue.enqueueTask(async () => {
      const storedIds = await this.listStoredIds();
      const ids = storedIds.filter(id => !this.storedRecords.has(id));
      if (ids.length > MAX_IMMEDIATE_RECORD_COUNT) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, LARGE_COLLECTION_DELAY_MS),
        );
      }
      const records: Record<string, Value> = {};
      const quarantinedRecords: Record<string, string> = {};
      for (let start = 0; start < ids.length; start += READ_BATCH_SIZE) {
        const batch = ids.slice(start, start + READ_BATCH_SIZE);
        for (const [id, text] of await this.readTexts(batch)) {
          try {
            records[id] = deserializeRecord(this.format, id, text);
          } catch {
            quarantinedRecords[id] = text;
          }
        }
      }
      Object.keys(records).forEach(id =>
        this.storedRecords.set(id, records[id]),
      );
      this.quarantinedIds = new Set(Object.keys(quarantinedRecords));
      this.loadCount += 1;
      return { records, quarantinedRecords, loadCount: this.loadCount };
    });
  }

  /** Starts a background write, whose result goes to `onWriteResult`. */
  scheduleWrite({ records, loadCount }: CollectionSnapshot<Value>): void {
    this.latestSnapshot = { records, loadCount };
    this.flushWrites().catch(() => undefined);
  }

  /** Resolves only when the latest snapshot is stored. Retries a failed write. */
  flushWrites(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const snapshot = this.latestSnapshot;
      // A snapshot that predates a load lacks its records and would delete them.
      if (this.loadCount === 0 || snapshot?.loadCount !== this.loadCount) {
        throw new Error(`Collection ${this.format.name} is not loaded`);
      }
      if (snapshot.records === this.writtenRecords) {
        return;
      }
      this.writtenRecords = null;
      try {
        await this.writeChanges(snapshot.records);
        this.writtenRecords = snapshot.records;
      } finally {
        this.onWriteResult(this.writtenRecords !== null);
      }
    });
  }

  private getKey(id: string): string {
    return getStorageKey(this.format.name, id);
  }

  private async listStoredIds(): Promise<readonly string[]> {
    if (this.format.knownIds) {
      return this.format.knownIds;
    }
    const prefix = this.getKey('');
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  private async readTexts(ids: string[]): Promise<Array<[string, string]>> {
    const values = await this.storage.getMany(ids.map(id => this.getKey(id)));
    return ids.flatMap(id => {
      const text = values[this.getKey(id)];
      return typeof text === 'string' ? [[id, text]] : [];
    });
  }

  private async writeChanges(records: RecordMap<Value>): Promise<void> {
    const changedIds = Object.keys(records).filter(
      id => records[id] !== this.storedRecords.get(id),
    );
    const removedIds = Array.from(this.storedRecords.keys()).filter(
      id => !Object.hasOwn(records, id),
    );
    for (const id of [...changedIds, ...removedIds]) {
      await this.copyQuarantinedText(id);
      this.storedRecords.set(id, UNKNOWN_VALUE);
    }
    if (changedIds.length > 0) {
      const entries = changedIds.map(id => [
        this.getKey(id),
        serializeRecord(this.format, records[id]),
      ]);
      await this.storage.setMany(Object.fromEntries(entries));
      changedIds.forEach(id => this.storedRecords.set(id, records[id]));
    }
    if (removedIds.length > 0) {
      await this.storage.removeMany(removedIds.map(id => this.getKey(id)));
      removedIds.forEach(id => this.storedRecords.delete(id));
    }
  }

  /** Unreadable text stays under its own key until a write is about to replace it. */
  private async copyQuarantinedText(id: string): Promise<void> {
    if (!this.quarantinedIds.has(id)) {
      return;
    }
    for (const [, text] of await this.readTexts([id])) {
      await this.storage.setMany({ [`quarantine/${this.getKey(id)}`]: text });
    }
    this.quarantinedIds.delete(id);
  }
}
