/** Reads every CSV table in a content subdirectory as one list of rows. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { z } from 'zod';
import type { ContentSource } from './contentSource';
import { readCsvTable, type CsvRow } from './readCsvTable';

/** Excludes hidden files and the lock files that spreadsheets create. */
const TABLE_FILE_PATTERN = /^[^.~].*\.csv$/i;

export function readCsvDirectory<Schema extends z.ZodObject>(
  source: ContentSource,
  subdirectory: string,
  rowSchema: Schema,
): CsvRow<z.output<Schema>>[] {
  return readdirSync(path.join(source.directory, subdirectory))
    .filter(fileName => TABLE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap(fileName =>
      readCsvTable(source, `${subdirectory}/${fileName}`, rowSchema),
    );
}
