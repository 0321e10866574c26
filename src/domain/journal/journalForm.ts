/** Converts between journal entries and the editor's field values, and validates those values. */
import {
  journalFormValuesSchema,
  MAX_TEXT_LENGTH,
  type EntrySpecies,
  type JournalEntry,
  type JournalFormValues,
} from '../../types/journal';
import type { Observation } from '../../types/observation';
import type { UnitSystem } from '../../types/settings';
import { MM_PER_INCH } from '../units/formatMeasurement';
import { formatCount } from '../units/formatNumber';
import { parseLength, type ParsedLength } from '../units/parseLength';
import { createLocalTimestamp } from '../time/timestamps';
import { getEntrySpecies } from './entrySpecies';

type EntryContent = Omit<JournalEntry, 'id' | 'createdAt' | 'updatedAt'>;
export type LengthFieldName = (typeof LENGTH_FIELD_NAMES)[number];

const LENGTH_FIELD_NAMES = ['printLength', 'printWidth', 'stride'] as const;
const MAX_LENGTHS_MM = { printLength: 1000, printWidth: 1000, stride: 15_000 };
/** Allows for a wrong UTC offset or device clock. */
const FUTURE_TOLERANCE_MS = 24 * 60 * 60 * 1000;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function findTextError(text: string): string | undefined {
  const excessLength = countCodePoints(text) - MAX_TEXT_LENGTH;
  return excessLength > 0
    ? `Shorten the note by ${formatCount(excessLength, 'character')}.`
    : undefined;
}

function parseLengthField(
  values: JournalFormValues,
  name: LengthFieldName,
): ParsedLength {
  return parseLength(values[name], values.unitSystem, MAX_LENGTHS_MM[name]);
}

function getLengthMm(
  values: JournalFormValues,
  name: LengthFieldName,
): number | null {
  const length = parseLengthField(values, name);
  return length.status === 'valid' ? length.lengthMm : null;
}

/** Inches get a third decimal only when two would change the stored value. */
function formatLengthInput(
  lengthMm: number | null,
  unitSystem: UnitSystem,
): string {
  if (lengthMm === null) {
    return '';
  }
  if (unitSystem === 'metric') {
    return String(lengthMm);
  }
  const inches = lengthMm / MM_PER_INCH;
  const errorMm = Math.abs(Number(inches.toFixed(2)) - inches) * MM_PER_INCH;
  return String(Number(inches.toFixed(errorMm < 0.049 ? 2 : 3)));
}

export const journalFormSchema = journalFormValuesSchema.superRefine(
  (values, context) => {
    const addError = (name: keyof JournalFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });

    if (values.species === null) {
      addError('species', 'Choose an animal, or “Unidentified animal”.');
    }
    if (Date.parse(values.observedAt) > Date.now() + FUTURE_TOLERANCE_MS) {
      addError('observedAt', 'This date is in the future.');
    }
    const textError = findTextError(values.text);
    if (textError) {
      addError('text', textError);
    }
    for (const name of LENGTH_FIELD_NAMES) {
      const length = parseLengthField(values, name);
      if (length.status === 'invalid') {
        addError(name, length.message);
      }
    }
  },
);

export function createEmptyFormValues(
  species: EntrySpecies | null,
  unitSystem: UnitSystem,
): JournalFormValues {
  return {
    species,
    observedAt: createLocalTimestamp(new Date()),
    coordinates: null,
    text: '',
    photoUris: [],
    source: 'manual',
    unitSystem,
    printLength: '',
    printWidth: '',
    stride: '',
    foot: null,
    substrate: null,
    gait: null,
  };
}

export function convertEntryToFormValues(
  entry: JournalEntry,
  unitSystem: UnitSystem,
): JournalFormValues {
  const { lat, lon } = entry;
  return {
    species: getEntrySpecies(entry),
    observedAt: entry.observedAt,
    coordinates: lat !== null && lon !== null ? { lat, lon } : null,
    text: entry.text,
    photoUris: entry.photoUris,
    source: entry.source,
    unitSystem,
    printLength: formatLengthInput(entry.printLengthMm, unitSystem),
    printWidth: formatLengthInput(entry.printWidthMm, unitSystem),
    stride: formatLengthInput(entry.strideMm, unitSystem),
    foot: entry.foot,
    substrate: entry.substrate,
    gait: entry.gait,
  };
}

/** `values` must satisfy `journalFormSchema`. */
export function convertFormValuesToContent(
  values: JournalFormValues,
): EntryContent {
  if (values.species === null) {
    throw new TypeError('values.species must be set, received null');
  }
  return {
    ...values.species,
    observedAt: values.observedAt,
    lat: values.coordinates?.lat ?? null,
    lon: values.coordinates?.lon ?? null,
    text: values.text,
    photoUris: values.photoUris,
    source: values.source,
    printLengthMm: getLengthMm(values, 'printLength'),
    printWidthMm: getLengthMm(values, 'printWidth'),
    strideMm: getLengthMm(values, 'stride'),
    foot: values.foot,
    substrate: values.substrate,
    gait: values.gait,
  };
}

/** Overwrites only the track fields that `observation` carries. */
export function applyObservation(
  values: JournalFormValues,
  observation: Observation,
): JournalFormValues {
  const formatLength = (lengthMm: number | undefined): string | undefined =>
    lengthMm === undefined
      ? undefined
      : formatLengthInput(lengthMm, values.unitSystem);
  return {
    ...values,
    printLength: formatLength(observation.printLengthMm) ?? values.printLength,
    printWidth: formatLength(observation.printWidthMm) ?? values.printWidth,
    gait: observation.gait ?? values.gait,
    substrate: observation.substrate ?? values.substrate,
  };
}

/** Parsing gives both objects the schema's key order. */
export function areFormValuesEqual(
  left: JournalFormValues,
  right: JournalFormValues,
): boolean {
  return (
    JSON.stringify(journalFormValuesSchema.parse(left)) ===
    JSON.stringify(journalFormValuesSchema.parse(right))
  );
}
