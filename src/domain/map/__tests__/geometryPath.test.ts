import { buildGeometryPath } from '../geometryPath';

/** Draws one ring in a 100-point square viewport that shows 10 degrees. */
function buildRingPath(ring, centerLon = 0) {
  return buildGeometryPath(
    { type: 'MultiPolygon', coordinates: [[ring]] },
    {
      width: 100,
      height: 100,
      center: { lon: centerLon, lat: 0 },
      pointsPerLon: 10,
      pointsPerLat: 10,
    },
  );
}

it('draws north at the top', () => {
  expect(
    buildRingPath([
      [0, 0],
      [1, 0],
      [0, 2],
    ]),
  ).toBe('M50 50L60 50L50 30Z');
});

it('draws a ring east of the antimeridian on the next copy of the world', () => {
  expect(
    buildRingPath(
      [
        [-180, 0],
        [-179, 0],
        [-180, 2],
      ],
      180,
    ),
  ).toBe('M50 50L60 50L50 30Z');
});

it('omits a ring outside the viewport', () => {
  expect(
    buildRingPath([
      [20, 0],
      [21, 0],
      [20, 2],
    ]),
  ).toBe('');
});

it('keeps a tiny island as a dot', () => {
  expect(
    buildRingPath([
      [0, 0],
      [0.01, 0],
      [0, 0.01],
    ]),
  ).toBe('M50 50h0Z');
});

it('omits the inner vertices of a run beyond one edge', () => {
  expect(
    buildRingPath([
      [0, 0],
      [10, 0],
      [30, 1],
      [20, 2],
      [10, 3],
    ]),
  ).toBe('M50 50L150 50L150 20Z');
});

it('keeps the corners of a ring that surrounds the viewport', () => {
  expect(
    buildRingPath([
      [-20, -20],
      [20, -20],
      [20, 20],
      [-20, 20],
    ]),
  ).toBe('M-150 250L250 250L250 -150L-150 -150Z');
});
