/** The files of a trained footprint model, and the labels and calibration stored beside its networks. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const COMMITTED_MODEL_DIRECTORY = path.join(__dirname, 'model');
export const METADATA_FILE_NAME = 'metadata.json';
export const LOCATOR_FILE_NAME = 'locator.onnx';

export const NEGATIVE_CLASSES = ['no-print', 'boot', 'tire'];

export const footprintLabelSchema = z.object({
  scientificName: z.string().min(1),
  name: z.string().min(1),
  /** The genus or family that is returned when the evidence does not single out this label. */
  parent: z.string().nullable(),
  /** Footprint form keys, most often photographed first. Empty for a label that only groups others. */
  forms: z.array(z.string()),
  /** How the front feet land when the animal is usually photographed as a group of four footprints. */
  groupPattern: z.enum(['none', 'paired', 'staggered']),
  reason: z.string().min(1),
  /** Training photos with this label. 0 for a label that was learned only from renders. */
  photoCount: z.number().int().nonnegative(),
});
export type FootprintLabel = z.infer<typeof footprintLabelSchema>;

const modelMetadataSchema = z.object({
  classifierFileNames: z.array(z.string()).min(1),
  temperature: z.number().positive(),
  labels: z.array(footprintLabelSchema),
});
export type ModelMetadata = z.infer<typeof modelMetadataSchema>;

/** The classifier's outputs, in order. */
export function listClassNames(
  labels: readonly Pick<FootprintLabel, 'forms'>[],
): string[] {
  return [...labels.flatMap(label => label.forms), ...NEGATIVE_CLASSES];
}

/** A `photoLabel` that is not in `labels` marks a photo of no footprint. */
export function listCorrectClasses(
  labels: readonly FootprintLabel[],
  photoLabel: string,
): string[] {
  return (
    labels.find(label => label.scientificName === photoLabel)?.forms ??
    NEGATIVE_CLASSES
  );
}

/** Returns `scientificName` followed by its groups, from the narrowest to the widest. */
export function listLineage(
  labels: readonly FootprintLabel[],
  scientificName: string,
): string[] {
  const parent = labels.find(
    label => label.scientificName === scientificName,
  )?.parent;
  return [scientificName, ...(parent ? listLineage(labels, parent) : [])];
}

export function readModelMetadata(modelDirectory: string): ModelMetadata {
  return modelMetadataSchema.parse(
    JSON.parse(
      readFileSync(path.join(modelDirectory, METADATA_FILE_NAME), 'utf8'),
    ),
  );
}
