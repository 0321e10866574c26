/** Vector artwork records: footprint forms, gait patterns, silhouettes and landscapes. */
import { z } from 'zod';
import { footSchema } from './observation';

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

export interface DrawingSize {
  width: number;
  height: number;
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

export const footprintPartSchema = z.object({
  kind: footprintPartKindSchema,
  /** Control points of a closed spline, "x,y x,y! ...", where "!" marks a corner. */
  outline: z.string(),
  /** Overrides the default for `kind`, such as for a wrist pad behind the main pad. */
  isMeasured: z.boolean().optional(),
});
export type FootprintPart = z.infer<typeof footprintPartSchema>;

/** The footprint of one right foot, with the toes pointing up. */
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

/** A trail that runs left to right, defined by the footprints of one stride. */
export const gaitPatternSchema = z.object({
  description: z.string().min(1),
  /** The footprint form that illustrates the gait. */
  formKey: z.string(),
  /** Distance from one footprint to the next footprint of the same foot. */
  strideLength: z.number().positive(),
  hindFootLength: z.number().positive(),
  hasTailDrag: z.boolean(),
  footprints: z
    .array(
      z.object({
        foot: footSchema,
        side: z.enum(['left', 'right']),
        /** Center of the footprint; y is the offset from the center line, negative on the left. */
        x: z.number(),
        y: z.number(),
        /** Outward rotation from the direction of travel. */
        splayDegrees: z.number(),
      }),
    )
    .min(1),
});
export type GaitPattern = z.infer<typeof gaitPatternSchema>;

export const silhouetteSchema = z.object({
  path: z.string(),
  fillRule: z.enum(['nonzero', 'evenodd']),
  boundingBox: boxSchema,
});
export type Silhouette = z.infer<typeof silhouetteSchema>;

export type LandscapeColorRole =
  | 'skyTop'
  | 'skyBottom'
  | 'sun'
  | 'far'
  | 'middle'
  | 'near'
  | 'foreground'
  | 'water'
  | 'highlight'
  | 'cloud'
  | 'shadow';

export interface LandscapeLayer {
  colorRole: LandscapeColorRole;
  path: string;
}
