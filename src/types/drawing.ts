/** Vector artwork records: footprint forms, gait patterns, silhouettes and landscapes. */
import { z } from 'zod';

export const LANDSCAPES = [
  'savanna',
  'rainforest',
  'forest',
  'mountain',
  'desert',
  'wetland',
  'coast',
  'grassland',
  'tundra',
  'polar',
] as const;
export const landscapeSchema = z.enum(LANDSCAPES);
export type Landscape = z.infer<typeof landscapeSchema>;

/** Drawing coordinates: x increases to the right and y increases downward. */
export interface DrawingPoint {
  x: number;
  y: number;
}

const boxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});
export type Box = z.infer<typeof boxSchema>;

export const footprintPartKindSchema = z.enum([
  'fur',
  'web',
  'sole',
  'heel',
  'pad',
  'toe',
  'hoof',
  'claw',
  'dewclaw',
  'hallux',
  'crease',
]);
export type FootprintPartKind = z.infer<typeof footprintPartKindSchema>;

const footprintPartSchema = z.object({
  kind: footprintPartKindSchema,
  /** Control points of a closed spline, "x,y x,y! ...", where "!" marks a corner. */
  outline: z.string(),
});
export type FootprintPart = z.infer<typeof footprintPartSchema>;

/** The print of one right foot, with the toes pointing up. */
const footDrawingSchema = z.object({
  parts: z.array(footprintPartSchema),
  /** What length and width refer to: excludes claws, dewclaws and a raised hallux. */
  measuredBox: boxSchema,
  /** Encloses every part. */
  boundingBox: boxSchema,
});
export type FootDrawing = z.infer<typeof footDrawingSchema>;

export const footprintFormSchema = z.object({
  key: z.string(),
  label: z.string(),
  description: z.string(),
  front: footDrawingSchema,
  hind: footDrawingSchema,
});
export type FootprintForm = z.infer<typeof footprintFormSchema>;
