import {
  applyPickerDate,
  convertToPickerDate,
  createLocalTimestamp,
  formatTimestamp,
  formatUtcOffset,
} from '../timestamps';

describe('an observation at 23:30 on 10 April at UTC-5, read in another time zone', () => {
  const observedAt = '2025-04-10T23:30:00-05:00';

  it('is displayed with its original date and time', () => {
    expect(formatTimestamp(observedAt)).toBe('10 Apr 2025, 23:30');
  });

  it('opens the picker on its original date and time', () => {
    expect(convertToPickerDate(observedAt)).toEqual(
      new Date(2025, 3, 10, 23, 30),
    );
  });
});

describe('applyPickerDate', () => {
  const observedAt = '2025-04-10T23:30:00-09:30';

  it('keeps the time and a foreign offset when the date changes', () => {
    expect(applyPickerDate(observedAt, 'date', new Date(2025, 0, 2, 8))).toBe(
      '2025-01-02T23:30:00-09:30',
    );
  });

  it('keeps the date and a foreign offset when the time changes', () => {
    expect(
      applyPickerDate(observedAt, 'time', new Date(2020, 0, 2, 8, 5)),
    ).toBe('2025-04-10T08:05:00-09:30');
  });

  it('follows daylight saving for a time in the device zone', () => {
    const julyDate = new Date(2025, 6, 15, 12);
    const januaryObservedAt = createLocalTimestamp(new Date(2025, 0, 15, 12));
    expect(applyPickerDate(januaryObservedAt, 'date', julyDate)).toBe(
      createLocalTimestamp(julyDate),
    );
  });
});

it('creates a timestamp that denotes the same instant', () => {
  const date = new Date('2025-04-11T04:30:15Z');
  expect(new Date(createLocalTimestamp(date))).toEqual(date);
});

it.each([
  ['-05:00', 'UTC−5'],
  ['+05:45', 'UTC+5:45'],
  ['+00:00', 'UTC+0'],
])('formats the offset %s as %s', (offset, expectedText) => {
  expect(formatUtcOffset(offset)).toBe(expectedText);
});
