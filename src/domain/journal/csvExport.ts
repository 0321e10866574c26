/** Formats journal entries as CSV with Darwin Core column names. */
import Papa from 'papaparse';
import type { ExportedEntry } from './entrySpecies';
import { WITHHELD_COORDINATES_NOTICE } from './entryText';

type Cell = string | number | null;

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse prefixes a matching text cell with an apostrophe. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function formatDynamicProperties(entry: ExportedEntry): string | null {
  const properties = Object.entries({
    footprintLengthInMillimeters: entry.printLengthMm,
    footprintWidthInMillimeters: entry.printWidthMm,
    sameFootStrideInMillimeters: entry.strideMm,
    foot: entry.foot,
    substrate: entry.substrate,
    gait: entry.gait,
  }).filter(([, value]) => value !== null);
  return properties.length > 0
    ? JSON.stringify(Object.fromEntries(properties))
    : null;
}

const COLUMNS: Record<string, (entry: ExportedEntry) => Cell> = {
  occurrenceID: entry => `urn:uuid:${entry.id}`,
  basisOfRecord: () => 'HumanObservation',
  eventDate: entry => entry.observedAt,
  // Darwin Core asks for the lowest rank that is known.
  scientificName: entry => entry.scientificName ?? 'Animalia',
  vernacularName: entry => entry.speciesName,
  decimalLatitude: entry => entry.lat,
  decimalLongitude: entry => entry.lon,
  geodeticDatum: entry => (entry.lat === null ? null : 'WGS84'),
  informationWithheld: entry =>
    entry.areCoordinatesWithheld ? WITHHELD_COORDINATES_NOTICE : null,
  occurrenceRemarks: entry => entry.text,
  dynamicProperties: formatDynamicProperties,
  modified: entry => entry.updatedAt,
};

export function formatCsv(entries: readonly ExportedEntry[]): string {
  const rows = entries.map(entry =>
    Object.values(COLUMNS).map(getCell => getCell(entry)),
  );
  const table = [Object.keys(COLUMNS), ...rows];
  const csv = Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
