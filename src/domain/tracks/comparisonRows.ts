/** The rows of the comparison table, as user-facing text. */
import type {
  FootprintDimension,
  FootprintRecord,
  FootRecord,
} from '../../types/footprint';
import { FEET } from '../../types/observation';
import type { UnitSystem } from '../../types/settings';
import { FOOT_LABELS, GAIT_LABELS } from '../labels';
import { CLAW_LABELS, formatDimension } from './footprintLabels';
import { findFoot } from './footSize';
import { DIMENSION_NAMES } from './sizeInputs';

interface ComparisonRow {
  label: string;
  /** One value for each record. */
  values: string[];
}

const MISSING_VALUE = '–';

function formatToeCounts([
  firstFoot,
  secondFoot = firstFoot,
]: readonly FootRecord[]): string {
  return firstFoot.toeCount === secondFoot.toeCount
    ? String(firstFoot.toeCount)
    : `${firstFoot.toeCount} front, ${secondFoot.toeCount} hind`;
}

/** Moves the qualifier to its own line, so that a narrow column does not split the range. */
function formatStackedDimension(
  dimension: FootprintDimension,
  unitSystem: UnitSystem,
): string {
  return formatDimension(dimension, unitSystem).replace(' ', '\n');
}

function createSizeRows(
  records: readonly FootprintRecord[],
  unitSystem: UnitSystem,
): ComparisonRow[] {
  return FEET.flatMap(foot =>
    DIMENSION_NAMES.map(dimensionName => ({
      label: `${FOOT_LABELS[foot]} ${dimensionName}`,
      values: records.map(record => {
        const footRecord = findFoot(record, foot);
        return footRecord
          ? formatStackedDimension(footRecord[dimensionName], unitSystem)
          : MISSING_VALUE;
      }),
    })),
  ).filter(row => row.values.some(value => value !== MISSING_VALUE));
}

export function createComparisonRows(
  records: readonly FootprintRecord[],
  unitSystem: UnitSystem,
): ComparisonRow[] {
  return [
    ...createSizeRows(records, unitSystem),
    { label: 'Toes', values: records.map(({ feet }) => formatToeCounts(feet)) },
    {
      label: 'Claws',
      values: records.map(({ feet }) => CLAW_LABELS[feet[0].claws]),
    },
    {
      label: 'Usual trail',
      values: records.map(({ gait }) => GAIT_LABELS[gait]),
    },
  ];
}
