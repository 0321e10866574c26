/** Tests the coverage of the bundled track content, and Quick identify on it. */
import { openBundledCatalog } from '../../../test/support/bundledCatalog';
import { sortByCommonName } from '../../domain/species/nameOrder';
import { rankSpeciesByTraits } from '../../domain/tracks/traitScore';
import { CONTINENTS } from '../../types/geography';
import { loadSpeciesIndex } from '../speciesService';
import {
  loadFootprintCandidates,
  loadSimilarSpeciesPairs,
  loadSpeciesTraits,
} from '../trackService';

const catalog = openBundledCatalog();
const INHABITED_CONTINENTS = CONTINENTS.filter(
  continent => continent !== 'Antarctica',
);

async function listRecordedSpecies() {
  return (await loadFootprintCandidates(catalog)).map(({ species }) => species);
}

describe('bundled footprint records', () => {
  it('cover at least 200 species with full profiles', async () => {
    const species = await listRecordedSpecies();
    expect(
      species.filter(({ hasFullProfile }) => hasFullProfile).length,
    ).toBeGreaterThanOrEqual(200);
  });

  it.each(INHABITED_CONTINENTS)(
    'cover at least 25 wild species of %s',
    async continent => {
      const species = await listRecordedSpecies();
      const wildSpecies = species.filter(
        ({ continents, isDomestic }) =>
          continents.includes(continent) && !isDomestic,
      );
      expect(wildSpecies.length).toBeGreaterThanOrEqual(25);
    },
  );

  it('cover the domestic animals', async () => {
    const speciesIds = (await listRecordedSpecies()).map(({ id }) => id);
    expect(speciesIds).toEqual(
      expect.arrayContaining([
        'canis-familiaris',
        'felis-catus',
        'bos-taurus',
        'equus-caballus',
        'ovis-aries',
        'capra-hircus',
        'sus-domesticus',
      ]),
    );
  });

  it('cover mammals, birds, reptiles and amphibians', async () => {
    const types = (await listRecordedSpecies()).map(({ type }) => type);
    expect(new Set(types)).toEqual(
      new Set(['mammal', 'bird', 'reptile', 'amphibian']),
    );
  });

  it('include at least 80 pairs of similar species', async () => {
    expect(
      (await loadSimilarSpeciesPairs(catalog)).length,
    ).toBeGreaterThanOrEqual(80);
  });
});

describe('loadSpeciesTraits', () => {
  it('lists every species in name order', async () => {
    const { species } = await loadSpeciesIndex(catalog);
    const speciesTraits = await loadSpeciesTraits(catalog);
    expect(speciesTraits.map(traits => traits.species.id)).toEqual(
      sortByCommonName(species).map(({ id }) => id),
    );
  });

  it('fully matches the lion, leopard and cougar as large carnivorous mammals', async () => {
    const query = { type: 'mammal', sizeClass: 'large', diet: 'carnivore' };
    const fullMatchIds = rankSpeciesByTraits(
      await loadSpeciesTraits(catalog),
      query,
    )
      .filter(match => match.matchedTraitCount === 3)
      .map(match => match.species.id);
    expect(fullMatchIds).toEqual(
      expect.arrayContaining([
        'panthera-leo',
        'panthera-pardus',
        'puma-concolor',
      ]),
    );
  });
});
