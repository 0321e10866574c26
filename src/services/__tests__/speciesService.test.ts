/** Tests the species service, and the catalog's coverage, on the bundled catalog. */
import {
  bundledCatalog,
  openBundledCatalog,
} from '../../../test/support/bundledCatalog';
import { CONTINENTS } from '../../types/geography';
import { SPECIES_TYPES } from '../../types/species';
import {
  findTaxon,
  loadFirstSpeciesPage,
  loadSpeciesIndex,
  loadSpeciesProfile,
} from '../speciesService';

const catalog = openBundledCatalog();

async function listWildFullProfiles() {
  const { species } = await loadSpeciesIndex(catalog);
  return species.filter(
    summary => summary.hasFullProfile && !summary.isDomestic,
  );
}

describe('catalog coverage', () => {
  it('has at least 8,000 species', async () => {
    expect(
      (await loadSpeciesIndex(catalog)).speciesById.size,
    ).toBeGreaterThanOrEqual(8000);
  });

  it('has no extinct species', async () => {
    const { species } = await loadSpeciesIndex(catalog);
    expect(species.filter(({ iucnStatus }) => iucnStatus === 'EX')).toEqual([]);
  });

  it('omits Homo sapiens', async () => {
    expect(await loadSpeciesProfile(catalog, 'homo-sapiens')).toBeNull();
  });

  it('has a distinct common name for each species', async () => {
    const { species } = await loadSpeciesIndex(catalog);
    expect(new Set(species.map(({ commonName }) => commonName)).size).toBe(
      species.length,
    );
  });

  it('has at least 300 full profiles', async () => {
    expect((await listWildFullProfiles()).length).toBeGreaterThanOrEqual(300);
  });

  it.each(CONTINENTS)('has enough full profiles for %s', async continent => {
    const profiles = (await listWildFullProfiles()).filter(summary =>
      summary.continents.includes(continent),
    );
    expect(profiles.length).toBeGreaterThanOrEqual(
      continent === 'Antarctica' ? 5 : 40,
    );
  });

  it.each(SPECIES_TYPES)(
    'has at least 8 full profiles of type %s',
    async type => {
      const profiles = (await listWildFullProfiles()).filter(
        summary => summary.type === type,
      );
      expect(profiles.length).toBeGreaterThanOrEqual(8);
    },
  );

  it.each([
    'canis-familiaris',
    'felis-catus',
    'bos-taurus',
    'equus-caballus',
    'ovis-aries',
    'capra-hircus',
    'sus-domesticus',
  ])('marks %s as domestic', async speciesId => {
    expect((await loadSpeciesProfile(catalog, speciesId))?.isDomestic).toBe(
      true,
    );
  });
});

describe('loadFirstSpeciesPage', () => {
  it('returns the start of the index and the species count', async () => {
    const { species } = await loadSpeciesIndex(catalog);
    expect(await loadFirstSpeciesPage(catalog)).toEqual({
      species: species.slice(0, 30),
      totalCount: species.length,
    });
  });

  it('needs no other species chunk', async () => {
    const { manifest, 'species/first-page': firstPage } = bundledCatalog;
    const page = await loadFirstSpeciesPage(
      openBundledCatalog({ manifest, 'species/first-page': firstPage }),
    );
    expect(page.species).toHaveLength(30);
  });
});

describe('loadSpeciesIndex', () => {
  it('rejects an index whose columns differ in length', async () => {
    const index = {
      ...JSON.parse(bundledCatalog['species/index']),
      commonName: ['Aardvark'],
    };
    const damagedCatalog = openBundledCatalog({
      ...bundledCatalog,
      'species/index': JSON.stringify(index),
    });
    await expect(loadSpeciesIndex(damagedCatalog)).rejects.toThrow(
      'equal lengths',
    );
  });
});

