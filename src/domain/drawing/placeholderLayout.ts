/** Arranges the silhouette and the footprint of a species' placeholder image. */
import type {
  Box,
  DrawingSize,
  FootDrawing,
  FootprintForm,
} from '../../types/drawing';

export interface PlaceholderLayout {
  /** A wide image has room for a backdrop and for the footprint beside the silhouette. */
  isWide: boolean;
  silhouetteBox: Box;
  footprintBox: Box;
}

const MIN_WIDE_ASPECT_RATIO = 1.3;

/** Boxes as fractions of the image's width and height. */
const WIDE_TEMPLATE = {
  silhouetteOnly: { x: 0.2, y: 0.15, width: 0.6, height: 0.7 },
  silhouette: { x: 0.09, y: 0.15, width: 0.56, height: 0.7 },
  footprint: { x: 0.72, y: 0.29, width: 0.2, height: 0.42 },
};
const SQUARE_TEMPLATE = {
  silhouetteOnly: { x: 0.1, y: 0.12, width: 0.8, height: 0.76 },
  silhouette: { x: 0.07, y: 0.08, width: 0.76, height: 0.6 },
  footprint: { x: 0.66, y: 0.66, width: 0.28, height: 0.28 },
};

function scaleBox(box: Box, { width, height }: DrawingSize): Box {
  return {
    x: box.x * width,
    y: box.y * height,
    width: box.width * width,
    height: box.height * height,
  };
}

export function calculatePlaceholderLayout(
  size: DrawingSize,
  hasFootprint: boolean,
): PlaceholderLayout {
  const isWide = size.width / size.height >= MIN_WIDE_ASPECT_RATIO;
  const template = isWide ? WIDE_TEMPLATE : SQUARE_TEMPLATE;
  return {
    isWide,
    silhouetteBox: scaleBox(
      hasFootprint ? template.silhouette : template.silhouetteOnly,
      size,
    ),
    footprintBox: scaleBox(template.footprint, size),
  };
}

function calculateMeasuredArea({ measuredBox }: FootDrawing): number {
  return measuredBox.width * measuredBox.height;
}

/** Compares measured areas, and returns `front` when they are equal. */
export function getLargerFoot({ front, hind }: FootprintForm): FootDrawing {
  return calculateMeasuredArea(hind) > calculateMeasuredArea(front)
    ? hind
    : front;
}
