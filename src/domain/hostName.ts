/** Extracts the host of a web address for display, without "www.". */
export function extractHostName(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').split(/[/?#]/)[0];
}
