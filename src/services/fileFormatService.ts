/** Recognizes PDF and audio files by their content, so that an error page is never taken for one. */
import type { FileSystemAdapter } from '../types/storage';

const HEADER_LENGTH = 12;
/** A PDF's end marker lies within this many bytes of its end. */
const PDF_TRAILER_LENGTH = 1024;

const AUDIO_SIGNATURES = {
  taggedMp3: /^ID3/,
  mp3Frame: /^\xff[\xe0-\xfb]/,
  wav: /^RIFF[\s\S]{4}WAVE/,
  flac: /^fLaC/,
};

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
    Math.min(HEADER_LENGTH, sizeBytes),
  );
}

export async function isAudioFile(
  fileSystem: FileSystemAdapter,
  path: string,
  sizeBytes: number,
): Promise<boolean> {
  const header = await readHeader(fileSystem, path, sizeBytes);
  return Object.values(AUDIO_SIGNATURES).some(signature =>
    signature.test(header),
  );
}

export async function isCompletePdfFile(
  fileSystem: FileSystemAdapter,
  path: string,
  sizeBytes: number,
): Promise<boolean> {
  const header = await readHeader(fileSystem, path, sizeBytes);
  const trailer = await readBinaryString(
    fileSystem,
    path,
    Math.max(sizeBytes - PDF_TRAILER_LENGTH, 0),
    sizeBytes,
  );
  return header.startsWith('%PDF-') && trailer.includes('%%EOF');
}
