/** Merges the parts of a foot into at most three SVG paths, one per impression depth. */
import type { FootDrawing, FootprintPartKind } from '../../types/drawing';
import { convertOutlineToSvgPath } from './outline';

export interface FootprintLayer {
  opacity: number;
  path: string;
}

const OPACITY_BY_DEPTH = { faint: 0.24, medium: 0.55, deep: 1 };

const DEPTH_BY_KIND: Record<FootprintPartKind, keyof typeof OPACITY_BY_DEPTH> =
  {
    fur: 'faint',
    web: 'faint',
    sole: 'medium',
    heel: 'medium',
    pad: 'deep',
    toe: 'deep',
    hoof: 'deep',
    claw: 'deep',
    dewclaw: 'deep',
    hallux: 'deep',
    crease: 'deep',
  };

/** List rows share a few drawings, so each drawing's splines are computed once. */
const layersByDrawing = new WeakMap<FootDrawing, FootprintLayer[]>();

function buildFootprintLayers({ parts }: FootDrawing): FootprintLayer[] {
  return Object.entries(OPACITY_BY_DEPTH)
    .map(([depth, opacity]) => ({
      opacity,
      path: parts
        .filter(part => DEPTH_BY_KIND[part.kind] === depth)
        .map(part => convertOutlineToSvgPath(part.outline))
        .join(''),
    }))
    .filter(layer => layer.path !== '');
}

/** Returns the layers in paint order, faintest first. */
export function getFootprintLayers(
  drawing: FootDrawing,
): readonly FootprintLayer[] {
  const layers = layersByDrawing.get(drawing) ?? buildFootprintLayers(drawing);
  layersByDrawing.set(drawing, layers);
  return layers;
}
