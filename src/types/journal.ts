/** Journal entries and the drafts that the editor keeps until they are saved. */
import { z } from 'zod';
import { coordinatesSchema } from './geography';
import {
  entrySourceSchema,
  footSchema,
  gaitSchema,
  substrateSchema,
} from './observation';
import { settingsSchema } from './settings';
import { iucnStatusSchema } from './species';

export const JOURNAL_FORMAT_VERSION = 1;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 6;
export const UNIDENTIFIED_SPECIES_ID = 'unidentified';

/** `<entryId>_<photoId>.jpg`. The content of a named photo never changes. */
const photoFileNameSchema = z
  .string()
  .regex(/^[0-9a-f-]{36}_[0-9a-f-]{36}\.jpg$/);

/** Copied from the catalog, so that an entry outlives the removal of its species. */
const entrySpeciesSchema = z.object({
  speciesId: z.string().min(1).max(200),
  speciesName: z.string().min(1).max(200),
  scientificName: z.string().max(200).nullable(),
  iucnStatus: iucnStatusSchema.nullable(),
});
export type EntrySpecies = z.infer<typeof entrySpeciesSchema>;

const sharedFields = {
  /** Local time at the observation, with its UTC offset. */
  observedAt: z.iso.datetime({ offset: true }),
  photoUris: z.array(photoFileNameSchema).max(MAX_PHOTO_COUNT),
  source: entrySourceSchema,
  foot: footSchema.nullable(),
  substrate: substrateSchema.nullable(),
  gait: gaitSchema.nullable(),
};

const lengthMmSchema = z.number().positive().nullable();

export const journalEntrySchema = z
  .object({
    id: z.uuid(),
    ...entrySpeciesSchema.shape,
    ...sharedFields,
    createdAt: z.iso.datetime({ precision: 3 }),
    updatedAt: z.iso.datetime({ precision: 3 }),
    lat: coordinatesSchema.shape.lat.nullable(),
    lon: coordinatesSchema.shape.lon.nullable(),
    // MAX_TEXT_LENGTH counts code points, each of up to two UTF-16 code units.
    text: z.string().max(2 * MAX_TEXT_LENGTH),
    printLengthMm: lengthMmSchema,
    printWidthMm: lengthMmSchema,
    /** From one footprint to the next footprint of the same foot. */
    strideMm: lengthMmSchema,
  })
  .refine(
    entry => entry.photoUris.every(fileName => fileName.startsWith(entry.id)),
    { path: ['photoUris'], error: 'photoUris must start with the entry id' },
  );
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** The editor's fields as typed. Lengths are text in the units of `unitSystem`. */
export const journalFormValuesSchema = z.object({
  ...sharedFields,
  species: entrySpeciesSchema.nullable(),
  coordinates: coordinatesSchema.nullable(),
  text: z.string(),
  unitSystem: settingsSchema.shape.unitSystem.unwrap(),
  printLength: z.string(),
  printWidth: z.string(),
  stride: z.string(),
});
export type JournalFormValues = z.infer<typeof journalFormValuesSchema>;

export const journalDraftSchema = z.object({
  entryId: z.uuid(),
  values: journalFormValuesSchema,
});
export type JournalDraft = z.infer<typeof journalDraftSchema>;
