/** `npm run catalog:publish`: writes the missing media, the bundle and the version file to media storage. */
import {
  formatCount,
  formatFileSize,
} from '../../src/domain/units/formatNumber';
import { buildCatalog } from '../buildCatalog';
import { listMediaAssets } from '../media/listMediaAssets';
import { loadImportedPhotos } from '../photos/loadImportedPhotos';
import { loadPhotoRows } from '../photos/loadPhotoRows';
import { createWorkerAssets } from '../publishing/createWorkerAssets';
import { publishCatalog } from '../publishing/publishCatalog';
import { listMissingAssets } from '../publishing/writeMediaAssets';
import {
  createProgressListener,
  parseCommandOptions,
  runCommand,
} from './commandLine';

/** Fewer assets than this render in less time than the workers take to load the content. */
const MIN_ASSET_COUNT_FOR_WORKERS = 200;

async function publishContent(): Promise<void> {
  const { source, outputDirectory } = parseCommandOptions();
  console.log(`Checking ${source.directory}`);
  const chunks = buildCatalog(source);
  const photoCount = source.loadOnce(loadImportedPhotos).length;
  const photoRowCount = source.loadOnce(loadPhotoRows).length;
  console.log(
    `Photos imported by "npm run photos": ${photoCount} of ${photoRowCount}`,
  );

  const missingAssets = listMissingAssets(
    listMediaAssets(source),
    outputDirectory,
  );
  console.log(`${formatCount(missingAssets.length, 'media file')} to write`);
  const { release, isNewVersion } = await publishCatalog({
    chunks,
    assets:
      missingAssets.length < MIN_ASSET_COUNT_FOR_WORKERS
        ? missingAssets
        : createWorkerAssets(missingAssets, source.directory),
    contentDirectory: source.directory,
    outputDirectory,
    onProgress: createProgressListener('Media'),
  });
  console.log(
    isNewVersion
      ? `Published version ${release.version} (${formatFileSize(
          release.sizeBytes,
        )}) in ${outputDirectory}. Commit catalog.json with the content.`
      : `Version ${release.version} in ${outputDirectory} is up to date.`,
  );
}

runCommand(publishContent);
