/** Geometry of the pictures that show where to set the marks. */
import type { Box, DrawingPoint, FootDrawing } from '../../types/drawing';
import type { ReferenceKind } from '../../types/ruler';
import { calculateFitScale } from '../drawing/box';
import type { DimensionName } from '../tracks/sizeInputs';

interface HintDrawing {
  description: string;
  /** The marks, in the order of the hints. */
  points: DrawingPoint[];
  /** The SVG path of a reference object. */
  outlinePath?: string;
}

export const HINT_VIEW_BOX: Box = { x: -32, y: -36, width: 64, height: 72 };
/** Holds the measured part of the footprint, and leaves a margin above for the claws. */
export const HINT_FOOTPRINT_BOX: Box = {
  x: -25,
  y: -22,
  width: 50,
  height: 50,
};

function createHorizontalPair(
  halfWidth: number,
  y: number = 0,
): DrawingPoint[] {
  return [
    { x: -halfWidth, y },
    { x: halfWidth, y },
  ];
}

const CARD_PATH =
  'M-17-15h34a7 7 0 0 1 7 7v16a7 7 0 0 1-7 7h-34a7 7 0 0 1-7-7v-16a7 7 0 0 1 7-7zM-17-9h9v6h-9zM-17 8h22';

export const REFERENCE_HINT_DRAWINGS: Record<ReferenceKind, HintDrawing> = {
  coin: {
    description: 'A coin, marked on two opposite edges',
    points: createHorizontalPair(22),
    outlinePath:
      'M-22 0a22 22 0 1 0 44 0a22 22 0 1 0-44 0M-16 0a16 16 0 1 0 32 0a16 16 0 1 0-32 0',
  },
  cardEdge: {
    description: 'A card, marked at both ends',
    points: createHorizontalPair(24),
    outlinePath: CARD_PATH,
  },
  cardCorners: {
    description: 'A card, marked just outside its four rounded corners',
    points: [
      ...createHorizontalPair(24, -15),
      ...createHorizontalPair(24, 15).reverse(),
    ],
    outlinePath: CARD_PATH,
  },
  custom: {
    description: 'A ruler, marked at two of its lines',
    points: createHorizontalPair(20, -10),
    outlinePath:
      'M-27-10h54v20h-54zM-20-10v12M-10-10v7M0-10v12M10-10v7M20-10v12',
  },
};

export function createFootprintHintDrawing(
  { measuredBox }: FootDrawing,
  dimensionName: DimensionName,
): HintDrawing {
  const scale = calculateFitScale(measuredBox, HINT_FOOTPRINT_BOX);
  const centerY = HINT_FOOTPRINT_BOX.y + HINT_FOOTPRINT_BOX.height / 2;
  if (dimensionName === 'width') {
    return {
      description: 'A paw print, marked across its widest part',
      points: createHorizontalPair((measuredBox.width * scale) / 2, centerY),
    };
  }
  const halfLength = (measuredBox.height * scale) / 2;
  return {
    description:
      'A paw print, marked from the longest toe to the back of the pad, without the claws',
    points: [
      { x: 0, y: centerY - halfLength },
      { x: 0, y: centerY + halfLength },
    ],
  };
}
