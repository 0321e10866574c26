/** Tests the park services against the bundled catalog. */
import { openBundledCatalog } from '../../../test/support/bundledCatalog';
import { createParkLocation } from '../../domain/parks/parkLocation';
import { searchRecords } from '../../domain/search/searchRecords';
import { CONTINENTS } from '../../types/geography';
import { loadPark, loadParkIndex, loadParkSearchIndex } from '../parkService';
import {
  loadLocationPresence,
  loadParkSpecies,
  loadSpeciesParks,
} from '../parkSpeciesService';
import { loadSpeciesIndex } from '../speciesService';

const catalog = openBundledCatalog();
const INHABITED_CONTINENTS = CONTINENTS.filter(
  continent => continent !== 'Antarctica',
);
let parks;
let featuredParks;

beforeAll(async () => {
  const index = await loadParkIndex(catalog);
  parks = await Promise.all(index.parks.map(({ id }) => loadPark(catalog, id)));
  featuredParks = parks.filter(park => park.isFeatured);
});

async function searchParks(query) {
  return searchRecords(parks, await loadParkSearchIndex(catalog), query);
}

describe('the bundled parks', () => {
  it('number at least 2,500', () => {
    expect(parks.length).toBeGreaterThanOrEqual(2500);
  });

  it('include at least 200 featured parks', () => {
    expect(featuredParks.length).toBeGreaterThanOrEqual(200);
  });

  it('list featured parks first', () => {
    expect(parks.findIndex(park => !park.isFeatured)).toBe(
      featuredParks.length,
    );
  });

  it.each(INHABITED_CONTINENTS)(
    'include at least 20 featured parks in %s',
    continent => {
      expect(
        featuredParks.filter(park => park.continent === continent).length,
      ).toBeGreaterThanOrEqual(20);
    },
  );

  it('give each featured park outside Antarctica at least 15 signature species', () => {
    expect(
      featuredParks.filter(
        park => park.continent !== 'Antarctica' && park.speciesIds.length < 15,
      ),
    ).toEqual([]);
  });

  it('include a bird among the signature species of each featured park', async () => {
    const { speciesById } = await loadSpeciesIndex(catalog);
    expect(
      featuredParks.filter(
        park =>
          !park.speciesIds.some(id => speciesById.get(id).type === 'bird'),
      ),
    ).toEqual([]);
  });

  it('require a permit everywhere in Antarctica', () => {
    expect(
      parks.filter(
        park => park.continent === 'Antarctica' && !park.isPermitRequired,
      ),
    ).toEqual([]);
  });

  it('record the elk and not the red deer in Yellowstone', async () => {
    const { recordedSpeciesIds } = await loadPark(catalog, 'us-yellowstone');
    expect(recordedSpeciesIds.filter(id => id.startsWith('cervus-'))).toEqual([
      'cervus-canadensis',
    ]);
  });
});

describe('field case: searching parks without diacritics', () => {
  it.each([
    ['donana', 'Doñana National Park'],
    ['bialowieza', 'Białowieża National Park'],
  ])('ranks the expected park first for "%s"', async (query, expectedName) => {
    expect((await searchParks(query))[0].name).toBe(expectedName);
  });
});

describe('park search', () => {
  it.each([
    ['a typo', 'serengetti', 'tz-serengeti'],
    ['a former name', 'selous', 'tz-nyerere'],
    ['a prefix', 'yellowst', 'us-yellowstone'],
  ])('finds a park by %s', async (_description, query, expectedId) => {
    expect((await searchParks(query))[0].id).toBe(expectedId);
  });

  it.each([
    ['namibia', 'Namibia'],
    ['turkey', 'Türkiye'],
  ])('finds every park of a country for "%s"', async (query, country) => {
    const expectedParks = parks.filter(park => park.country === country);
    expect(await searchParks(query)).toEqual(
      expect.arrayContaining(expectedParks),
    );
  });
});

describe('loadPark', () => {
  it('returns null for an unknown id', async () => {
    expect(await loadPark(catalog, 'unknown-park')).toBeNull();
  });
});

describe('loadParkSpecies', () => {
  it('lists species from range maps for a park without records', async () => {
    expect(await loadParkSpecies(catalog, 'pl-wigry')).toContainEqual({
      species: expect.objectContaining({ id: 'alces-alces' }),
      evidenceKind: 'likely',
    });
  });

  it('lists no marine animal for an inland park near the coast', async () => {
    const parkSpecies = await loadParkSpecies(catalog, 'gb-dartmoor');
    expect(
      parkSpecies.filter(({ species }) => species.habitat === 'marine'),
    ).toEqual([]);
  });
});

describe('loadSpeciesParks', () => {
  it('lists a park that is known for the species', async () => {
    expect(await loadSpeciesParks(catalog, 'lynx-pardinus')).toContainEqual({
      park: expect.objectContaining({ id: 'es-donana' }),
      evidenceKind: 'signature',
    });
  });

  it('returns nothing for an unknown species', async () => {
    expect(await loadSpeciesParks(catalog, 'unknown-species')).toEqual([]);
  });
});

describe('loadLocationPresence', () => {
  it('counts a species on the park’s list as in range', async () => {
    const location = createParkLocation(
      await loadPark(catalog, 'ie-killarney'),
    );
    const { speciesById } = await loadSpeciesIndex(catalog);
    const presence = await loadLocationPresence(catalog, location);
    expect(presence.getLevel(speciesById.get('cervus-nippon'))).toBe('inRange');
  });
});
