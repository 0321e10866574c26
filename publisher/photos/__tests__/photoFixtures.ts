/** A small content directory with a photo table, and a loopback image host. */
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { TestContext } from 'node:test';
import Papa from 'papaparse';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createSolidImage } from '../../../test/support/testServer';
import {
  createContentSource,
  type ContentLoader,
  type ContentSource,
} from '../../content/contentSource';
import { loadParks } from '../../parks/loadParks';
import { loadSpecies } from '../../species/loadSpecies';
import { importPhotos } from '../importPhotos';

const SPECIES = [
  {
    id: 'vulpes-vulpes',
    commonName: 'Red Fox',
    scientificName: 'Vulpes vulpes',
    hasFullProfile: true,
  },
  {
    id: 'vulpes-cana',
    commonName: "Blanford's Fox",
    scientificName: 'Vulpes cana',
    hasFullProfile: false,
  },
];
const RESULTS_BY_LOADER = new Map<unknown, unknown>([
  [loadParks, [{ id: 'pl-wigry', name: 'Wigry National Park' }]],
  [
    loadSpecies,
    {
      species: SPECIES,
      speciesByScientificName: new Map(
        SPECIES.map(species => [species.scientificName, species]),
      ),
    },
  ],
]);
const DEFAULT_ROW = {
  subject: 'Vulpes vulpes',
  kind: 'animal',
  image: 'fox.jpg',
  author: 'Ann Author',
  license: 'CC BY 4.0',
  sourcePage: 'https://photos.test/fox',
};

export function createJpeg(width = 400, height = 300) {
  return createSolidImage(width, height).jpeg().toBuffer();
}

/** The directory holds `imageBytes` as fox.jpg. Species and parks are predefined. */
export async function createPhotoSource(
  rowOverrides: object[],
  imageBytes?: Buffer,
) {
  const rootDirectory = createTemporaryDirectory({
    'content/fox.jpg': imageBytes ?? (await createJpeg()),
    'content/photos.csv': Papa.unparse(
      rowOverrides.map(overrides => ({ ...DEFAULT_ROW, ...overrides })),
    ),
  });
  const source = createContentSource(path.join(rootDirectory, 'content'));
  const { loadOnce } = source;
  source.loadOnce = <Content>(loader: ContentLoader<Content>) =>
    (RESULTS_BY_LOADER.get(loader) as Content) ?? loadOnce(loader);
  return source;
}

export function runImport(source: ContentSource) {
  return importPhotos(source, { requestIntervalMs: 0 });
}

export async function createImportedSource(rowOverrides: object[]) {
  const source = await createPhotoSource(rowOverrides);
  await runImport(source);
  return source;
}

export async function startImageHost(
  context: TestContext,
  handleRequest: RequestListener,
) {
  const requestHandler = context.mock.fn(handleRequest);
  const server = createServer(requestHandler).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { hostUrl: `http://127.0.0.1:${port}`, requests: requestHandler.mock };
}
