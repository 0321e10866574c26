/** The tree of names that animal mode can return, and the network classes that support each. */
import { z } from 'zod';
import { speciesTypeSchema } from '../../src/types/species';
import { listCellSchema } from '../dataset/readTable';

const classIndexesSchema = listCellSchema.transform(items => items.map(Number));

export const taxonRowSchema = z.object({
  scientificName: z.string(),
  /** Empty at the top of the tree. */
  parentName: z.string(),
  /** Empty for a group that has no English name. */
  name: z.string(),
  type: speciesTypeSchema,
  /** The number of known species in the taxon, including those that no classifier can name. */
  speciesCount: z.coerce.number(),
  reason: z.string(),
  imagenet: classIndexesSchema,
  bird: classIndexesSchema,
  insect: classIndexesSchema,
});
export type TaxonRow = z.infer<typeof taxonRowSchema>;

export interface Taxon extends TaxonRow {
  /** This taxon, then its ancestors from the nearest. */
  lineage: Taxon[];
}

/** Taxa by scientific name. */
export type Taxonomy = ReadonlyMap<string, Taxon>;

export function isSpeciesName(scientificName: string): boolean {
  return scientificName.includes(' ');
}

export function getTaxon(taxonomy: Taxonomy, scientificName: string): Taxon {
  const taxon = taxonomy.get(scientificName);
  if (taxon === undefined) {
    throw new Error(
      `scientificName must be in the taxonomy, received "${scientificName}"`,
    );
  }
  return taxon;
}

/** A parent's row must precede those of its children. */
export function createTaxonomy(rows: readonly TaxonRow[]): Taxonomy {
  const taxonomy = new Map<string, Taxon>();
  for (const row of rows) {
    const ancestors = row.parentName
      ? getTaxon(taxonomy, row.parentName).lineage
      : [];
    const taxon: Taxon = { ...row, lineage: [] };
    taxon.lineage.push(taxon, ...ancestors);
    taxonomy.set(row.scientificName, taxon);
  }
  return taxonomy;
}
