import { simulateAccuracy } from '../../../../test/support/rulerSimulation';
import {
  CARD_CORNERS_REFERENCE,
  CARD_EDGE_REFERENCE,
  DEFAULT_REFERENCE,
} from '../references';

describe('four-corner calibration on simulated scenes', () => {
  it('has a median error of at most 1.5 mm', () => {
    expect(
      simulateAccuracy(CARD_CORNERS_REFERENCE).medianErrorMm,
    ).toBeLessThanOrEqual(1.5);
  });

  it('has at most a third of the median error of a coin at 15 degrees', () => {
    const cardAccuracy = simulateAccuracy(CARD_CORNERS_REFERENCE, {
      tiltDegrees: 15,
    });
    const coinAccuracy = simulateAccuracy(DEFAULT_REFERENCE, {
      tiltDegrees: 15,
    });
    expect(cardAccuracy.medianErrorMm).toBeLessThanOrEqual(
      coinAccuracy.medianErrorMm / 3,
    );
  });
});

describe.each([DEFAULT_REFERENCE, CARD_EDGE_REFERENCE, CARD_CORNERS_REFERENCE])(
  'uncertainty with the reference $name',
  reference => {
    let accuracy;

    beforeAll(() => {
      accuracy = simulateAccuracy(reference);
    });

    it('contains the true size in at least 90% of readings', () => {
      expect(accuracy.coverage).toBeGreaterThanOrEqual(0.9);
    });

    it('has a median of at most three times the median error', () => {
      expect(accuracy.medianUncertaintyMm).toBeLessThanOrEqual(
        3 * accuracy.medianErrorMm,
      );
    });

    it('contains the true size in at least 90% of readings from taps alone', () => {
      expect(
        simulateAccuracy(reference, { inputMethod: 'tap' }).coverage,
      ).toBeGreaterThanOrEqual(0.9);
    });
  },
);
