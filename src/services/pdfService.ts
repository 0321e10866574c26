/** Downloads PDFs from media storage and keeps them for offline use. */
import {
  getMediaFileName,
  getMediaUrl,
  removeContentHash,
} from '../domain/media/mediaKey';
import type {
  DownloadRequest,
  FileInfo,
  FileSystemAdapter,
} from '../types/storage';
import { downloadVerifiedFile } from './downloadService';
import { isCompletePdfFile } from './fileFormatService';

export interface CachedPdf {
  path: string;
  /** The copy was downloaded under another key, before a catalog update changed the PDF. */
  isOutdated: boolean;
}

interface PdfDownloadRequest
  extends Pick<DownloadRequest, 'signal' | 'onProgress'> {
  mediaUrl: string;
  mediaKey: string;
}

const MAX_PDF_SIZE_BYTES = 100_000_000;

/** Not in the cache directory, which the OS may empty while the user is offline. */
function getPdfDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.documentDirectory}/pdfs`;
}

function getPdfPath(fileSystem: FileSystemAdapter, fileName: string): string {
  return `${getPdfDirectory(fileSystem)}/${fileName}`;
}

export function listCachedPdfs(
  fileSystem: FileSystemAdapter,
): Promise<FileInfo[]> {
  return fileSystem.listFiles(getPdfDirectory(fileSystem));
}

async function listCachedVersions(
  fileSystem: FileSystemAdapter,
  mediaKey: string,
): Promise<CachedPdf[]> {
  const fileName = getMediaFileName(mediaKey);
  return (await listCachedPdfs(fileSystem))
    .filter(
      ({ name }) => removeContentHash(name) === removeContentHash(fileName),
    )
    .map(({ name }) => ({
      path: getPdfPath(fileSystem, name),
      isOutdated: name !== fileName,
    }));
}

/** Prefers the current version to an outdated one. */
export async function findCachedPdf(
  fileSystem: FileSystemAdapter,
  mediaKey: string,
): Promise<CachedPdf | null> {
  const versions = await listCachedVersions(fileSystem, mediaKey);
  return versions.find(version => !version.isOutdated) ?? versions[0] ?? null;
}

/** Outdated versions are deleted only after the download has been verified. */
export async function downloadPdf(
  fileSystem: FileSystemAdapter,
  { mediaUrl, mediaKey, ...options }: PdfDownloadRequest,
): Promise<CachedPdf> {
  const destinationPath = getPdfPath(fileSystem, getMediaFileName(mediaKey));
  await downloadVerifiedFile(fileSystem, {
    ...options,
    url: getMediaUrl(mediaUrl, mediaKey),
    destinationPath,
    maxSizeBytes: MAX_PDF_SIZE_BYTES,
    verifyFile: (path, sizeBytes) =>
      isCompletePdfFile(fileSystem, path, sizeBytes),
  });
  for (const { path, isOutdated } of await listCachedVersions(
    fileSystem,
    mediaKey,
  )) {
    if (isOutdated) {
      await fileSystem.deletePath(path).catch(console.warn);
    }
  }
  return { path: destinationPath, isOutdated: false };
}

export function deleteCachedPdfs(fileSystem: FileSystemAdapter): Promise<void> {
  return fileSystem.deletePath(getPdfDirectory(fileSystem));
}
