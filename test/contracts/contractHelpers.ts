/** Helpers for contract cases. They run under Jest and in the browser. */
import type { FileSystemAdapter } from '../../src/types/storage';

export async function writeTextFile(
  fileSystem: FileSystemAdapter,
  fileName: string,
  text: string,
): Promise<string> {
  const directory = `${fileSystem.documentDirectory}/contract`;
  await fileSystem.createDirectory(directory);
  await fileSystem.appendBytes(
    `${directory}/${fileName}`,
    Uint8Array.from(text, character => character.charCodeAt(0)),
  );
  return `${directory}/${fileName}`;
}

export async function getSettledStatus(
  promise: Promise<unknown>,
): Promise<string> {
  const [{ status }] = await Promise.allSettled([promise]);
  return status;
}
