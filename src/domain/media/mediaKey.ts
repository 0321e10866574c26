/** Resolves a media key to a URL or a file name, rejecting keys that could leave their directory. */
import { mediaKeySchema } from '../../types/media';

export function getMediaUrl(mediaRootUrl: string, mediaKey: string): string {
  return `${mediaRootUrl}/${mediaKeySchema.parse(mediaKey)}`;
}

/** A key cannot contain "+", so two keys never share a file name. */
export function getMediaFileName(mediaKey: string): string {
  return mediaKeySchema.parse(mediaKey).replaceAll('/', '+');
}

/** Returns `<name>.<contentHash>.<extension>`. */
export function formatMediaKey(
  name: string,
  contentHash: string,
  extension: string,
): string {
  return mediaKeySchema.parse(`${name}.${contentHash}.${extension}`);
}

/** All versions of one file have the same result. */
export function removeContentHash(keyOrFileName: string): string {
  return keyOrFileName.replace(/\.[0-9a-f]+(\.\w+)$/, '$1');
}
