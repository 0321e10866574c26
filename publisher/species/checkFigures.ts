/** Checks that each figure is complete and ordered, and that a profile agrees with species.csv. */
import type { FigureKind } from '../../src/types/speciesProfile';
import type { ContentIssue } from '../content/ContentError';
import { createRowIssue } from '../content/rowIssues';
import type { ProfileRow, SpeciesRow } from './speciesRowSchemas';

/** `tolerance` is the factor by which a cited figure may lie outside a profile's range. */
const FIGURE_COLUMNS = [
  {
    min: 'sizeMinCm',
    max: 'sizeMaxCm',
    kind: 'sizeKind',
    source: 'sizeSource',
    tolerance: 1.25,
  },
  {
    min: 'weightMinKg',
    max: 'weightMaxKg',
    kind: 'weightKind',
    source: 'weightSource',
    tolerance: 1.5,
  },
] as const;

/** The cells of each group are all filled or all empty. */
const SPECIES_COLUMN_GROUPS = [
  ['diet', 'dietSource'],
  ['iucnStatus', 'iucnSource'],
  ['sizeMaxCm', 'sizeKind', 'sizeSource', 'sizeMeasure'],
  ['weightMaxKg', 'weightKind', 'weightSource'],
] as const;
const PROFILE_COLUMN_GROUPS = [
  ['sizeMinCm', 'sizeMaxCm', 'sizeMeasure'],
  ['weightMinKg', 'weightMaxKg'],
] as const;

const MINIMUM_RULES: Record<FigureKind, string> = {
  range: 'be less than',
  mean: 'equal',
  maximum: 'be empty, with the figure in',
};

function checkColumnGroups<Row extends SpeciesRow | ProfileRow>(
  row: Row,
  columnGroups: readonly (readonly (keyof Row & string)[])[],
): ContentIssue[] {
  return columnGroups.flatMap(columnNames => {
    const filledName = columnNames.find(name => row[name] !== null);
    const emptyName = columnNames.find(name => row[name] === null);
    return filledName && emptyName
      ? createRowIssue(
          row,
          `${emptyName} is required when ${filledName} is filled`,
        )
      : [];
  });
}

function checkFigureOrder(row: SpeciesRow | ProfileRow): ContentIssue[] {
  return FIGURE_COLUMNS.filter(
    ({ min, max }) => (row[min] ?? 0) > (row[max] ?? 0),
  ).map(({ min, max }) =>
    createRowIssue(
      row,
      `${min} ${row[min]} is greater than ${max} ${row[max] ?? '(empty)'}`,
    ),
  );
}

function inferFigureKind(min: number | null, max: number | null): FigureKind {
  if (min === null) {
    return 'maximum';
  }
  return min === max ? 'mean' : 'range';
}

function checkFigureKinds(row: SpeciesRow): ContentIssue[] {
  return FIGURE_COLUMNS.flatMap(({ min, max, kind }) => {
    const figureKind = row[kind];
    return figureKind && figureKind !== inferFigureKind(row[min], row[max])
      ? createRowIssue(
          row,
          `${kind} is "${figureKind}", so ${min} must ${MINIMUM_RULES[figureKind]} ${max}`,
        )
      : [];
  });
}

export function checkSpeciesFigures(row: SpeciesRow): ContentIssue[] {
  const issues = [
    ...checkColumnGroups(row, SPECIES_COLUMN_GROUPS),
    ...checkFigureOrder(row),
  ];
  return issues.length > 0 ? issues : checkFigureKinds(row);
}

export function checkProfileFigures(row: ProfileRow): ContentIssue[] {
  return [
    ...checkColumnGroups(row, PROFILE_COLUMN_GROUPS),
    ...checkFigureOrder(row),
  ];
}

/** A cited mean or range must lie near the profile's range, and a cited maximum must bound it. */
export function checkProfileAgreement(
  profile: ProfileRow,
  species: SpeciesRow,
): ContentIssue[] {
  return FIGURE_COLUMNS.flatMap(({ min, max, kind, source, tolerance }) => {
    const [profileMin, profileMax] = [profile[min], profile[max]];
    const [citedMin, citedMax] = [species[min], species[max]];
    const isComparable =
      kind === 'weightKind' || profile.sizeMeasure === species.sizeMeasure;
    if (
      !isComparable ||
      profileMin === null ||
      profileMax === null ||
      citedMax === null
    ) {
      return [];
    }
    const isConflicting =
      citedMin === null
        ? profileMax > citedMax * tolerance
        : citedMin > profileMax * tolerance ||
          profileMin > citedMax * tolerance;
    return isConflicting
      ? createRowIssue(
          profile,
          `${min} ${profileMin} to ${max} ${profileMax} for ${species.scientificName} conflicts with the ${species[kind]} ${citedMax} from ${species[source]} in ${species.fileName}, row ${species.rowNumber}`,
        )
      : [];
  });
}
