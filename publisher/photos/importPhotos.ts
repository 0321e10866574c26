/** Imports the images of the photo table that are not in the photo cache yet. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { group, sort } from 'd3-array';
import type { ContentIssue } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { createRowIssue } from '../content/rowIssues';
import { calculateContentHash } from '../media/mediaAsset';
import type { ProgressListener } from '../publishing/writeMediaAssets';
import { HostDownloader } from './HostDownloader';
import { loadPhotoRows } from './loadPhotoRows';
import { readPhotoRecord, writePhotoRecord } from './photoCache';
import { isRemoteImage, type PhotoRow } from './readPhotoTable';
import { resizePhoto } from './resizePhoto';

interface ImportOptions {
  /** The pause between two requests to the same host. */
  requestIntervalMs: number;
  onProgress?: ProgressListener;
}

/** Returns null for a local file. */
function getImageHost({ image }: PhotoRow): string | null {
  return isRemoteImage(image) ? new URL(image).host : null;
}

/** A URL is downloaded once. A local file is imported again whenever its bytes change. */
async function importPhoto(
  source: ContentSource,
  row: PhotoRow,
  downloader: HostDownloader,
): Promise<void> {
  const record = readPhotoRecord(source, row);
  if (record && isRemoteImage(row.image)) {
    return;
  }
  const sourceBytes = isRemoteImage(row.image)
    ? await downloader.downloadImage(row.image)
    : await readFile(path.resolve(source.directory, row.image));
  const sourceHash = calculateContentHash(sourceBytes);
  if (sourceHash !== record?.sourceHash) {
    const resizedPhoto = await resizePhoto(sourceBytes, row.kind);
    await writePhotoRecord(source, row, sourceHash, resizedPhoto);
  }
}

/** Hosts are processed in parallel. Returns the rows that failed, in table order. */
export async function importPhotos(
  source: ContentSource,
  { requestIntervalMs, onProgress }: ImportOptions,
): Promise<ContentIssue[]> {
  const rows = source.loadOnce(loadPhotoRows);
  const failures: ContentIssue[] = [];
  let completedCount = 0;

  async function importHostRows(hostRows: PhotoRow[]): Promise<void> {
    const downloader = new HostDownloader(requestIntervalMs);
    for (const row of hostRows) {
      try {
        await importPhoto(source, row, downloader);
      } catch (error) {
        const { message } = error as Error;
        failures.push(createRowIssue(row, `image "${row.image}": ${message}`));
      }
      completedCount += 1;
      onProgress?.(completedCount, rows.length);
    }
  }

  await Promise.all(
    [...group(rows, getImageHost).values()].map(importHostRows),
  );
  return sort(failures, failure => failure.rowNumber);
}
