/** Lists a directory of labeled photos, with the metadata of the nearest manifest.csv. */
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readTable } from './readTable';

const PHOTO_FILE_PATTERN = /\.(jpe?g|png|webp)$/i;

export type PhotoMetadata = Partial<Record<string, string>>;

export interface LabeledPhoto {
  /** Absolute path. */
  filePath: string;
  /** The subdirectory's name, with spaces for underscores: "Vulpes vulpes". */
  label: string;
  /** Shared by photos of one scene. A photo that no manifest lists is its own group. */
  sceneGroup: string;
  /** The photo's row in manifest.csv, or an empty record. */
  metadata: PhotoMetadata;
}

/** Returns the path of `entryName` in `directory` or its nearest ancestor that has one. */
export function findNearestEntry(
  directory: string,
  entryName: string,
): string | null {
  const entryPath = path.resolve(directory, entryName);
  if (existsSync(entryPath)) {
    return entryPath;
  }
  const parentDirectory = path.resolve(directory, '..');
  return parentDirectory === path.resolve(directory)
    ? null
    : findNearestEntry(parentDirectory, entryName);
}

/**
 * Reads the nearest CSV table named `fileName`, whose `file` column is relative to the table, and keys
 * its rows by absolute path. The map is empty when there is no such table.
 */
export function readPhotoTable(
  photoDirectory: string,
  fileName: string,
): Map<string, PhotoMetadata> {
  const tablePath = findNearestEntry(photoDirectory, fileName);
  if (tablePath === null) {
    return new Map();
  }
  const rows = readTable(tablePath, z.record(z.string(), z.string()));
  return new Map(
    rows.map(row => [path.resolve(tablePath, '..', row.file ?? ''), row]),
  );
}

/** Lists `photoDirectory/<label>/<photo>` in path order. */
export function listLabeledPhotos(photoDirectory: string): LabeledPhoto[] {
  if (!existsSync(photoDirectory)) {
    throw new Error(`photoDirectory does not exist: ${photoDirectory}`);
  }
  const manifest = readPhotoTable(photoDirectory, 'manifest.csv');
  const photos = readdirSync(photoDirectory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(entry => PHOTO_FILE_PATTERN.test(entry) && entry.includes(path.sep))
    .sort()
    .map(entry => {
      const filePath = path.resolve(photoDirectory, entry);
      const metadata = manifest.get(filePath) ?? {};
      return {
        filePath,
        label: entry.split(path.sep)[0].replaceAll('_', ' '),
        sceneGroup: metadata.scene_group || entry,
        metadata,
      };
    });
  if (photos.length === 0) {
    throw new Error(
      `photoDirectory must hold one subdirectory of photos per label, found none in ${photoDirectory}`,
    );
  }
  return photos;
}
