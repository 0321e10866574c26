/** Records the last bundle that failed verification, so that it is not downloaded at every launch. */
import { z } from 'zod';
import type { KeyValueStorage } from '../../types/storage';

/** A rejection expires, because an app update or a repaired upload can make the same bundle valid. */
export const REJECTION_TTL_MS = 7 * 24 * 60 * 60 * 1000;
export const REJECTION_STORAGE_KEY = 'catalog-rejected-bundle';

const rejectionSchema = z.object({
  sha256: z.string(),
  rejectedAtMs: z.number(),
});
type Rejection = z.infer<typeof rejectionSchema>;

/** An absent or unreadable record gives null, so that it cannot block updates. */
async function readRejection(
  storage: KeyValueStorage,
): Promise<Rejection | null> {
  try {
    const values = await storage.getMany([REJECTION_STORAGE_KEY]);
    const text = values[REJECTION_STORAGE_KEY];
    return text ? rejectionSchema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}

export async function isBundleRejected(
  storage: KeyValueStorage,
  sha256: string,
): Promise<boolean> {
  const rejection = await readRejection(storage);
  return (
    rejection?.sha256 === sha256 &&
    Math.abs(Date.now() - rejection.rejectedAtMs) < REJECTION_TTL_MS
  );
}

export function recordRejectedBundle(
  storage: KeyValueStorage,
  sha256: string,
): Promise<void> {
  const rejection: Rejection = { sha256, rejectedAtMs: Date.now() };
  return storage.setMany({
    [REJECTION_STORAGE_KEY]: JSON.stringify(rejection),
  });
}
