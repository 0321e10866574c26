/** Temporary directories for Node tests, deleted when the test process exits. */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'pugmark-test-'));
process.on('exit', () =>
  rmSync(rootDirectory, { recursive: true, force: true }),
);

export function createTemporaryDirectory(
  contentsByFileName: Record<string, string | Uint8Array> = {},
): string {
  const directory = mkdtempSync(path.join(rootDirectory, 'case-'));
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    const filePath = path.join(directory, fileName);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, contents);
  }
  return directory;
}
