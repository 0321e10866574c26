/** Tests the status sheets of the real content. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CONTENT_DIRECTORY } from '../../buildCatalog';
import { createContentSource } from '../../content/contentSource';
import type { SpeciesEntry } from '../../species/loadSpeciesEntries';
import { loadStatusPdfs } from '../loadStatusPdfs';
import { readPdf } from './readPdf';

const statusPdfs = loadStatusPdfs(createContentSource(CONTENT_DIRECTORY));

function renderSheet(isMatch: (species: SpeciesEntry) => boolean) {
  return statusPdfs.find(({ species }) => isMatch(species))!.render();
}

async function readSheet(isMatch: (species: SpeciesEntry) => boolean) {
  return readPdf(await renderSheet(isMatch));
}

function isRedFox({ id }: SpeciesEntry) {
  return id === 'vulpes-vulpes';
}

it('names the category and its source', async () => {
  assert.match(
    (await readSheet(isRedFox)).text,
    /Least Concern.*Source of the category: IUCN Red List/,
  );
});

it('says that Pugmark compiled it', async () => {
  assert.match((await readSheet(isRedFox)).text, /Compiled by Pugmark/);
});

it('links to the IUCN Red List', async () => {
  assert.match((await readSheet(isRedFox)).linkUrls.join(), /iucnredlist\.org/);
});

it('links a bird to its BirdLife factsheet', async () => {
  const { linkUrls } = await readSheet(({ birdlifeId }) => birdlifeId !== null);
  assert.match(linkUrls.join(), /birdlife\.org\/species\/factsheet/);
});

it('explains why a domestic animal has no category', async () => {
  const { text } = await readSheet(({ isDomestic }) => isDomestic);
  assert.match(text, /does not assess domestic forms/);
});

it('says when no category is recorded', async () => {
  const { text } = await readSheet(
    ({ isDomestic, iucnStatus }) => !isDomestic && iucnStatus === null,
  );
  assert.match(text, /No category recorded/);
});

it('keeps the sheet of a worldwide range under 150 KB', async () => {
  const bytes = await renderSheet(({ id }) => id === 'balaenoptera-musculus');
  assert.ok(bytes.length < 150_000, `received ${bytes.length} bytes`);
});

it('renders the same bytes twice', async () => {
  assert.ok((await renderSheet(isRedFox)).equals(await renderSheet(isRedFox)));
});
