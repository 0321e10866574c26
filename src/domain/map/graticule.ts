/** The labeled meridians and parallels of a viewport. */
import { range } from 'd3-array';
import {
  calculateVisibleBounds,
  projectLatitude,
  projectLongitude,
  wrapLongitude,
  type MapViewport,
} from './mapViewport';

export interface GraticuleLine {
  /** The x of a meridian or the y of a parallel, in points. */
  offset: number;
  label: string;
}

export interface Graticule {
  path: string;
  meridians: GraticuleLine[];
  parallels: GraticuleLine[];
  /** The y of the viewport's edges, or of a pole that is in view. */
  top: number;
  bottom: number;
}

const STEPS_DEGREES = [1, 2, 5, 10, 15, 30, 45, 60];
const MAX_STEP_DEGREES = 90;
const MIN_LINE_SPACING = 56;
/** A line closer than this to an edge has no space for its label. */
const EDGE_MARGIN = 30;

function listLineDegrees(
  start: number,
  end: number,
  pointsPerDegree: number,
): number[] {
  const step =
    STEPS_DEGREES.find(
      degrees => degrees * pointsPerDegree >= MIN_LINE_SPACING,
    ) ?? MAX_STEP_DEGREES;
  const marginDegrees = EDGE_MARGIN / pointsPerDegree;
  return range(
    Math.ceil((start + marginDegrees) / step) * step,
    end - marginDegrees,
    step,
  );
}

function formatDegrees(
  degrees: number,
  positiveSuffix: string,
  negativeSuffix: string,
): string {
  const suffix = degrees > 0 ? positiveSuffix : negativeSuffix;
  return `${Math.abs(degrees)}°${degrees % 180 === 0 ? '' : suffix}`;
}

export function buildGraticule(viewport: MapViewport): Graticule {
  const { west, south, east, north } = calculateVisibleBounds(viewport);
  const meridians = listLineDegrees(west, east, viewport.pointsPerLon).map(
    lon => ({
      offset: projectLongitude(lon, viewport),
      label: formatDegrees(wrapLongitude(lon), 'E', 'W'),
    }),
  );
  const parallels = listLineDegrees(south, north, viewport.pointsPerLat)
    .filter(lat => Math.abs(lat) < 90)
    .map(lat => ({
      offset: projectLatitude(lat, viewport),
      label: formatDegrees(lat, 'N', 'S'),
    }));
  const top = projectLatitude(Math.min(north, 90), viewport);
  const bottom = projectLatitude(Math.max(south, -90), viewport);
  const path = [
    ...meridians.map(
      ({ offset }) =>
        `M${offset.toFixed(1)} ${top.toFixed(1)}V${bottom.toFixed(1)}`,
    ),
    ...parallels.map(
      ({ offset }) => `M0 ${offset.toFixed(1)}H${viewport.width}`,
    ),
  ].join('');
  return { path, meridians, parallels, top, bottom };
}
