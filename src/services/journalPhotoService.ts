/** The journal's photo files. A file appears under its final name only when it is complete. */
import { v4 as createUuid } from 'uuid';
import type { ObservationPhoto } from '../types/observation';
import type { FileSystemAdapter } from '../types/storage';
import {
  storeTemporaryImage,
  type PhotoAdapters,
} from './observationPhotoService';

/** Photo file name to the path of the temporary file that it is copied from. */
export type PhotoSourcePaths = Readonly<Record<string, string>>;

/** Above the size of any stored photo, so that resizing keeps every pixel. */
const FULL_SIZE_PX = 4096;

function getPhotoDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.documentDirectory}/journal-photos`;
}

export function createPhotoFileName(entryId: string): string {
  return `${entryId}_${createUuid()}.jpg`;
}

export function getPhotoEntryId(fileName: string): string {
  return fileName.split('_')[0];
}

export function getPhotoPath(
  fileSystem: FileSystemAdapter,
  fileName: string,
): string {
  return `${getPhotoDirectory(fileSystem)}/${fileName}`;
}

/** File name to size in bytes. */
export async function readPhotoSizes(
  fileSystem: FileSystemAdapter,
): Promise<Map<string, number>> {
  const files = await fileSystem.listFiles(getPhotoDirectory(fileSystem));
  return new Map(files.map(file => [file.name, file.sizeBytes]));
}

export async function hasPhoto(
  fileSystem: FileSystemAdapter,
  fileName: string,
): Promise<boolean> {
  const path = getPhotoPath(fileSystem, fileName);
  return (await fileSystem.getFileSize(path)) !== null;
}

export async function writePhoto(
  fileSystem: FileSystemAdapter,
  fileName: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const path = getPhotoPath(fileSystem, fileName);
  const temporaryPath = `${path}.${createUuid()}.part`;
  await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
  try {
    await writeContent(temporaryPath);
    await fileSystem.moveFile(temporaryPath, path);
  } catch (error) {
    await fileSystem.deletePath(temporaryPath);
    throw error;
  }
}

/** Skips photos that are already stored, so it can be repeated after a failure. */
export async function copyPhotos(
  fileSystem: FileSystemAdapter,
  fileNames: readonly string[],
  sourcePaths: PhotoSourcePaths,
): Promise<void> {
  for (const fileName of fileNames) {
    if (await hasPhoto(fileSystem, fileName)) {
      continue;
    }
    if (!Object.hasOwn(sourcePaths, fileName)) {
      throw new Error(`sourcePaths has no path for missing photo ${fileName}`);
    }
    await writePhoto(fileSystem, fileName, temporaryPath =>
      fileSystem.copyFile(sourcePaths[fileName], temporaryPath),
    );
  }
}

/** Makes a temporary copy for the scan or the ruler, which need its pixel size. */
export async function createObservationPhoto(
  { fileSystem, imageProcessor }: PhotoAdapters,
  path: string,
): Promise<ObservationPhoto> {
  const image = await imageProcessor.resizeImage(path, FULL_SIZE_PX);
  const storedImage = await storeTemporaryImage(
    fileSystem,
    image,
    `${createUuid()}.jpg`,
  );
  return { ...storedImage, origin: 'journal', capturedAt: null };
}
