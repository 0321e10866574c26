/** Loads the catalog's footprint forms as shapes that the renderer can stamp. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFootDrawing } from '../../../src/domain/drawing/footDrawing';
import { convertOutlineToPolygon } from '../../../src/domain/drawing/outline';
import type { FootprintPart } from '../../../src/types/drawing';
import {
  calculateBoxCenter,
  createPartShape,
  type PartShape,
} from './partShape';

const FORM_DIRECTORY = 'drawings/footprints';

/** Right feet, toes up, centered on the origin and scaled to a long side of 1. */
export interface FootShapes {
  front: PartShape[];
  hind: PartShape[];
}

function createPartShapes(parts: FootprintPart[]): PartShape[] {
  const { measuredBox } = createFootDrawing(parts);
  const center = calculateBoxCenter(measuredBox);
  const longSide = Math.max(measuredBox.width, measuredBox.height);
  return parts.map(({ kind, outline }) =>
    createPartShape(
      kind,
      convertOutlineToPolygon(outline).map(({ x, y }) => ({
        x: (x - center.x) / longSide,
        y: (y - center.y) / longSide,
      })),
    ),
  );
}

export function listFormKeys(contentDirectory: string): string[] {
  return readdirSync(path.join(contentDirectory, FORM_DIRECTORY))
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.basename(fileName, '.json'))
    .sort();
}

/** The catalog build validates the file. A biped's file has no `front`. */
export function readFormFile(
  contentDirectory: string,
  formKey: string,
): { front?: FootprintPart[]; hind: FootprintPart[] } {
  return JSON.parse(
    readFileSync(
      path.join(contentDirectory, FORM_DIRECTORY, `${formKey}.json`),
      'utf8',
    ),
  );
}

export function loadFootShapes(
  contentDirectory: string,
  formKey: string,
): FootShapes {
  const { front, hind } = readFormFile(contentDirectory, formKey);
  return {
    front: createPartShapes(front ?? hind),
    hind: createPartShapes(hind),
  };
}
