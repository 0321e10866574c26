/** The English names and field marks of taxa, from content/. */
import path from 'node:path';
import { z } from 'zod';
import { readTable } from '../../dataset/readTable';

const FIELD_MARKS_TABLE = 'identification/field-marks.csv';
/** Each table and its key column, in ascending order of precedence. */
const COMMON_NAME_TABLES = [
  [FIELD_MARKS_TABLE, 'taxon'],
  ['identification/extra-families.csv', 'family'],
  ['groups.csv', 'taxon'],
  ['families.csv', 'family'],
  ['species.csv', 'scientificName'],
];

export interface Descriptions {
  commonNames: ReadonlyMap<string, string>;
  /** Says what to check for the first taxon of `lineage`, or else for its nearest group that has field marks. */
  formatReason(lineage: string[]): string;
}

function readColumnPairs(
  filePath: string,
  keyColumn: string,
  valueColumn: string,
): [string, string][] {
  return readTable(
    filePath,
    z.object({ [keyColumn]: z.string(), [valueColumn]: z.string() }),
  )
    .filter(row => row[valueColumn] !== '')
    .map(row => [row[keyColumn], row[valueColumn]]);
}

export function loadDescriptions(contentDirectory: string): Descriptions {
  const fieldMarks = new Map(
    readColumnPairs(
      path.join(contentDirectory, FIELD_MARKS_TABLE),
      'taxon',
      'fieldMarks',
    ),
  );
  return {
    commonNames: new Map(
      COMMON_NAME_TABLES.flatMap(([fileName, keyColumn]) =>
        readColumnPairs(
          path.join(contentDirectory, fileName),
          keyColumn,
          'commonName',
        ),
      ),
    ),
    formatReason(lineage) {
      const describedName = lineage.find(name => fieldMarks.has(name));
      if (describedName === undefined) {
        return 'Check its size, shape and markings against a reference photo.';
      }
      const introduction =
        describedName === lineage[0]
          ? 'Check for'
          : 'Check for the marks of its group:';
      return `${introduction} ${fieldMarks.get(describedName)}.`;
    },
  };
}
