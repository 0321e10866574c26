/** Tests ranges and species presence on the bundled catalog. */
import { openBundledCatalog } from '../../../test/support/bundledCatalog';
import {
  RANGE_CHUNK_NAMES,
  storedRangeSchema,
} from '../../domain/ranges/rangeChunks';
import {
  loadSpeciesPresence,
  loadSpeciesRange,
  loadWorldOutline,
} from '../rangeService';
import { loadSpeciesIndex, loadSpeciesRow } from '../speciesService';

const catalog = openBundledCatalog();

const POSITIONS = {
  'Rocky Mountain National Park': { lat: 40.34, lon: -105.68 },
  'Kruger National Park': { lat: -24.01, lon: 31.49 },
  Berlin: { lat: 52.52, lon: 13.4 },
  London: { lat: 51.51, lon: -0.13 },
  Melbourne: { lat: -37.81, lon: 144.96 },
  Hobart: { lat: -42.88, lon: 147.33 },
  Honolulu: { lat: 21.31, lon: -157.86 },
  Boston: { lat: 42.36, lon: -71.06 },
  Tucson: { lat: 32.22, lon: -110.97 },
  Suva: { lat: -18.14, lon: 178.44 },
  'the Gerlache Strait': { lat: -64.5, lon: -62.3 },
  'the Gulf of Guinea': { lat: 0, lon: 0 },
};
type PositionName = keyof typeof POSITIONS;

async function getPresenceLevel(speciesId: string, positionName: PositionName) {
  const { speciesById } = await loadSpeciesIndex(catalog);
  const presence = await loadSpeciesPresence(catalog, POSITIONS[positionName]);
  return presence.getLevel(speciesById.get(speciesId)!);
}

describe('loadSpeciesPresence', () => {
  it.each<[string, PositionName]>([
    ['vulpes-vulpes', 'Rocky Mountain National Park'],
    ['alces-alces', 'Rocky Mountain National Park'],
    ['canis-lupus', 'Berlin'],
    ['giraffa-giraffa', 'Kruger National Park'],
    ['vulpes-vulpes', 'Melbourne'],
    ['sciurus-carolinensis', 'London'],
    ['procyon-lotor', 'Berlin'],
    ['geococcyx-californianus', 'Tucson'],
    ['brachylophus-fasciatus', 'Suva'],
    ['hydrurga-leptonyx', 'the Gerlache Strait'],
    ['canis-familiaris', 'Honolulu'],
  ])('finds %s in range at %s', async (speciesId, positionName) => {
    expect(await getPresenceLevel(speciesId, positionName)).toBe('inRange');
  });

  it.each<[string, PositionName]>([
    ['canis-latrans', 'Berlin'],
    ['canis-lupus', 'London'],
    ['vulpes-vulpes', 'Hobart'],
    ['giraffa-camelopardalis', 'Kruger National Park'],
    ['felis-silvestris', 'Kruger National Park'],
    ['megaptera-novaeangliae', 'Berlin'],
    ['geococcyx-californianus', 'Boston'],
    ['turdus-migratorius', 'Honolulu'],
    ['saltator-atriceps', 'Boston'],
    ['cyanocitta-cristata', 'London'],
  ])('finds %s out of range at %s', async (speciesId, positionName) => {
    expect(await getPresenceLevel(speciesId, positionName)).toBe('outOfRange');
  });

  it('reports sameContinent for a species known only by continent', async () => {
    expect(await getPresenceLevel('cyanocitta-cristata', 'Boston')).toBe(
      'sameContinent',
    );
  });

  it('reports sameContinent for a species known only by a large country', async () => {
    expect(await getPresenceLevel('eurycea-tonkawae', 'Boston')).toBe(
      'sameContinent',
    );
  });

  it.each<[PositionName, string | null]>([
    ['Berlin', 'Europe'],
    ['Honolulu', 'Oceania'],
    ['the Gerlache Strait', 'Antarctica'],
    ['the Gulf of Guinea', null],
  ])('reports the continent of %s as %s', async (positionName, continent) => {
    expect(
      (await loadSpeciesPresence(catalog, POSITIONS[positionName])).continent,
    ).toBe(continent);
  });
});

describe('loadSpeciesRange', () => {
  it.each([
    ['vulpes-vulpes', 'grid'],
    ['turdus-migratorius', 'countries'],
    ['chelonia-mydas', 'outline'],
    ['cyanocitta-cristata', 'continents'],
  ])('returns the range of %s as kind %s', async (speciesId, kind) => {
    expect((await loadSpeciesRange(catalog, speciesId))?.kind).toBe(kind);
  });

  it('has a range finer than continents for every wild full profile', async () => {
    const { species } = await loadSpeciesIndex(catalog);
    const coarseIds = [];
    for (const { id } of species.filter(
      summary => summary.hasFullProfile && !summary.isDomestic,
    )) {
      const stored = await loadSpeciesRow(
        catalog,
        id,
        RANGE_CHUNK_NAMES.speciesPrefix,
        storedRangeSchema,
      );
      if (!stored?.row.cells.length) {
        coarseIds.push(id);
      }
    }
    expect(coarseIds).toEqual([]);
  });

  it('frames an island range across the antimeridian', async () => {
    const range = await loadSpeciesRange(catalog, 'brachylophus-fasciatus');
    expect(range?.bounds).toMatchObject({ west: 177, east: 182 });
  });

  it.each(['canis-familiaris', 'no-such-species'])(
    'returns null for %s',
    async speciesId => {
      expect(await loadSpeciesRange(catalog, speciesId)).toBeNull();
    },
  );
});

describe('loadWorldOutline', () => {
  it('has no edge that wraps around the map, other than along the South Pole', async () => {
    const rings = (await loadWorldOutline(catalog)).coordinates.flat();
    const wrappingPoints = rings.flatMap(ring =>
      ring
        .slice(1)
        .filter(
          ([lon, lat], index) =>
            Math.abs(lon - ring[index][0]) > 90 && lat > -89,
        ),
    );
    expect(wrappingPoints).toEqual([]);
  });
});
