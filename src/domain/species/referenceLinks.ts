/** Links to external references whose URL is derived from a name or a recorded id. */
import type { ReferenceLink, SpeciesProfile } from '../../types/speciesProfile';

type LinkFields = Pick<
  SpeciesProfile,
  | 'scientificName'
  | 'type'
  | 'isDomestic'
  | 'mddId'
  | 'birdlifeId'
  | 'ebirdCode'
  | 'amphibiawebId'
>;

const ID_LINKS = [
  {
    field: 'birdlifeId',
    label: 'BirdLife factsheet',
    baseUrl: 'https://datazone.birdlife.org/species/factsheet/',
  },
  { field: 'ebirdCode', label: 'eBird', baseUrl: 'https://ebird.org/species/' },
  {
    field: 'mddId',
    label: 'Mammal Diversity Database',
    baseUrl: 'https://www.mammaldiversity.org/taxon/',
  },
  {
    field: 'amphibiawebId',
    label: 'AmphibiaWeb',
    baseUrl: 'https://amphibiaweb.org/species/',
  },
] as const;

export function createReferenceLinks(species: LinkFields): ReferenceLink[] {
  const query = encodeURIComponent(species.scientificName);
  const links: ReferenceLink[] = [];
  // The Red List does not assess domestic forms.
  if (!species.isDomestic) {
    links.push({
      label: 'IUCN Red List',
      url: `https://www.iucnredlist.org/search?query=${query}&searchType=species`,
    });
  }
  // Wikipedia's search opens the article with that title, or lists matches if none has it.
  links.push({
    label: 'Wikipedia',
    url: `https://en.wikipedia.org/w/index.php?search=${query}`,
  });
  for (const { field, label, baseUrl } of ID_LINKS) {
    const externalId = species[field];
    if (externalId !== null) {
      links.push({ label, url: baseUrl + encodeURIComponent(externalId) });
    }
  }
  if (species.type === 'reptile') {
    const [genus, epithet] = species.scientificName
      .split(' ')
      .map(encodeURIComponent);
    links.push({
      label: 'The Reptile Database',
      url: `https://reptile-database.reptarium.cz/species?genus=${genus}&species=${epithet}`,
    });
  }
  return links;
}
