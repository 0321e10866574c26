/** The emblem, a big cat's print inside a ring of ruler ticks, on Android's 108-unit icon canvas. */
import type { Box } from '../../types/drawing';
import { convertOutlineToSvgPath, convertPointsToSvgPath } from './outline';

export const EMBLEM_CANVAS_SIZE = 108;

/** The part of the canvas that launchers display. The emblem's disc fills it. */
export const EMBLEM_VIEW_BOX: Box = { x: 18, y: 18, width: 72, height: 72 };
export const EMBLEM_DISC_PATH = 'M18,54a36,36 0 1 1 72,0a36,36 0 1 1 -72,0Z';

const FOOTPRINT_OUTLINES = [
  '53.9,52.9 57.7,52.1 61.2,54.1 63.4,60.1 66.7,66.3 66.3,71.5 62.1,73 58.5,70.6! 56.2,72.3 53.2,72.7 50.3,71.8 48.1,69.7! 44.3,71.6 40.3,69.3 40.2,64.1 43.9,58.6 46.6,52.9 50.1,51.6',
  '35.2,42.5 32.8,46.3 33.2,52 36.7,55.6 40.3,55.1 43.1,52.5 42.6,47.6 38.7,43.5',
  '47.1,33.4 43.8,36.5 42.7,42.4 44.5,46.8 48.7,48.2 52.3,46.1 53.3,41 50.6,35.8',
  '61.7,36.1 64.7,38.8 65.5,45 63.4,49.6 59.3,50.5 56,48.3 55.4,43.5 58.1,37.8',
  '73.7,46.8 75.4,50 74.2,55.1 71.3,58.3 67.7,58.1 65.7,55.5 66.6,51.1 70.5,47.2',
];

const CENTER = EMBLEM_CANVAS_SIZE / 2;
const TICK_COUNT = 40;
const MAJOR_TICK_INTERVAL = 5;
const TICK_OUTER_RADIUS = 32.5;

function buildTickPath(tickIndex: number): string {
  const isMajor = tickIndex % MAJOR_TICK_INTERVAL === 0;
  const innerRadius = TICK_OUTER_RADIUS - (isMajor ? 4.6 : 2.4);
  const halfWidth = isMajor ? 0.65 : 0.4;
  const angle = (2 * Math.PI * tickIndex) / TICK_COUNT;
  const corners = [
    [innerRadius, -halfWidth],
    [TICK_OUTER_RADIUS, -halfWidth],
    [TICK_OUTER_RADIUS, halfWidth],
    [innerRadius, halfWidth],
  ];
  return convertPointsToSvgPath(
    corners.map(([radius, offset]) => ({
      x: CENTER + radius * Math.cos(angle) - offset * Math.sin(angle),
      y: CENTER + radius * Math.sin(angle) + offset * Math.cos(angle),
      isCorner: true,
    })),
  );
}

export function buildEmblemPath(): string {
  const tickPaths = Array.from({ length: TICK_COUNT }, (_tick, index) =>
    buildTickPath(index),
  );
  return [
    ...FOOTPRINT_OUTLINES.map(convertOutlineToSvgPath),
    ...tickPaths,
  ].join('');
}
