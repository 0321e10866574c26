/** The stored form of a record: `<collection>/<id>` maps to `{version, record}` as JSON. */
import type { CollectionFormat } from './collection';

/** At three UTF-8 bytes per code unit this stays below Android's 2 MB read limit. */
const MAX_SERIALIZED_LENGTH = 500_000;

export function getStorageKey(collectionName: string, id: string): string {
  return `${collectionName}/${id}`;
}

export function serializeRecord<Value>(
  format: CollectionFormat<Value>,
  record: Value,
): string {
  const text = JSON.stringify({ version: format.version, record });
  if (text.length > MAX_SERIALIZED_LENGTH) {
    throw new RangeError(
      `${format.name} record length must be at most ${MAX_SERIALIZED_LENGTH}, received ${text.length}`,
    );
  }
  return text;
}

/** Throws on malformed JSON, an unsupported version or an invalid record. */
export function deserializeRecord<Value>(
  format: CollectionFormat<Value>,
  id: string,
  text: string,
): Value {
  const envelope: { version: unknown; record: unknown } = JSON.parse(text);
  if (envelope.version !== format.version) {
    throw new RangeError(
      `${format.name} version must be ${format.version}, received ${envelope.version}`,
    );
  }
  return format.parseRecord(envelope.record, id);
}
