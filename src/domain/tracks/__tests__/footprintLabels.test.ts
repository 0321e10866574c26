/** Tests the text of footprint sizes and of their measuring convention. */
import {
  createDimension,
  createFootprintCandidate,
  createFootRecord,
} from '../../../../test/factories/footprint';
import { describeMeasurements } from '../describeMeasurements';
import { formatDimension, formatFootSize } from '../footprintLabels';

describe('formatDimension', () => {
  it('qualifies a single cited value with "about"', () => {
    expect(formatDimension(createDimension(64, 64), 'metric')).toBe(
      'about 64\u00a0mm',
    );
  });

  it('rounds to a tenth of an inch', () => {
    expect(formatDimension(createDimension(51, 76), 'imperial')).toBe(
      '2–3\u00a0in',
    );
  });
});

describe('formatFootSize', () => {
  it('is approximate when either dimension is uncited', () => {
    const foot = createFootRecord({
      width: { minMm: 36, maxMm: 50, isApproximate: true },
    });
    expect(formatFootSize(foot, 'metric')).toBe(
      'approx. 45–65 × 36–50\u00a0mm',
    );
  });
});

describe('describeMeasurements', () => {
  it.each([
    ['no', 'usually', 'Lengths leave out the claws.'],
    ['yes', 'usually', 'The source’s length includes the claws.'],
    [
      'unstated',
      'usually',
      'The source doesn’t say whether its length includes the claws.',
    ],
    ['unstated', 'never', ''],
  ])(
    'describes clawsInLength "%s" with claws "%s"',
    (clawsInLength, claws, expectedText) => {
      const { record } = createFootprintCandidate('fox', {
        feet: [createFootRecord({ clawsInLength, claws })],
      });
      expect(describeMeasurements(record)).toBe(expectedText);
    },
  );
});
