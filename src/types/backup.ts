/** The backup archive's manifest and limits, and the record of what has been backed up. */
import { z } from 'zod';
import { favoriteSchema } from './favorite';

export const BACKUP_FORMAT = 'pugmark-backup';
export const BACKUP_VERSION = 1;

export const BACKUP_LIMITS = {
  /** The file library cannot read beyond offset 2^31 on Android. */
  maxArchiveBytes: 2e9,
  /** The most that a ZIP archive holds without the ZIP64 extension. */
  maxMemberCount: 65_534,
  /** Members are read into memory one at a time. */
  maxMemberBytes: 20e6,
};

/** The part of the manifest that every version shares. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const backupManifestSchema = backupHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  entryCount: z.int().nonnegative(),
  favorites: z.array(favoriteSchema),
});
export type BackupManifest = z.infer<typeof backupManifestSchema>;

export const backupMarkerSchema = z.object({
  /** The entry's `updatedAt` in the newest backup that contains it. */
  entryUpdatedAt: z.iso.datetime(),
});
export type BackupMarker = z.infer<typeof backupMarkerSchema>;

export interface ProgressOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface BackupResult {
  entryCount: number;
  archiveCount: number;
  missingPhotoCount: number;
}

export interface RestoreResult {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  addedFavoriteCount: number;
}
