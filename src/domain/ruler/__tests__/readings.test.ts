import { applyReadings, isOversized } from '../readings';

const READINGS = {
  length: { valueMm: 65, uncertaintyMm: 3 },
  width: { valueMm: 50, uncertaintyMm: 2 },
};

it.each([
  [400, false],
  [401, true],
])('reports %i mm as oversized: %s', (valueMm, expected) => {
  expect(isOversized({ width: { valueMm, uncertaintyMm: 5 } })).toBe(expected);
});

it.each([
  ['scan', 'scan'],
  ['manual', 'ruler'],
])('changes the observation source %s to %s', (source, expectedSource) => {
  expect(applyReadings({ source }, READINGS).source).toBe(expectedSource);
});

it('forwards the larger uncertainty', () => {
  expect(applyReadings({ source: 'ruler' }, READINGS).printUncertaintyMm).toBe(
    3,
  );
});
