/** Tests the seeded landscape generator. */
import fc from 'fast-check';
import { LANDSCAPES } from '../../../types/drawing';
import { buildLandscapeLayers } from '../landscape/landscapeLayers';

describe('buildLandscapeLayers', () => {
  it('returns the same layers for the same seed', () => {
    expect(buildLandscapeLayers('savanna', 'za-kruger')).toEqual(
      buildLandscapeLayers('savanna', 'za-kruger'),
    );
  });

  it('returns different layers for different seeds', () => {
    expect(buildLandscapeLayers('savanna', 'park-1')).not.toEqual(
      buildLandscapeLayers('savanna', 'park-2'),
    );
  });

  it('keeps the water surface level', () => {
    const [water] = buildLandscapeLayers('coast', 'us-acadia').filter(
      layer => layer.colorRole === 'water',
    );
    const yValues = [...water.path.matchAll(/,([\d.]+)/g)].map(
      match => match[1],
    );
    // The only two y values are the surface and the bottom edge.
    expect(new Set(yValues).size).toBe(2);
  });

  it('emits well-formed paths for any seed', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LANDSCAPES),
        fc.string(),
        (landscape, seed) =>
          buildLandscapeLayers(landscape, seed).every(({ path }) =>
            /^M[-\d.,ACHLMVZ ]+Z$/.test(path),
          ),
      ),
      { seed: 1 },
    );
  });
});
