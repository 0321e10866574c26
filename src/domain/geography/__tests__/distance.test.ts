import { calculateDistanceKm } from '../distance';

describe('calculateDistanceKm', () => {
  it('returns 344 km from London to Paris', () => {
    expect(
      calculateDistanceKm(
        { lat: 51.5074, lon: -0.1278 },
        { lat: 48.8566, lon: 2.3522 },
      ),
    ).toBeCloseTo(344, 0);
  });

  it('takes the short path across the antimeridian', () => {
    expect(
      calculateDistanceKm(
        { lat: -16.8, lon: 179.9 },
        { lat: -16.8, lon: -179.9 },
      ),
    ).toBeCloseTo(21, 0);
  });

  it('returns half the circumference for antipodal coordinates', () => {
    expect(
      calculateDistanceKm({ lat: 0, lon: 0 }, { lat: 0, lon: 180 }),
    ).toBeCloseTo(20015, 0);
  });
});
