/** Labels whose scientific name has since passed to another species, with the taxon that each one means. */
import path from 'node:path';
import { z } from 'zod';
import { readTable } from '../../dataset/readTable';

const overrideRowSchema = z.object({
  source: z.enum(['inaturalist', 'photos']),
  label: z.string(),
  taxon: z.string(),
});

export function loadLabelOverrides(
  contentDirectory: string,
  source: z.infer<typeof overrideRowSchema>['source'],
): Map<string, string> {
  const rows = readTable(
    path.join(contentDirectory, 'identification/label-overrides.csv'),
    overrideRowSchema,
  );
  return new Map(
    rows
      .filter(row => row.source === source)
      .map(row => [row.label, row.taxon]),
  );
}
