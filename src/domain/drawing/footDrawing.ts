/** Derives the measured box and the bounding box of a foot from its parts. */
import type {
  Box,
  FootDrawing,
  FootprintPart,
  FootprintPartKind,
} from '../../types/drawing';
import { calculateBoundingBox } from './box';
import { convertOutlineToPolygon } from './outline';

const UNMEASURED_KINDS: readonly FootprintPartKind[] = [
  'claw',
  'dewclaw',
  'hallux',
];

export function isMeasuredPart(part: FootprintPart): boolean {
  return part.isMeasured ?? !UNMEASURED_KINDS.includes(part.kind);
}

function calculatePartsBox(parts: FootprintPart[]): Box {
  return calculateBoundingBox(
    parts.flatMap(part => convertOutlineToPolygon(part.outline)),
  );
}

export function createFootDrawing(parts: FootprintPart[]): FootDrawing {
  return {
    parts,
    measuredBox: calculatePartsBox(parts.filter(isMeasuredPart)),
    boundingBox: calculatePartsBox(parts),
  };
}
