/** Streams a ZIP archive to a file, holding one member in memory at a time. */
import { Zip, ZipPassThrough } from 'fflate';
import type { FileSystemAdapter } from '../../types/storage';

export interface ZipMemberSource {
  name: string;
  readBytes(): Promise<Uint8Array>;
}

/** Members are stored uncompressed: most bytes are JPEG data, which does not deflate. */
export async function writeZipFile(
  fileSystem: FileSystemAdapter,
  path: string,
  sources: readonly ZipMemberSource[],
  onMemberWritten: () => void,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  let zipError: Error | null = null;
  const zip = new Zip((error, chunk) => {
    zipError ??= error;
    pendingChunks.push(chunk);
  });

  async function appendPendingChunks(): Promise<void> {
    if (zipError) {
      throw zipError;
    }
    for (const chunk of pendingChunks.splice(0)) {
      await fileSystem.appendBytes(path, chunk);
    }
  }

  for (const source of sources) {
    const member = new ZipPassThrough(source.name);
    zip.add(member);
    member.push(await source.readBytes(), true);
    await appendPendingChunks();
    onMemberWritten();
  }
  zip.end();
  await appendPendingChunks();
}
