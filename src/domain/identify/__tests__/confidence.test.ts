import { formatConfidence } from '../confidence';

describe('formatConfidence', () => {
  it.each([
    [0.29, '29%'],
    [0.399, '39%'],
    [0.4, '40%'],
    [1, '99%'],
  ])('formats %d as %s', (confidence, expected) => {
    expect(formatConfidence(confidence)).toBe(expected);
  });
});
