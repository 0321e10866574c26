/** Checks a downloaded file's content, so that an error page is never taken for a PDF or a clip. */
import {
  isAudioHeader,
  isCompletePdf,
  PDF_TRAILER_LENGTH,
  SIGNATURE_LENGTH,
} from '../domain/media/fileSignatures';
import type { FileSystemAdapter } from '../types/storage';

/** Returns one character for each byte from `start` up to `end`. */
async function readBinaryString(
  fileSystem: FileSystemAdapter,
  path: string,
  start: number,
  end: number,
): Promise<string> {
  return String.fromCharCode(
    ...(await fileSystem.readBytes(path, start, end - start)),
  );
}

function readHeader(
  fileSystem: FileSystemAdapter,
  path: string,
  sizeBytes: number,
): Promise<string> {
  return readBinaryString(
    fileSystem,
    path,
    0,
    Math.min(SIGNATURE_LENGTH, sizeBytes),
  );
}

export async function isAudioFile(
  fileSystem: FileSystemAdapter,
  path: string,
  sizeBytes: number,
): Promise<boolean> {
  return isAudioHeader(await readHeader(fileSystem, path, sizeBytes));
}

export async function isCompletePdfFile(
  fileSystem: FileSystemAdapter,
  path: string,
  sizeBytes: number,
): Promise<boolean> {
  const trailerStart = Math.max(sizeBytes - PDF_TRAILER_LENGTH, 0);
  return isCompletePdf(
    await readHeader(fileSystem, path, sizeBytes),
    await readBinaryString(fileSystem, path, trailerStart, sizeBytes),
  );
}
