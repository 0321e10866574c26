/** Formats a journal entry as plain text for sharing. */
import type { Coordinates } from '../../types/geography';
import type { JournalEntry } from '../../types/journal';
import type { UnitSystem } from '../../types/settings';
import { formatMeasurement } from '../units/formatMeasurement';
import type { ExportedEntry } from './entrySpecies';
import {
  formatObservedAt,
  formatUtcOffset,
  getUtcOffset,
} from './observedTime';
import { FOOT_LABELS, GAIT_LABELS, SUBSTRATE_LABELS } from './trackLabels';

export const WITHHELD_COORDINATES_NOTICE =
  'Coordinates withheld to protect a threatened species';

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** One "Label: value" line for each track field that is set. */
export function formatTrackLines(
  entry: JournalEntry,
  unitSystem: UnitSystem,
): string[] {
  const formatLength = (lengthMm: number | null): string | null =>
    lengthMm === null
      ? null
      : formatMeasurement(lengthMm, 'footprintMm', unitSystem);
  const fields = [
    ['Print length', formatLength(entry.printLengthMm)],
    ['Print width', formatLength(entry.printWidthMm)],
    ['Foot', entry.foot && FOOT_LABELS[entry.foot]],
    ['Ground', entry.substrate && SUBSTRATE_LABELS[entry.substrate]],
    ['Trail pattern', entry.gait && GAIT_LABELS[entry.gait]],
    ['Stride (same foot to same foot)', formatLength(entry.strideMm)],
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
    `${formatObservedAt(observedAt)} (${utcOffset})`,
  ];
  if (lat !== null && lon !== null) {
    lines.push(`Position: ${formatCoordinates({ lat, lon })}`);
  } else if (entry.areCoordinatesWithheld) {
    lines.push(WITHHELD_COORDINATES_NOTICE);
  }
  lines.push(...formatTrackLines(entry, unitSystem));
  if (entry.text !== '') {
    lines.push('', entry.text);
  }
  return lines.join('\n');
}
