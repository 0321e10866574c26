/** Deletes the files that native libraries left in an earlier launch. A picker's copy can hold GPS tags. */
import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

const TEMPORARY_NAME_PATTERNS = [
  // The resizer, the document picker's directories, and on iOS the camera, the photo picker and the cropper.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$/i,
  // The camera, the photo picker and the cropper on Android.
  /^(VisionCamera|rn_image_picker_lib_temp|nitro_image)_/,
];

async function deleteMatchingItems(directory: string): Promise<void> {
  const items = (await readDir(directory)).filter(({ name }) =>
    TEMPORARY_NAME_PATTERNS.some(pattern => pattern.test(name)),
  );
  await Promise.all(items.map(({ path }) => unlink(path)));
}

/** Never rejects: whatever fails is attempted again at the next launch. */
export async function deleteLibraryTemporaryFiles(): Promise<void> {
  // On Android the two paths are equal.
  const directories = new Set([CachesDirectoryPath, TemporaryDirectoryPath]);
  await Promise.allSettled(Array.from(directories, deleteMatchingItems));
}
