import { formatMeasurementTokens } from '../measurementTokens';

it.each([
  ['{50 mm}', 'metric', '50\u00a0mm'],
  ['{2-3 cm}', 'metric', '2–3\u00a0cm'],
  ['{50 mm}', 'imperial', '2\u00a0in'],
  ['{90-110 mm}', 'imperial', '3.5–4.3\u00a0in'],
  ['{50-51 mm}', 'imperial', '2\u00a0in'],
  ['{10-18 m}', 'imperial', '33–59\u00a0ft'],
  ['{100 m}', 'imperial', '110\u00a0yd'],
  ['{20 km}', 'imperial', '12\u00a0mi'],
])('formats %s in %s units as %s', (token, unitSystem, expectedText) => {
  expect(formatMeasurementTokens(token, unitSystem)).toBe(expectedText);
});

it('replaces every token in a text', () => {
  expect(formatMeasurementTokens('From {1 m} to {2 m}.', 'metric')).toBe(
    'From 1\u00a0m to 2\u00a0m.',
  );
});
