/** Adds to each species the fields that come from drawings, tracks and regions. */
import type { SpeciesSummary } from '../../src/types/species';
import type { SpeciesDetails } from '../../src/types/speciesProfile';
import type { ContentSource } from '../content/contentSource';
import { loadSilhouettes } from '../drawings/loadSilhouettes';
import { loadRegions } from '../ranges/loadRegions';
import { loadFootprintResolver } from '../tracks/loadFootprintResolver';
import { loadSpecies, type SpeciesRecord } from './loadSpecies';

/** Everything that the catalog stores about one species. */
export type SpeciesEntry = SpeciesRecord & SpeciesSummary & SpeciesDetails;

const MAX_NAMED_COUNTRY_COUNT = 4;

export function loadSpeciesEntries(source: ContentSource): SpeciesEntry[] {
  const silhouettes = source.loadOnce(loadSilhouettes);
  const footprints = source.loadOnce(loadFootprintResolver);
  const regions = source.loadOnce(loadRegions);
  return source.loadOnce(loadSpecies).species.map(record => ({
    ...record,
    ...footprints.resolveFields(record),
    silhouetteKey: silhouettes.resolveKey(record),
    countryNames:
      record.countries.length <= MAX_NAMED_COUNTRY_COUNT
        ? record.countries.flatMap(code => regions.get(code)?.name ?? [])
        : [],
  }));
}
