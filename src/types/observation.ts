/** Field data that each identification step passes to the next, ending in the journal. */
import { z } from 'zod';
import type { LocalImage } from './device';

export const FEET = ['front', 'hind'] as const;
export const footSchema = z.enum(FEET);
export type Foot = z.infer<typeof footSchema>;

export const GAITS = [
  'walk',
  'trot',
  'lope',
  'bound',
  'hop',
  'sprawl',
] as const;
export const gaitSchema = z.enum(GAITS);
export type Gait = z.infer<typeof gaitSchema>;

export const SUBSTRATES = ['firm', 'mud', 'sand', 'snow'] as const;
export const substrateSchema = z.enum(SUBSTRATES);
export type Substrate = z.infer<typeof substrateSchema>;

export const entrySourceSchema = z.enum(['manual', 'scan', 'ruler']);
export type EntrySource = z.infer<typeof entrySourceSchema>;

/** An upright JPEG without metadata. */
export interface ObservationPhoto extends LocalImage {
  origin: 'camera' | 'gallery' | 'journal';
  /** ISO 8601 with UTC offset; null when the original has no EXIF date. */
  capturedAt: string | null;
}

export interface Observation {
  source: EntrySource;
  /** Set when the result updates an existing journal entry. */
  journalEntryId?: string;
  photo?: ObservationPhoto;
  printLengthMm?: number;
  printWidthMm?: number;
  /** Set when the ruler measured the size. */
  printUncertaintyMm?: number;
  gait?: Gait;
  substrate?: Substrate;
}

export interface PhotoObservation extends Observation {
  photo: ObservationPhoto;
}
