/** Finds the footprint that a species without its own record inherits. */
import type {
  TaxonFootprint,
  TaxonFootprintTable,
} from '../../types/footprint';
import type { SpeciesSummary } from '../../types/species';
import { getGenus } from '../species/taxonLookup';

export type SpeciesTaxonomy = Pick<
  SpeciesSummary,
  'scientificName' | 'family' | 'order'
>;

/** Returns the entry of the lowest listed rank: genus, then family, then order. */
export function findTaxonFootprint(
  table: TaxonFootprintTable,
  { scientificName, family, order }: SpeciesTaxonomy,
): TaxonFootprint | null {
  const genus = getGenus(scientificName);
  if (genus in table) {
    return table[genus];
  }
  return family in table ? table[family] : table[order] ?? null;
}
