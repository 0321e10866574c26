/** Checks a downloaded catalog against the app's schemas, by loading every index and a sample of each record type. */
import { TaskQueue } from '../../domain/async/TaskQueue';
import {
  catalogManifestSchema,
  MANIFEST_CHUNK_NAME,
  CATALOG_SCHEMA_VERSION,
  type Catalog,
  type ChunkSource,
} from '../../types/catalog';
import {
  loadFootprintPhotos,
  loadSubjectPhotos,
  loadThumbnailUri,
} from '../catalogPhotoService';
import { createCatalog } from '../catalogService';
import { loadSpeciesArtwork } from '../drawingService';
import { loadGuideIndex } from '../guideService';
import { loadPark, loadParkIndex, loadParkSearchIndex } from '../parkService';
import { loadSpeciesParks } from '../parkSpeciesService';
import {
  loadSpeciesPresence,
  loadSpeciesRange,
  loadWorldOutline,
} from '../rangeService';
import { loadSpeciesSearchIndex, loadTownIndex } from '../searchService';
import { loadSpeciesMedia } from '../speciesMediaService';
import {
  findTaxon,
  loadFirstSpeciesPage,
  loadSpeciesProfile,
} from '../speciesService';
import {
  loadFootprintRecord,
  loadSimilarSpeciesPairs,
  loadSpeciesTraits,
  loadTaxonFootprints,
} from '../trackService';

/** Lets rendering and touch handling run between two chunks. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function checkManifest(catalog: Catalog): Promise<void> {
  const { schemaVersion, version } = await catalog.loadChunk(
    MANIFEST_CHUNK_NAME,
    catalogManifestSchema,
  );
  if (schemaVersion !== CATALOG_SCHEMA_VERSION || version !== catalog.version) {
    throw new Error(
      `schemaVersion and version must be ${CATALOG_SCHEMA_VERSION} and ${catalog.version}, received ${schemaVersion} and ${version}`,
    );
  }
}

async function loadSampleSpecies(catalog: Catalog): Promise<void> {
  const [species] = (await loadFirstSpeciesPage(catalog)).species;
  await loadSpeciesProfile(catalog, species.id);
  await findTaxon(catalog, species.scientificName);
  await loadSpeciesArtwork(catalog, species);
  await loadFootprintRecord(catalog, species.id);
  await loadSpeciesRange(catalog, species.id);
  await loadSpeciesMedia(catalog, species.id);
  await loadSpeciesParks(catalog, species.id);
  await loadSubjectPhotos(catalog, `species/${species.id}`);
  await loadThumbnailUri(catalog, `species/${species.id}`);
}

async function loadSamplePark(catalog: Catalog): Promise<void> {
  const [park] = (await loadParkIndex(catalog)).parks;
  await loadPark(catalog, park.id);
  await loadSpeciesPresence(catalog, park);
}

const CATALOG_CHECKS: ((catalog: Catalog) => Promise<unknown>)[] = [
  checkManifest,
  loadSampleSpecies,
  loadSamplePark,
  loadSpeciesSearchIndex,
  loadParkSearchIndex,
  loadTownIndex,
  loadWorldOutline,
  loadSpeciesTraits,
  loadTaxonFootprints,
  loadSimilarSpeciesPairs,
  loadFootprintPhotos,
  loadGuideIndex,
];

/** Rejects with the first chunk that is missing or invalid. */
export async function validateCatalog(source: ChunkSource): Promise<void> {
  const readQueue = new TaskQueue();
  const catalog = createCatalog({
    version: source.version,
    readChunk: chunkName =>
      readQueue.enqueueTask(async () => {
        await yieldToEventLoop();
        return source.readChunk(chunkName);
      }),
  });
  for (const runCheck of CATALOG_CHECKS) {
    await runCheck(catalog);
  }
}
