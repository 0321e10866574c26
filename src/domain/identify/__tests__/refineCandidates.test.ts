import { openBundledCatalog } from '../../../../test/support/bundledCatalog';
import { loadSpeciesPresence } from '../../../services/rangeService';
import { findTaxon } from '../../../services/speciesService';
import { loadFootprintCandidates } from '../../../services/trackService';
import { refineCandidates } from '../refineCandidates';

const catalog = openBundledCatalog();
const COLORADO = { lat: 40.35, lon: -105.7 };
const POLAND = { lat: 52.7, lon: 23.8 };

async function refineConfidences(
  confidencesByName,
  { coordinates, query = {} } = {},
) {
  const candidates = await Promise.all(
    Object.entries(confidencesByName).map(
      async ([scientificName, confidence]) => ({
        scientificName,
        confidence,
        taxon: await findTaxon(catalog, scientificName),
      }),
    ),
  );
  return refineCandidates(candidates, {
    mode: 'print',
    presence: coordinates
      ? await loadSpeciesPresence(catalog, coordinates)
      : null,
    footprints: await loadFootprintCandidates(catalog),
    query,
  });
}

describe('refineCandidates', () => {
  it('demotes a species outside its range', async () => {
    const candidates = await refineConfidences(
      { 'Canis latrans': 0.8, 'Vulpes vulpes': 0.1 },
      { coordinates: POLAND },
    );
    expect(candidates.map(candidate => candidate.scientificName)).toEqual([
      'Vulpes vulpes',
      'Canis latrans',
    ]);
  });

  it('resolves a genus to its local species', async () => {
    const [candidate] = await refineConfidences(
      { Castor: 0.7 },
      { coordinates: COLORADO },
    );
    expect(candidate.species.id).toBe('castor-canadensis');
  });

  it('selects no species for a group without a location', async () => {
    const [candidate] = await refineConfidences({ Felidae: 0.7 });
    expect(candidate.species).toBeNull();
  });

  it('omits members that leave no footprint', async () => {
    const [candidate] = await refineConfidences({ Artiodactyla: 0.7 });
    expect(candidate.members.map(species => species.id)).not.toContain(
      'orcinus-orca',
    );
  });

  it.each([
    [33, 'felis-catus'],
    [85, 'puma-concolor'],
  ])(
    'resolves a %d mm cat-family footprint to %s',
    async (sizeMm, expectedId) => {
      const [candidate] = await refineConfidences(
        { Felidae: 0.7 },
        { coordinates: COLORADO, query: { lengthMm: sizeMm, widthMm: sizeMm } },
      );
      expect(candidate.species.id).toBe(expectedId);
    },
  );

  it('demotes a species that the measured size contradicts', async () => {
    const [first] = await refineConfidences(
      { 'Canis lupus': 0.6, 'Vulpes vulpes': 0.2 },
      { query: { lengthMm: 52, widthMm: 42 } },
    );
    expect(first.scientificName).toBe('Vulpes vulpes');
  });

  it('suggests a relative that matches the measured size', async () => {
    const [candidate] = await refineConfidences(
      { 'Puma concolor': 0.6 },
      { coordinates: COLORADO, query: { lengthMm: 33, widthMm: 33 } },
    );
    expect(candidate.alternativeSpecies.id).toBe('felis-catus');
  });
});
