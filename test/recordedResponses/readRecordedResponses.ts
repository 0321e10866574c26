/** Reads one service's recorded responses from the directory named on the command line. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function readRecordedResponses(fileNamePrefix: string) {
  const [directory] = process.argv.slice(2);
  assert.ok(directory, 'the DIRECTORY argument is required');
  const fileNames = readdirSync(directory).filter(
    fileName =>
      fileName.startsWith(`${fileNamePrefix}-`) && fileName.endsWith('.json'),
  );
  assert.ok(
    fileNames.length > 0,
    `directory "${directory}" has no ${fileNamePrefix}-*.json file`,
  );
  return fileNames.map(fileName => ({
    fileName,
    body: JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  }));
}
