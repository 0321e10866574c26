/** Formats a journal entry and its fields as plain text. */
import type { JournalEntry } from '../../types/journal';
import type { UnitSystem } from '../../types/settings';
import { formatCoordinates } from '../geography/towns';
import { formatMeasurement } from '../units/formatMeasurement';
import type { ExportedEntry } from './entrySpecies';
import {
  formatTimestamp,
  formatUtcOffset,
  getUtcOffset,
} from '../time/timestamps';
import { FOOT_LABELS, GAIT_LABELS, SUBSTRATE_LABELS } from '../labels';

export const WITHHELD_COORDINATES_NOTICE =
  'Coordinates withheld to protect a threatened species';

/** About one meter. */
export const COORDINATE_DECIMALS = 5;

function formatOptionalLength(
  lengthMm: number | null,
  unitSystem: UnitSystem,
): string | null {
  return lengthMm === null
    ? null
    : formatMeasurement(lengthMm, 'footprintMm', unitSystem);
}

/** One "Label: value" line for each track field that is set. */
export function formatTrackLines(
  entry: JournalEntry,
  unitSystem: UnitSystem,
): string[] {
  const fields = [
    ['Print length', formatOptionalLength(entry.printLengthMm, unitSystem)],
    ['Print width', formatOptionalLength(entry.printWidthMm, unitSystem)],
    ['Foot', entry.foot && FOOT_LABELS[entry.foot]],
    ['Ground', entry.substrate && SUBSTRATE_LABELS[entry.substrate]],
    ['Trail pattern', entry.gait && GAIT_LABELS[entry.gait]],
    [
      'Stride (same foot to same foot)',
      formatOptionalLength(entry.strideMm, unitSystem),
    ],
  ];
  return fields
    .filter(([, value]) => value !== null)
    .map(([label, value]) => `${label}: ${value}`);
}

export function formatEntryText(
  entry: ExportedEntry,
  unitSystem: UnitSystem,
): string {
  const { speciesName, scientificName, observedAt, lat, lon } = entry;
  const utcOffset = formatUtcOffset(getUtcOffset(observedAt));
  const lines = [
    scientificName ? `${speciesName} (${scientificName})` : speciesName,
    `${formatTimestamp(observedAt)} (${utcOffset})`,
  ];
  if (lat !== null && lon !== null) {
    lines.push(
      `Position: ${formatCoordinates({ lat, lon }, COORDINATE_DECIMALS)}`,
    );
  } else if (entry.areCoordinatesWithheld) {
    lines.push(WITHHELD_COORDINATES_NOTICE);
  }
  lines.push(...formatTrackLines(entry, unitSystem));
  if (entry.text !== '') {
    lines.push('', entry.text);
  }
  return lines.join('\n');
}

/** Returns "55 × 40 mm", "55 mm long" or "40 mm wide"; null when neither is recorded. */
export function formatFootprintSize(
  { printLengthMm, printWidthMm }: JournalEntry,
  unitSystem: UnitSystem,
): string | null {
  const length = formatOptionalLength(printLengthMm, unitSystem);
  const width = formatOptionalLength(printWidthMm, unitSystem);
  if (length && width) {
    return `${length.split(' ')[0]} × ${width}`;
  }
  return length ? `${length} long` : width && `${width} wide`;
}
