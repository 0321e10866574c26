/** Temporary photos of the current launch: upright, bounded in size and without metadata. */
import { v4 as createUuid } from 'uuid';
import { createLocalTimestamp } from '../domain/time/timestamps';
import { readCaptureTime } from '../domain/photos/readCaptureTime';
import type { DeviceAdapters, LocalImage } from '../types/device';
import type { ObservationPhoto } from '../types/observation';
import type { FileSystemAdapter } from '../types/storage';

export type PhotoAdapters = Pick<
  DeviceAdapters,
  'fileSystem' | 'imageProcessor'
>;

const MAX_PHOTO_SIDE_PX = 2560;
const MAX_EXIF_HEADER_BYTES = 128 * 1024;

export function getTemporaryPhotoDirectory(
  fileSystem: FileSystemAdapter,
): string {
  return `${fileSystem.cacheDirectory}/observations`;
}

/** Moves an image that a native library wrote into the directory that each launch clears. */
export async function storeTemporaryImage(
  fileSystem: FileSystemAdapter,
  image: LocalImage,
  fileName: string,
): Promise<LocalImage> {
  const directory = getTemporaryPhotoDirectory(fileSystem);
  const path = `${directory}/${fileName}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.moveFile(image.path, path);
  return { ...image, path };
}

async function loadCaptureTime(
  fileSystem: FileSystemAdapter,
  path: string,
): Promise<string | null> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (!sizeBytes) {
    return null;
  }
  return readCaptureTime(
    await fileSystem.readBytes(
      path,
      0,
      Math.min(sizeBytes, MAX_EXIF_HEADER_BYTES),
    ),
  );
}

/** Re-encodes the file at `originalPath`, then deletes it, since it may hold GPS tags. */
export async function importPhoto(
  { fileSystem, imageProcessor }: PhotoAdapters,
  originalPath: string,
  origin: 'camera' | 'gallery',
): Promise<ObservationPhoto> {
  try {
    const capturedAt =
      origin === 'camera'
        ? createLocalTimestamp(new Date())
        : await loadCaptureTime(fileSystem, originalPath);
    const resizedImage = await imageProcessor.resizeImage(
      originalPath,
      MAX_PHOTO_SIDE_PX,
    );
    const storedImage = await storeTemporaryImage(
      fileSystem,
      resizedImage,
      `${createUuid()}.jpg`,
    );
    return { ...storedImage, origin, capturedAt };
  } finally {
    await fileSystem.deletePath(originalPath);
  }
}
