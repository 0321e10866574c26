import {
  formatMeasurement,
  formatMeasurementRange,
  formatTemperature,
} from '../formatMeasurement';

describe('formatMeasurement', () => {
  it.each([
    [64.6, 'footprintMm', 'metric', '65 mm'],
    [63.5, 'footprintMm', 'imperial', '2.5 in'],
    [2400, 'bodyLengthCm', 'metric', '24 m'],
    [183, 'bodyLengthCm', 'imperial', '6 ft'],
    [6000, 'weightKg', 'metric', '6,000 kg'],
    [50000, 'weightKg', 'imperial', '110,000 lb'],
    [0.077, 'weightKg', 'metric', '77 g'],
    [0.0001, 'weightKg', 'imperial', '0.004 oz'],
    [500, 'distanceKm', 'imperial', '311 mi'],
  ])(
    'formats %d %s in %s units as "%s"',
    (value, quantity, unitSystem, expected) => {
      expect(formatMeasurement(value, quantity, unitSystem)).toBe(expected);
    },
  );
});

describe('formatMeasurementRange', () => {
  it('formats both bounds in the unit of the upper bound', () => {
    expect(formatMeasurementRange(0.7, 1.6, 'weightKg', 'metric')).toBe(
      '0.7–1.6 kg',
    );
  });

  it('collapses bounds that round to the same value', () => {
    expect(formatMeasurementRange(60, 60.2, 'footprintMm', 'metric')).toBe(
      '60 mm',
    );
  });
});

describe('formatTemperature', () => {
  it('omits the sign of a value that rounds to zero', () => {
    expect(formatTemperature(-0.2, 'metric')).toBe('0°C');
  });

  it('converts to Fahrenheit in the imperial system', () => {
    expect(formatTemperature(20, 'imperial')).toBe('68°F');
  });
});
