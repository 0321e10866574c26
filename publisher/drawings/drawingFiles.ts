/** Lists and reads the files under content/drawings. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { z } from 'zod';
import { ContentError } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { readTextFile } from '../content/readTextFile';

function parseJsonFile(source: ContentSource, fileName: string): unknown {
  const text = readTextFile(source, fileName);
  try {
    return JSON.parse(text);
  } catch (error) {
    const message = `invalid JSON: ${(error as SyntaxError).message}`;
    throw new ContentError([{ fileName, message }]);
  }
}

export function readJsonFile<Content>(
  source: ContentSource,
  fileName: string,
  schema: z.ZodType<Content>,
): Content {
  const result = schema.safeParse(parseJsonFile(source, fileName));
  if (!result.success) {
    throw new ContentError(
      result.error.issues.map(issue => ({
        fileName,
        message: `${issue.path.join('.')}: ${issue.message}`,
      })),
    );
  }
  return result.data;
}

/** Returns the sorted base names of the files in `subdirectory` that end in `extension`. */
export function listFileKeys(
  source: ContentSource,
  subdirectory: string,
  extension: string,
): string[] {
  return readdirSync(path.join(source.directory, subdirectory))
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => path.basename(fileName, extension))
    .sort();
}