describe('loadSpeciesProfile', () => {
  it.each(['no-such-species', '', '__proto__'])(
    'returns null for the id "%s"',
    async speciesId => {
      expect(await loadSpeciesProfile(catalog, speciesId)).toBeNull();
    },
  );

  it('returns details that belong to the same species as the summary', async () => {
    const { species } = await loadSpeciesIndex(catalog);
    const mismatchedIds = [];
    for (const { id, type } of species.filter(
      (_item, index) => index % 11 === 0,
    )) {
      const profile = await loadSpeciesProfile(catalog, id);
      if ((profile?.mddId !== null) !== (type === 'mammal')) {
        mismatchedIds.push(id);
      }
    }
    expect(mismatchedIds).toEqual([]);
  });

  it('composes the description of a short profile', async () => {
    expect(
      (await loadSpeciesProfile(catalog, 'vulpes-chama'))?.description,
    ).toMatch(/^The Cape Fox is a mammal/);
  });

  it("marks a short profile's tracking tips as the family's", async () => {
    expect(
      (await loadSpeciesProfile(catalog, 'vulpes-chama'))?.familyFields,
    ).toContain('trackingTips');
  });

  it("uses none of the family's text in a full profile", async () => {
    expect(
      (await loadSpeciesProfile(catalog, 'vulpes-vulpes'))?.familyFields,
    ).toEqual([]);
  });

  it.each([
    [
      'vulpes-vulpes',
      'https://www.iucnredlist.org/search?query=Vulpes%20vulpes&searchType=species',
    ],
    ['vulpes-vulpes', 'https://www.mammaldiversity.org/taxon/1005977'],
    [
      'coracias-caudatus',
      'https://datazone.birdlife.org/species/factsheet/22682874',
    ],
    [
      'vipera-berus',
      'https://reptile-database.reptarium.cz/species?genus=Vipera&species=berus',
    ],
  ])('links %s to %s', async (speciesId, url) => {
    const profile = await loadSpeciesProfile(catalog, speciesId);
    expect(profile?.referenceLinks.map(link => link.url)).toContain(url);
  });

  it('has no BirdLife link for a bird without a BirdLife id', async () => {
    const profile = await loadSpeciesProfile(catalog, 'turdus-migratorius');
    expect(profile?.referenceLinks.map(link => link.label)).toEqual([
      'IUCN Red List',
      'Wikipedia',
      'eBird',
    ]);
  });

  it.each([
    ['vulpes-vulpes', 'Vulpes vulpes'],
    ['aptenodytes-forsteri', 'Aptenodytes forsteri'],
    ['bufo-bufo', 'Bufo bufo'],
    ['schistocerca-gregaria', 'Schistocerca gregaria'],
    ['orcinus-orca', null],
    ['inia-geoffrensis', null],
    ['salamandra-salamandra', null],
    ['vipera-berus', null],
  ])('sets the soundQuery of %s to %s', async (speciesId, soundQuery) => {
    expect((await loadSpeciesProfile(catalog, speciesId))?.soundQuery).toBe(
      soundQuery,
    );
  });
});

describe('findTaxon', () => {
  it.each([
    ['Martes pennanti', 'pekania-pennanti'],
    ['Bison bison', 'bos-bison'],
    ['Canis lupus familiaris', 'canis-familiaris'],
    ['Canis lupus arctos', 'canis-lupus'],
    ['Cervus elaphus canadensis', 'cervus-canadensis'],
    ['Bison bison athabascae', 'bos-bison'],
    [' vulpes_VULPES ', 'vulpes-vulpes'],
  ])('resolves "%s" to %s', async (name, id) => {
    expect(await findTaxon(catalog, name)).toMatchObject({
      rank: 'species',
      species: { id },
    });
  });

  it.each([
    ['Panthera', 'genus', 'Big cats'],
    ['Castor sp.', 'genus', 'Beavers'],
    ['Canidae', 'family', 'Dog family'],
    ['Artiodactyla', 'order', 'Even-toed hoofed mammals'],
    ['Holochilus', 'genus', null],
  ])('resolves "%s" to the %s named %s', async (name, rank, commonName) => {
    expect(await findTaxon(catalog, name)).toMatchObject({ rank, commonName });
  });

  it('lists the members of a genus, not of a genus whose name it begins', async () => {
    expect(await findTaxon(catalog, 'Pan')).toMatchObject({
      members: [{ id: 'pan-troglodytes' }, { id: 'pan-paniscus' }],
    });
  });

  it.each([
    '',
    '(',
    'constructor',
    'Homo sapiens',
    'Canis dirus',
    'Anas superciliosa × platyrhynchos',
  ])('returns null for "%s"', async name => {
    expect(await findTaxon(catalog, name)).toBeNull();
  });
});
