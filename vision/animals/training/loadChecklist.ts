/** Resolves the labels of photos and of Google's models to the catalog's names, from content/. */
import path from 'node:path';
import { z } from 'zod';
import {
  type SpeciesType,
  speciesTypeSchema,
} from '../../../src/types/species';
import { listCellSchema, readTable } from '../../dataset/readTable';

const familyFields = { family: z.string(), type: speciesTypeSchema };
const speciesRowSchema = z.object({
  ...familyFields,
  scientificName: z.string(),
  synonyms: listCellSchema,
});
const extraFamilyRowSchema = z.object({
  ...familyFields,
  genera: listCellSchema,
});

export interface Checklist {
  /** The species of the catalog. */
  speciesNames: string[];
  /** Returns the accepted name of `label`, followed by its genus and family where those are known. */
  resolveLineage(label: string): string[];
  /** Returns null for a family that content/ does not list. */
  getFamilyType(family: string): SpeciesType | null;
}

function getLeadingWords(name: string, wordCount: number): string {
  return name.split(' ').slice(0, wordCount).join(' ');
}

export function loadChecklist(contentDirectory: string): Checklist {
  const species = readTable(
    path.join(contentDirectory, 'species.csv'),
    speciesRowSchema,
  );
  const extraFamilies = readTable(
    path.join(contentDirectory, 'identification/extra-families.csv'),
    extraFamilyRowSchema,
  );
  // A later entry replaces an earlier one, so an accepted name wins over an identical synonym.
  const acceptedNames = new Map([
    ...species.flatMap(row =>
      row.synonyms.map(synonym => [synonym, row.scientificName] as const),
    ),
    ...species.map(row => [row.scientificName, row.scientificName] as const),
  ]);
  const familyByGenus = new Map([
    ...extraFamilies.flatMap(row =>
      row.genera.map(genus => [genus, row.family] as const),
    ),
    ...species.map(
      row => [getLeadingWords(row.scientificName, 1), row.family] as const,
    ),
  ]);
  const typeByFamily = new Map(
    [...extraFamilies, ...species].map(row => [row.family, row.type]),
  );
  return {
    speciesNames: species.map(row => row.scientificName),
    resolveLineage(label) {
      const binomial = getLeadingWords(label, 2);
      const name =
        acceptedNames.get(label) ?? acceptedNames.get(binomial) ?? binomial;
      const genus = getLeadingWords(name, 1);
      return [...new Set([name, genus, familyByGenus.get(genus) ?? genus])];
    },
    getFamilyType: family => typeByFamily.get(family) ?? null,
  };
}
