/** Converts between absolute paths and the `file://` URIs that native libraries use. */
const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/*/, '/'));
}
