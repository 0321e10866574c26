/** Derives the measured box and the bounding box of a foot from its parts. */
import type {
  Box,
  FootDrawing,
  FootprintPart,
  FootprintPartKind,
} from '../../types/drawing';
import { convertOutlineToPolygon } from './outline';

const UNMEASURED_KINDS: readonly FootprintPartKind[] = [
  'claw',
  'dewclaw',
  'hallux',
];

export function isMeasuredPart(part: FootprintPart): boolean {
  return !UNMEASURED_KINDS.includes(part.kind);
}

function calculateBoundingBox(parts: FootprintPart[]): Box {
  const vertices = parts.flatMap(part => convertOutlineToPolygon(part.outline));
  const xValues = vertices.map(vertex => vertex.x);
  const yValues = vertices.map(vertex => vertex.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

export function createFootDrawing(parts: FootprintPart[]): FootDrawing {
  return {
    parts,
    measuredBox: calculateBoundingBox(parts.filter(isMeasuredPart)),
    boundingBox: calculateBoundingBox(parts),
  };
}
