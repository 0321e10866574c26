/** Formats the journal entries that have coordinates as GPX 1.1 waypoints. */
import type { JournalEntry } from '../../types/journal';
import type { UnitSystem } from '../../types/settings';
import { formatTrackLines } from './entryText';

/** Characters that XML 1.0 cannot represent, even as references. */
const NON_XML_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '\uFFFD')
    .replace(/[<>&\r]/g, character => `&#${character.charCodeAt(0)};`);
}

function formatWaypointLines(
  entry: JournalEntry,
  unitSystem: UnitSystem,
): string[] {
  if (entry.lat === null || entry.lon === null) {
    return [];
  }
  // The GPX schema excludes a longitude of +180.
  const lon = entry.lon.toFixed(6).replace(/^180/, '-180');
  const description = [...formatTrackLines(entry, unitSystem), entry.text]
    .filter(line => line !== '')
    .join('\n');
  return [
    `  <wpt lat="${entry.lat.toFixed(6)}" lon="${lon}">`,
    `    <time>${new Date(entry.observedAt).toISOString()}</time>`,
    `    <name>${escapeXml(entry.speciesName)}</name>`,
    `    <desc>${escapeXml(description)}</desc>`,
    '  </wpt>',
  ];
}

export function formatGpx(
  entries: readonly JournalEntry[],
  unitSystem: UnitSystem,
): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Pugmark" xmlns="http://www.topografix.com/GPX/1/1">',
    ...entries.flatMap(entry => formatWaypointLines(entry, unitSystem)),
    '</gpx>\n',
  ].join('\n');
}
