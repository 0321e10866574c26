/** `npm run photos`: imports the images of photos.csv, copies them to media storage and writes a contact sheet. */
import path from 'node:path';
import { formatFileSize } from '../../src/domain/units/formatNumber';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import {
  selectThumbnails,
  THUMBNAIL_BUDGET_BYTES,
} from '../photos/buildPhotoChunks';
import { importPhotos } from '../photos/importPhotos';
import { listPhotoAssets } from '../photos/loadImportedPhotos';
import { getPhotoCacheDirectory } from '../photos/photoCache';
import { renderContactSheet } from '../photos/renderContactSheet';
import {
  writeMediaAssets,
  writeMediaFile,
} from '../publishing/writeMediaAssets';
import {
  createProgressListener,
  parseCommandOptions,
  runCommand,
} from './commandLine';

const REQUEST_INTERVAL_MS = 1000;
const CONTACT_SHEET_FILE_NAME = 'contact-sheet.html';

function printThumbnailUsage(source: ContentSource): void {
  const { thumbnails, sizeBytes, omittedCount } = selectThumbnails(source);
  const usedSize = formatFileSize(sizeBytes);
  const budgetSize = formatFileSize(THUMBNAIL_BUDGET_BYTES);
  console.log(
    `Thumbnails for the next build: ${thumbnails.length} (${usedSize} of ${budgetSize}), ${omittedCount} over budget`,
  );
}

async function copyPhotos(): Promise<void> {
  const { source, outputDirectory } = parseCommandOptions();
  const failures = await importPhotos(source, {
    requestIntervalMs: REQUEST_INTERVAL_MS,
    onProgress: createProgressListener('Photos'),
  });
  const assets = listPhotoAssets(source);
  const writtenCount = await writeMediaAssets(assets, outputDirectory);
  const cacheDirectory = getPhotoCacheDirectory(source);
  await writeMediaFile(
    cacheDirectory,
    CONTACT_SHEET_FILE_NAME,
    renderContactSheet(source, failures),
  );

  console.log(
    `Images in ${outputDirectory}: ${assets.length}, ${writtenCount} new`,
  );
  printThumbnailUsage(source);
  console.log(
    `Contact sheet: ${path.join(cacheDirectory, CONTACT_SHEET_FILE_NAME)}`,
  );
  if (failures.length > 0) {
    console.error(
      `Failed rows, which the next run retries: ${failures.length}`,
    );
  }
  assertNoIssues(failures);
}

runCommand(copyPhotos);
