import fc from 'fast-check';
import { buildGraticule } from '../graticule';
import {
  calculateVisibleBounds,
  fitViewport,
  frameRangeBounds,
  projectCoordinates,
} from '../mapViewport';
import { findNearestMarker } from '../markers';

const SIZE = { width: 400, height: 300 };
const PACIFIC_VIEWPORT = {
  ...SIZE,
  center: { lon: 180, lat: 0 },
  pointsPerLon: 10,
  pointsPerLat: 10,
};

describe('fitViewport', () => {
  it('shows the whole of any bounds', () => {
    const boundsArbitrary = fc
      .tuple(
        fc.integer({ min: -180, max: 179 }),
        fc.integer({ min: -90, max: 89 }),
        fc.integer({ min: 1, max: 360 }),
        fc.integer({ min: 1, max: 180 }),
      )
      .map(([west, south, lonSpan, latSpan]) => ({
        west,
        south,
        east: west + lonSpan,
        north: Math.min(south + latSpan, 90),
      }));
    fc.assert(
      fc.property(boundsArbitrary, bounds => {
        const { west, south, east, north } = calculateVisibleBounds(
          fitViewport(bounds, SIZE, 16),
        );
        expect(
          Math.min(
            bounds.west - west,
            bounds.south - south,
            east - bounds.east,
            north - bounds.north,
          ),
        ).toBeGreaterThan(-1e-9);
      }),
      { seed: 1 },
    );
  });

  it('rejects bounds without an area', () => {
    expect(() =>
      fitViewport({ west: 5, south: 5, east: 5, north: 6 }, SIZE, 0),
    ).toThrow('bounds must have a positive area');
  });
});

describe('frameRangeBounds', () => {
  it('leaves a wide range unchanged', () => {
    const bounds = { west: -10, south: 30, east: 60, north: 70 };
    expect(frameRangeBounds(bounds)).toEqual(bounds);
  });

  it('widens a small range next to the antimeridian across it', () => {
    expect(
      frameRangeBounds({ west: -178, south: -45, east: -176, north: -43 }),
    ).toEqual({ west: 176, south: -51, east: 190, north: -37 });
  });
});

describe('a viewport across the antimeridian', () => {
  it('projects a western longitude to the right of the center', () => {
    expect(projectCoordinates({ lon: -175, lat: 0 }, PACIFIC_VIEWPORT)).toEqual(
      { x: 250, y: 150 },
    );
  });

  it('labels the meridians of both hemispheres', () => {
    expect(
      buildGraticule(PACIFIC_VIEWPORT).meridians.map(({ label }) => label),
    ).toEqual(['170°E', '180°', '170°W']);
  });
});

describe('findNearestMarker', () => {
  const markers = [
    { id: 'west', coordinates: { lon: 179.5, lat: 0 } },
    { id: 'east', coordinates: { lon: -179.5, lat: 0 } },
  ];

  it('returns the nearer of two markers within maxDistance', () => {
    expect(
      findNearestMarker(markers, { x: 203, y: 150 }, PACIFIC_VIEWPORT, 22).id,
    ).toBe('east');
  });

  it('returns undefined beyond maxDistance', () => {
    expect(
      findNearestMarker(markers, { x: 240, y: 150 }, PACIFIC_VIEWPORT, 22),
    ).toBeUndefined();
  });
});
