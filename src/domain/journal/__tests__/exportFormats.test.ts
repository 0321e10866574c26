import Papa from 'papaparse';
import { createTestEntry } from '../../../../test/factories/journalEntry';
import type { SpeciesSummary } from '../../../types/species';
import { formatCsv } from '../csvExport';
import {
  withholdSensitiveCoordinates,
  type ExportedEntry,
} from '../entrySpecies';
import { formatEntryText } from '../entryText';
import { formatGpx } from '../gpxExport';

const COORDINATES = { lat: -24.0114, lon: 31.4853 };

function exportCsvRow(entry: ExportedEntry) {
  return Papa.parse<Record<string, string>>(formatCsv([entry]), {
    header: true,
  }).data[0];
}

describe('formatCsv', () => {
  it('uses Darwin Core column names', () => {
    expect(
      exportCsvRow(createTestEntry({ ...COORDINATES, printLengthMm: 55 })),
    ).toMatchObject({
      basisOfRecord: 'HumanObservation',
      eventDate: '2025-04-10T23:30:00-05:00',
      scientificName: 'Vulpes vulpes',
      decimalLatitude: '-24.0114',
      decimalLongitude: '31.4853',
      dynamicProperties: '{"footprintLengthInMillimeters":55}',
    });
  });

  it('preserves quotes, commas, line breaks and emoji', () => {
    const text = 'A "fox", maybe\nor not 🦊';
    expect(exportCsvRow(createTestEntry({ text })).occurrenceRemarks).toBe(
      text,
    );
  });

  it.each(['=1+1', '+1', '-5 °C', '@SUM(A1)', ' =1', '=1\nsecond line'])(
    'marks %j as text instead of a formula',
    text => {
      expect(exportCsvRow(createTestEntry({ text })).occurrenceRemarks).toBe(
        `'${text}`,
      );
    },
  );
});

describe('formatGpx', () => {
  function exportGpx(overrides: Partial<ExportedEntry>) {
    return formatGpx(
      [createTestEntry({ ...COORDINATES, ...overrides })],
      'metric',
    );
  }

  it('escapes markup in the text', () => {
    expect(exportGpx({ text: '</desc> & ]]>' })).toContain(
      '<desc>&#60;/desc&#62; &#38; ]]&#62;</desc>',
    );
  });

  it('replaces only the characters that XML cannot represent', () => {
    expect(exportGpx({ text: '\u0000🦊\uD800' })).toContain(
      '<desc>\uFFFD🦊\uFFFD</desc>',
    );
  });

  it('writes the time in UTC', () => {
    expect(exportGpx({})).toContain('<time>2025-04-11T04:30:00.000Z</time>');
  });

  it('keeps a waypoint at latitude 0', () => {
    expect(exportGpx({ lat: 0 })).toContain(
      '<wpt lat="0.000000" lon="31.485300">',
    );
  });

  it('skips an entry without coordinates', () => {
    expect(exportGpx({ lat: null, lon: null })).not.toContain('<wpt');
  });
});

it('formats an entry as text in the chosen units', () => {
  const entry = createTestEntry({
    ...COORDINATES,
    printLengthMm: 50.8,
    substrate: 'mud',
  });
  expect(formatEntryText(entry, 'imperial').split('\n')).toEqual([
    'Red Fox (Vulpes vulpes)',
    '10 Apr 2025, 23:30 (UTC−5)',
    'Position: 24.01140° S, 31.48530° E',
    'Print length: 2 in',
    'Ground: Mud',
    '',
    'Prints along the creek',
  ]);
});

describe('withholdSensitiveCoordinates', () => {
  it.each(['VU', 'EN', 'CR'] as const)(
    'removes the coordinates for status %s',
    iucnStatus => {
      const entry = createTestEntry({ ...COORDINATES, iucnStatus });
      expect(withholdSensitiveCoordinates(entry, new Map())).toMatchObject({
        lat: null,
        lon: null,
      });
    },
  );

  it('keeps the coordinates for status NT', () => {
    const entry = createTestEntry({ ...COORDINATES, iucnStatus: 'NT' });
    expect(withholdSensitiveCoordinates(entry, new Map())).toMatchObject(
      COORDINATES,
    );
  });

  it('removes the coordinates when the catalog has since raised the status', () => {
    const entry = createTestEntry(COORDINATES);
    const speciesById = new Map([
      [entry.speciesId, { iucnStatus: 'EN' } as SpeciesSummary],
    ]);
    expect(withholdSensitiveCoordinates(entry, speciesById)).toMatchObject({
      lat: null,
      lon: null,
    });
  });
});
