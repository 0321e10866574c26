/** Tests the nearby search and its map bounds. */
import fc from 'fast-check';
import { createTestPark } from '../../../../test/factories/park';
import { calculateDistanceKm } from '../../geography/distance';
import { isInBounds } from '../../ranges/cellGrid';
import { calculateNearbyBounds } from '../nearbyBounds';
import { findNearbyParks, findNearestPark } from '../nearbyParks';
import { formatParkDistance } from '../parkLabels';

const ORIGIN = { lat: 0, lon: 0 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map(value => value / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map(value => value / 100),
});
const randomParks = fc
  .sample(coordinatesArbitrary, { seed: 2, numRuns: 8000 })
  .map(createTestPark);

function createEquatorParks(longitudes) {
  return longitudes.map(lon => createTestPark({ lat: 0, lon }));
}

describe('findNearbyParks', () => {
  it('sorts the nearest park first', () => {
    const nearbyParks = findNearbyParks(createEquatorParks([3, -1, 2]), ORIGIN);
    expect(nearbyParks.map(({ park }) => park.lon)).toEqual([-1, 2, 3]);
  });

  it('ends at 500 km', () => {
    const nearbyParks = findNearbyParks(
      createEquatorParks([4.49, 4.5]),
      ORIGIN,
    );
    expect(nearbyParks.map(({ distanceKm }) => Math.round(distanceKm))).toEqual(
      [499],
    );
  });

  it('finds as many parks as a scan of every distance', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, center => {
        const expectedParks = randomParks.filter(
          park => calculateDistanceKm(center, park) <= 500,
        );
        expect(findNearbyParks(randomParks, center)).toHaveLength(
          expectedParks.length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findNearestPark', () => {
  it('returns the nearest park beyond the radius', () => {
    expect(
      findNearestPark(createEquatorParks([40, -20, 30]), ORIGIN)?.park.lon,
    ).toBe(-20);
  });

  it('returns null without parks', () => {
    expect(findNearestPark([], ORIGIN)).toBeNull();
  });
});

describe('formatParkDistance', () => {
  it('qualifies the distance to an approximate position', () => {
    const park = createTestPark({ isPositionApproximate: true });
    expect(formatParkDistance({ park, distanceKm: 42 }, 'metric')).toBe(
      'about 42 km · South Africa',
    );
  });
});

describe('calculateNearbyBounds', () => {
  it('contains every nearby park', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, center => {
        const bounds = calculateNearbyBounds(center);
        expect(
          findNearbyParks(randomParks, center).filter(
            ({ park }) => !isInBounds(park, bounds),
          ),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is the same for positions that round to the same half degree', () => {
    expect(calculateNearbyBounds({ lat: 40.26, lon: -105.74 })).toEqual(
      calculateNearbyBounds({ lat: 40.74, lon: -105.26 }),
    );
  });

  it('spans every longitude around a pole', () => {
    expect(calculateNearbyBounds({ lat: -88, lon: 20 })).toMatchObject({
      west: -180,
      east: 180,
      south: -90,
    });
  });
});

describe('field case: a map across the antimeridian', () => {
  const center = { lat: -16.8, lon: 179.9 };

  it('measures 21 km to a park at longitude -179.9', () => {
    const [{ distanceKm }] = findNearbyParks(
      [createTestPark({ lat: -16.8, lon: -179.9 })],
      center,
    );
    expect(Math.round(distanceKm)).toBe(21);
  });

  it.each([179.9, -179.9])('frames 10 degrees around longitude %d', lon => {
    const { west, east } = calculateNearbyBounds({ ...center, lon });
    expect(Math.round(east - west)).toBe(10);
  });
});
