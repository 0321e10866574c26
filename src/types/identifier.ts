/** The interface through which the backend identifies a photo. Entry points inject an implementation. */
import type { IdentifierCandidate, IdentifyMode } from './identification';

export interface IdentifyRequest {
  /** The bytes of a JPEG, PNG or WebP file. */
  image: Uint8Array;
  mode: IdentifyMode;
}

export interface Identifier {
  /** The modes whose models are loaded. */
  readonly modes: readonly IdentifyMode[];
  /**
   * Resolves to at most MAX_CANDIDATE_COUNT candidates in descending order of confidence, and rejects
   * with ImageDecodeError when `image` is corrupt. `signal` aborts when the result is no longer needed.
   */
  identifyImage(
    request: IdentifyRequest,
    signal: AbortSignal,
  ): Promise<IdentifierCandidate[]>;
}

/** The pixel data of an image is truncated or corrupt. */
export class ImageDecodeError extends Error {
  override name = 'ImageDecodeError';
}
