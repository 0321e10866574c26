/** Credited photos of species and parks, whose full images are in media storage. */
import { z } from 'zod';
import { mediaKeySchema } from './media';

export const PHOTO_KINDS = ['animal', 'print', 'park'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const catalogPhotoSchema = z.object({
  kind: z.enum(PHOTO_KINDS),
  imageKey: mediaKeySchema,
  /** Width divided by height. */
  aspectRatio: z.number().positive(),
  author: z.string(),
  license: z.string(),
  sourcePageUrl: z
    .string()
    .regex(/^https?:\/\//i)
    .nullable(),
});
export type CatalogPhoto = z.infer<typeof catalogPhotoSchema>;

export const footprintPhotoSchema = catalogPhotoSchema.extend({
  speciesId: z.string(),
});
export type FootprintPhoto = z.infer<typeof footprintPhotoSchema>;

/** The record that a photo belongs to, such as `species/vulpes-vulpes`. */
export type PhotoSubjectKey = `${'species' | 'park'}/${string}`;
