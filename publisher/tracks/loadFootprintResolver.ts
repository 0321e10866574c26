/** Resolves a species' footprint fields from its own record, else from its taxon's. */
import {
  findTaxonFootprint,
  type SpeciesTaxonomy,
} from '../../src/domain/tracks/taxonFootprint';
import type { ContentSource } from '../content/contentSource';
import { loadFootprintRows } from './loadFootprintRows';
import { loadTaxonFootprints } from './loadTaxonFootprints';

/** `toeCount` is that of the front foot, or of the only foot of a bird. */
interface SpeciesFootprintFields {
  pawIllustrationKey: string | null;
  toeCount: number | null;
}

interface FootprintResolver {
  resolveFields(species: SpeciesTaxonomy): SpeciesFootprintFields;
}

export function loadFootprintResolver(
  source: ContentSource,
): FootprintResolver {
  const rowsByName = source.loadOnce(loadFootprintRows);
  const taxonFootprints = source.loadOnce(loadTaxonFootprints);

  function resolveFields(species: SpeciesTaxonomy): SpeciesFootprintFields {
    const firstRow = rowsByName.get(species.scientificName)?.[0];
    if (firstRow) {
      return { pawIllustrationKey: firstRow.form, toeCount: firstRow.toeCount };
    }
    const inherited = findTaxonFootprint(taxonFootprints, species);
    return {
      pawIllustrationKey: inherited?.formKey ?? null,
      toeCount: inherited?.frontToeCount ?? inherited?.hindToeCount ?? null,
    };
  }

  return { resolveFields };
}
