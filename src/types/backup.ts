/** The backup archive's manifest and the record of what has been backed up. */
import { z } from 'zod';

export const backupMarkerSchema = z.object({
  /** The entry's `updatedAt` in the newest backup that contains it. */
  entryUpdatedAt: z.iso.datetime(),
  backedUpAt: z.iso.datetime(),
});
export type BackupMarker = z.infer<typeof backupMarkerSchema>;
