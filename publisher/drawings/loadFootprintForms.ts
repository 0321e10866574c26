/** Loads the footprint forms in content/drawings/footprints, keyed by file name. */
import { z } from 'zod';
import {
  createFootDrawing,
  isMeasuredPart,
} from '../../src/domain/drawing/footDrawing';
import { OUTLINE_PATTERN } from '../../src/domain/drawing/outline';
import {
  footprintPartSchema,
  type FootprintForm,
} from '../../src/types/drawing';
import type { ContentSource } from '../content/contentSource';
import { listFileKeys, readJsonFile } from './drawingFiles';

export const FORMS_DIRECTORY = 'drawings/footprints';

const partSchema = footprintPartSchema.extend({
  outline: z
    .string()
    .regex(
      OUTLINE_PATTERN,
      'expected 3 or more "x,y" points separated by single spaces',
    ),
});

const footPartsSchema = z
  .array(partSchema)
  .refine(
    parts => parts.some(isMeasuredPart),
    'expected at least one measured part, such as a toe, pad or hoof',
  )
  .transform(createFootDrawing);

const formFileSchema = z.object({
  label: z.string().min(1),
  description: z.string().min(1),
  front: footPartsSchema.optional(),
  hind: footPartsSchema,
});

/** A biped's file omits `front`, which then resolves to its `hind` drawing. */
export function loadFootprintForms(
  source: ContentSource,
): ReadonlyMap<string, FootprintForm> {
  return new Map(
    listFileKeys(source, FORMS_DIRECTORY, '.json').map(key => {
      const form = readJsonFile(
        source,
        `${FORMS_DIRECTORY}/${key}.json`,
        formFileSchema,
      );
      return [key, { key, ...form, front: form.front ?? form.hind }];
    }),
  );
}
