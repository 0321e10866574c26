import fc from 'fast-check';
import { createTestMarks } from '../../../../test/factories/rulerMarks';
import { IMAGE_SIZE } from '../../../../test/support/pinholeCamera';
import { createScene, sampleScene } from '../../../../test/support/rulerScenes';
import { createRandom } from '../../../../vision/statistics/random';
import { measureFootprint } from '../measureFootprint';
import {
  CARD_CORNERS_REFERENCE,
  CARD_EDGE_REFERENCE,
  createCustomReference,
  DEFAULT_REFERENCE,
} from '../references';

const COIN_SCENE = createScene(DEFAULT_REFERENCE);
const CARD_SCENE = createScene(CARD_CORNERS_REFERENCE, 25);
const EXPECTED_READINGS = { length: { valueMm: 65 }, width: { valueMm: 50 } };

function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

function measureScene(
  scene,
  { pixels, inputMethod, pointsPerPixel, ...context } = {},
) {
  return measureFootprint(
    createTestMarks(
      { ...scene.pixels, ...pixels },
      inputMethod,
      pointsPerPixel,
    ),
    {
      reference: scene.reference,
      photoSize: IMAGE_SIZE,
      tiltDegrees: scene.camera.tiltDegrees,
      ...context,
    },
  );
}

function getUncertaintyMm(scene, options) {
  return measureScene(scene, options).length.uncertaintyMm;
}

describe('readings', () => {
  it.each([
    DEFAULT_REFERENCE,
    CARD_EDGE_REFERENCE,
    CARD_CORNERS_REFERENCE,
    createCustomReference(100),
  ])(
    'equal the true size of a level scene with the reference $name',
    reference => {
      expect(measureScene(createScene(reference))).toMatchObject(
        EXPECTED_READINGS,
      );
    },
  );

  it('equal the rounded true size for exact corners at any tilt up to 30 degrees', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(30), (seed, tiltDegrees) => {
        const scene = sampleScene(
          createRandom(seed),
          CARD_CORNERS_REFERENCE,
          tiltDegrees,
        );
        expect(measureScene(scene).length.valueMm).toBe(
          Math.round(scene.sizeMm.length),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('do not depend on the order of the corners', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray(CARD_SCENE.pixels.reference, { minLength: 4 }),
        reference => {
          expect(
            measureScene(CARD_SCENE, { pixels: { reference } }),
          ).toMatchObject(EXPECTED_READINGS);
        },
      ),
      { seed: 1 },
    );
  });

  it('are absent until the calibration is complete', () => {
    const reference = CARD_SCENE.pixels.reference.slice(1);
    expect(measureScene(CARD_SCENE, { pixels: { reference } })).toEqual({});
  });

  it('include the length before the width is marked', () => {
    expect(
      Object.keys(measureScene(COIN_SCENE, { pixels: { width: [] } })),
    ).toEqual(['length']);
  });
});

describe('uncertainty', () => {
  const baselineMm = getUncertaintyMm(COIN_SCENE);

  it('shrinks with a larger reference', () => {
    expect(getUncertaintyMm(createScene(CARD_EDGE_REFERENCE))).toBeLessThan(
      baselineMm,
    );
  });

  it('shrinks with the zoom', () => {
    expect(getUncertaintyMm(COIN_SCENE, { pointsPerPixel: 1.3 })).toBeLessThan(
      baselineMm,
    );
  });

  it.each([
    ['for taps without the magnifier', { inputMethod: 'tap' }],
    ['with the tilt', { tiltDegrees: 20 }],
    ['when the tilt is unknown', { tiltDegrees: undefined }],
  ])('grows %s', (_condition, options) => {
    expect(getUncertaintyMm(COIN_SCENE, options)).toBeGreaterThan(baselineMm);
  });
});

describe('degenerate marks', () => {
  const coincidentPoints = createPoints([500, 500], [500, 500]);

  it('rejects coincident reference marks', () => {
    expect(
      measureScene(COIN_SCENE, { pixels: { reference: coincidentPoints } }),
    ).toEqual({ errorCode: 'coincidentReference' });
  });

  it('rejects coincident length marks', () => {
    expect(
      measureScene(COIN_SCENE, { pixels: { length: coincidentPoints } }),
    ).toEqual({ errorCode: 'coincidentMarks' });
  });

  it.each([
    ['coincident', [...coincidentPoints, ...coincidentPoints]],
    ['collinear', createPoints([0, 0], [100, 100], [200, 200], [300, 300])],
    ['three collinear', createPoints([0, 0], [200, 0], [400, 0], [200, 300])],
    ['concave', createPoints([0, 0], [400, 0], [200, 100], [200, 400])],
    ['elongated', createPoints([0, 0], [600, 0], [600, 50], [0, 50])],
    ['clustered', createPoints([0, 0], [8, 0], [8, 5], [0, 5])],
  ])('rejects %s corners', (_shape, reference) => {
    expect(measureScene(CARD_SCENE, { pixels: { reference } })).toEqual({
      errorCode: 'invalidCorners',
    });
  });

  it('rejects a mark beyond the horizon of the card plane', () => {
    const reference = createPoints(
      [400, 1400],
      [800, 1400],
      [720, 1250],
      [480, 1250],
    );
    expect(measureScene(CARD_SCENE, { pixels: { reference } })).toEqual({
      errorCode: 'implausibleSize',
    });
  });

  it.each([COIN_SCENE, CARD_SCENE])(
    'returns an error or bounded readings for arbitrary marks with $reference.name',
    scene => {
      const point = fc.record({
        x: fc.nat(IMAGE_SIZE.width),
        y: fc.nat(IMAGE_SIZE.height),
      });
      const arbitraryPixels = fc.record({
        reference: fc.tuple(...scene.pixels.reference.map(() => point)),
        length: fc.tuple(point, point),
      });
      fc.assert(
        fc.property(arbitraryPixels, pixels => {
          const { length, errorCode } = measureScene(scene, { pixels });
          return length
            ? length.uncertaintyMm < length.valueMm && length.valueMm <= 1000
            : errorCode !== undefined;
        }),
        { seed: 1, numRuns: 1000 },
      );
    },
  );
});
