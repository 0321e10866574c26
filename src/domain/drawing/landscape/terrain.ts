/** SVG paths for bands of terrain that span the landscape and extend to its bottom edge. */
import type { Box, DrawingPoint } from '../../../types/drawing';
import { convertPointsToSvgPath, type ControlPoint } from '../outline';
import type { RandomSampler } from './seededRandom';

export const LANDSCAPE_VIEW_BOX: Box = { x: 0, y: 0, width: 400, height: 220 };

export interface TerrainOptions {
  baseY: number;
  /** Maximum height above `baseY`. */
  height: number;
  /** Mean horizontal distance between features. */
  spacing: number;
}

const OVERSCAN = 10;

function sampleXPositions(
  sampleRange: RandomSampler,
  spacing: number,
): number[] {
  let x = -OVERSCAN - sampleRange(0, spacing * 2);
  const positions = [x];
  while (x < LANDSCAPE_VIEW_BOX.width + OVERSCAN) {
    x += spacing * sampleRange(0.7, 1.3);
    positions.push(x);
  }
  return positions;
}

function createCorner(x: number, y: number): ControlPoint {
  return { x, y, isCorner: true };
}

function buildBandPath(skyline: DrawingPoint[]): string {
  const first = skyline[0];
  const last = skyline[skyline.length - 1];
  return convertPointsToSvgPath([
    createCorner(first.x, first.y),
    ...skyline.slice(1, -1),
    createCorner(last.x, last.y),
    createCorner(last.x, LANDSCAPE_VIEW_BOX.height),
    createCorner(first.x, LANDSCAPE_VIEW_BOX.height),
  ]);
}

function buildHillsPath(
  sampleRange: RandomSampler,
  { baseY, height, spacing }: TerrainOptions,
): string {
  return buildBandPath(
    sampleXPositions(sampleRange, spacing).map((x, index) => ({
      x,
      y:
        baseY -
        height * (index % 2 === 0 ? sampleRange(0, 0.3) : sampleRange(0.55, 1)),
    })),
  );
}

/** A row of pointed conifer tops along a rolling slope. */
function buildTreeLinePath(
  sampleRange: RandomSampler,
  { baseY, height, spacing }: TerrainOptions,
): string {
  const phase = sampleRange(0, 2 * Math.PI);
  return buildBandPath(
    sampleXPositions(sampleRange, spacing).flatMap(x => {
      const slopeY = baseY + Math.sin(x / 70 + phase) * 9;
      return [
        createCorner(x - spacing / 2, slopeY),
        createCorner(x, slopeY - height * sampleRange(0.55, 1)),
      ];
    }),
  );
}

/** A row of rounded broadleaf crowns along a rolling slope. */
function buildCanopyPath(
  sampleRange: RandomSampler,
  { baseY, height, spacing }: TerrainOptions,
): string {
  const phase = sampleRange(0, 2 * Math.PI);
  const [start, ...crownEnds] = sampleXPositions(sampleRange, spacing).map(
    x => {
      const y =
        baseY -
        height * (0.4 + Math.sin(x / 55 + phase) * 0.4 + sampleRange(0, 0.2));
      return `${Math.round(x)},${Math.round(y)}`;
    },
  );
  const radius = Math.round(spacing * 0.7);
  const crowns = crownEnds.map(end => `A${radius},${radius} 0 0 1 ${end}`);
  return `M${start}${crowns.join('')}V${
    LANDSCAPE_VIEW_BOX.height
  }H${-OVERSCAN}Z`;
}

export const TERRAIN_BUILDERS = {
  hills: buildHillsPath,
  treeLine: buildTreeLinePath,
  canopy: buildCanopyPath,
};
