/** Tests the grid, the run encoding and the traced outlines. */
import fc from 'fast-check';
import type { MultiPolygon, Position } from 'geojson';
import { createBoxRuns } from '../../../../test/factories/cellRuns';
import {
  calculateBounds,
  findCell,
  getColumnLongitude,
  getRowLatitude,
} from '../cellGrid';
import { encodedRunsSchema, encodeRuns } from '../runEncoding';
import { traceOutline } from '../traceOutline';

const ACROSS_ANTIMERIDIAN = { west: 170, east: 190, south: -20, north: -15 };

const runsArbitrary = fc.array(
  fc.record({
    row: fc.integer({ min: 100, max: 130 }),
    column: fc.integer({ min: 300, max: 340 }),
    length: fc.integer({ min: 1, max: 8 }),
  }),
  { minLength: 1, maxLength: 30 },
);

function countCrossings(ring: Position[], [lon, lat]: Position) {
  return ring.slice(1).filter(([endLon, endLat], index) => {
    const [startLon, startLat] = ring[index];
    const crossingLon =
      startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
    return startLat > lat !== endLat > lat && lon < crossingLon;
  }).length;
}

function isInsideOutline(outline: MultiPolygon, position: Position) {
  return (
    outline.coordinates
      .flat()
      .filter(ring => countCrossings(ring, position) % 2 === 1).length %
      2 ===
    1
  );
}

describe('field case: a range from 170° E to 170° W', () => {
  it('is framed as 20° of longitude', () => {
    expect(calculateBounds(createBoxRuns(ACROSS_ANTIMERIDIAN))).toEqual(
      ACROSS_ANTIMERIDIAN,
    );
  });

  it('is split into two polygons that meet at the antimeridian', () => {
    const spans = traceOutline(
      createBoxRuns(ACROSS_ANTIMERIDIAN),
    ).coordinates.map(([ring]) => {
      const longitudes = ring.map(([lon]) => lon);
      return [Math.min(...longitudes), Math.max(...longitudes)];
    });
    expect(spans).toEqual([
      [-180, expect.closeTo(-170, 0)],
      [expect.closeTo(170, 0), 180],
    ]);
  });
});

describe('calculateBounds', () => {
  it('frames a nearly worldwide range without crossing the antimeridian', () => {
    const runs = createBoxRuns({ west: -10, east: 310, south: 30, north: 60 });
    expect(calculateBounds(runs)).toMatchObject({ west: -180, east: 180 });
  });
});

describe('findCell', () => {
  it('maps the South Pole at 180° to the last row and first column', () => {
    expect(findCell({ lat: -90, lon: 180 })).toEqual({ row: 359, column: 0 });
  });

  it('rejects a latitude that is not a number', () => {
    expect(() => findCell({ lat: NaN, lon: 0 })).toThrow(
      'received lat NaN, lon 0',
    );
  });
});

describe('traceOutline', () => {
  it('rounds the corners of a block of cells', () => {
    const outline = traceOutline(
      createBoxRuns({ west: 0, east: 5, south: 0, north: 5 }),
    );
    expect(isInsideOutline(outline, [0.05, 0.05])).toBe(false);
  });

  it('keeps a one-cell island', () => {
    const outline = traceOutline([{ row: 100, column: 300, length: 1 }]);
    expect(
      isInsideOutline(outline, [
        getColumnLongitude(300.5),
        getRowLatitude(100.5),
      ]),
    ).toBe(true);
  });

  it('keeps the middle of a strip that is one cell wide', () => {
    const outline = traceOutline([{ row: 100, column: 300, length: 9 }]);
    expect(
      isInsideOutline(outline, [
        getColumnLongitude(304.5),
        getRowLatitude(100.5),
      ]),
    ).toBe(true);
  });

  it('keeps a large hole', () => {
    const frame = [
      { west: 0, east: 20, south: 0, north: 5 },
      { west: 0, east: 20, south: 15, north: 20 },
      { west: 0, east: 5, south: 0, north: 20 },
      { west: 15, east: 20, south: 0, north: 20 },
    ];
    expect(
      isInsideOutline(traceOutline(frame.flatMap(createBoxRuns)), [10, 10]),
    ).toBe(false);
  });

  it('closes every ring', () => {
    fc.assert(
      fc.property(runsArbitrary, runs => {
        for (const ring of traceOutline(runs).coordinates.flat()) {
          expect(ring[ring.length - 1]).toEqual(ring[0]);
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('run encoding', () => {
  it('decodes to the runs that were encoded', () => {
    fc.assert(
      fc.property(runsArbitrary, runs => {
        expect(encodedRunsSchema.parse(encodeRuns(runs))).toEqual(runs);
      }),
      { seed: 1 },
    );
  });

  it('rejects a run that extends past the grid', () => {
    const text = encodeRuns([{ row: 10, column: 719, length: 2 }]);
    expect(() => encodedRunsSchema.parse(text)).toThrow(
      'inside the world grid',
    );
  });
});
