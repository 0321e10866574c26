/** The diagrams of the guides: panels of vector layers with numbered callouts. */
import { z } from 'zod';
import { footSchema } from './observation';

const figureColorSchema = z.enum([
  'artwork',
  'accent',
  'green',
  'muted',
  'background',
]);
export type FigureColor = z.infer<typeof figureColorSchema>;

/** Relative to the center of the panel, with y increasing downward. */
const pointSchema = z.tuple([z.number(), z.number()]);

const baseLayerSchema = z.object({
  color: figureColorSchema.default('artwork'),
  opacity: z.number().min(0).max(1).default(1),
});

const footprintLayerSchema = baseLayerSchema.extend({
  type: z.literal('footprint'),
  formKey: z.string(),
  foot: footSchema.default('front'),
  side: z.enum(['left', 'right']).default('right'),
  center: pointSchema.default([0, 0]),
  /** The height of the measured box, so claws extend beyond it. */
  length: z.number().positive().default(100),
  rotationDegrees: z.number().default(0),
});
export type FigureFootprintLayer = z.infer<typeof footprintLayerSchema>;

const silhouetteLayerSchema = baseLayerSchema.extend({
  type: z.literal('silhouette'),
  silhouetteKey: z.string(),
  center: pointSchema.default([0, 0]),
  /** The side of the square that the silhouette is fitted into. */
  size: z.number().positive().default(100),
});
export type FigureSilhouetteLayer = z.infer<typeof silhouetteLayerSchema>;

const pathLayerSchema = baseLayerSchema.extend({
  type: z.literal('path'),
  path: z.string().min(1),
  /** A path without a stroke width is filled. */
  strokeWidth: z.number().positive().optional(),
  isDashed: z.boolean().optional(),
});

export const figureLayerSchema = z.discriminatedUnion('type', [
  footprintLayerSchema,
  silhouetteLayerSchema,
  pathLayerSchema,
]);
export type FigureLayer = z.infer<typeof figureLayerSchema>;

const calloutSchema = z.object({
  text: z.string().min(1),
  marker: pointSchema,
  /** The end of the leader line. A callout without a target has no line. */
  target: pointSchema.optional(),
});
export type FigureCallout = z.infer<typeof calloutSchema>;

const canvasSizeSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
});

export const guideFigureSchema = z.object({
  /** The accessible name of the whole figure. */
  description: z.string().min(1),
  columnCount: z.int().min(1).max(3),
  canvasSize: canvasSizeSchema,
  panels: z
    .array(
      z.object({
        title: z.string().optional(),
        layers: z.array(figureLayerSchema).min(1),
        callouts: z.array(calloutSchema).default([]),
      }),
    )
    .min(1),
});
export type GuideFigure = z.infer<typeof guideFigureSchema>;

export const guideThumbnailSchema = z.object({
  canvasSize: canvasSizeSchema,
  layers: z.array(figureLayerSchema),
});
export type GuideThumbnail = z.infer<typeof guideThumbnailSchema>;
