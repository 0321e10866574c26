/** A file in media storage whose key is known without rendering it. */
import { hash } from 'node:crypto';
import { formatMediaKey } from '../../src/domain/media/mediaKey';

export interface MediaAsset {
  /** The path under the media root. It changes whenever the content would. */
  key: string;
  render(): Promise<Buffer>;
}

/** Hexadecimal digits. A hash only has to distinguish the versions of one name. */
const CONTENT_HASH_LENGTH = 10;

/** Hashes a Buffer's bytes, or the JSON of any other value. */
export function calculateContentHash(inputs: unknown): string {
  const data = Buffer.isBuffer(inputs) ? inputs : JSON.stringify(inputs);
  return hash('sha256', data).slice(0, CONTENT_HASH_LENGTH);
}

/** `inputs` must hold everything that rendering reads, including a layout version. */
export function createMediaKey(
  name: string,
  inputs: unknown,
  extension: string,
): string {
  return formatMediaKey(name, calculateContentHash(inputs), extension);
}
