/** Reads a content file as UTF-8 text with LF line endings. */
import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ContentError } from './ContentError';
import type { ContentSource } from './contentSource';

export function readTextFile(source: ContentSource, fileName: string): string {
  const bytes = readFileSync(path.join(source.directory, fileName));
  if (!isUtf8(bytes)) {
    const message = 'the encoding is not UTF-8; save the file as UTF-8';
    throw new ContentError([{ fileName, message }]);
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').normalize();
}
