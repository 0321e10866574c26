/** Observation times: ISO 8601 text whose wall-clock time and UTC offset never shift with the device's zone. */
const MONTH_NAMES = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

/** The offsets in civil use, daylight saving included. */
// prettier-ignore
export const UTC_OFFSETS = [
  '-12:00', '-11:00', '-10:00', '-09:30', '-09:00', '-08:00', '-07:00', '-06:00',
  '-05:00', '-04:00', '-03:30', '-03:00', '-02:30', '-02:00', '-01:00', '+00:00',
  '+01:00', '+02:00', '+03:00', '+03:30', '+04:00', '+04:30', '+05:00', '+05:30',
  '+05:45', '+06:00', '+06:30', '+07:00', '+08:00', '+08:45', '+09:00', '+09:30',
  '+10:00', '+10:30', '+11:00', '+12:00', '+12:45', '+13:00', '+13:45', '+14:00',
];

function padNumber(value: number, digitCount: number = 2): string {
  return String(value).padStart(digitCount, '0');
}

export function formatDeviceDate(date: Date): string {
  const year = padNumber(date.getFullYear(), 4);
  const month = padNumber(date.getMonth() + 1);
  return `${year}-${month}-${padNumber(date.getDate())}`;
}

function formatDeviceTime(date: Date): string {
  const parts = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return parts.map(part => padNumber(part)).join(':');
}

function formatDeviceOffset(date: Date): string {
  const offsetMinutes = -Math.round(date.getTimezoneOffset());
  const hours = padNumber(Math.floor(Math.abs(offsetMinutes) / 60));
  const minutes = padNumber(Math.abs(offsetMinutes) % 60);
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function createObservedAt(date: Date): string {
  const wallClock = `${formatDeviceDate(date)}T${formatDeviceTime(date)}`;
  return wallClock + formatDeviceOffset(date);
}

export function getUtcOffset(observedAt: string): string {
  return observedAt.endsWith('Z') ? '+00:00' : observedAt.slice(-6);
}

export function replaceUtcOffset(observedAt: string, offset: string): string {
  return observedAt.slice(0, 19) + offset;
}

/** A Date whose fields in the device's zone equal the wall-clock time of `observedAt`. */
export function convertToPickerDate(observedAt: string): Date {
  return new Date(observedAt.slice(0, 19));
}

/** A time in the device's zone follows its daylight saving; any other keeps its offset. */
export function applyPickerDate(
  observedAt: string,
  mode: 'date' | 'time',
  pickerDate: Date,
): string {
  const wallClock =
    mode === 'date'
      ? `${formatDeviceDate(pickerDate)}T${observedAt.slice(11, 19)}`
      : `${observedAt.slice(0, 10)}T${formatDeviceTime(pickerDate)}`;
  const offset = getUtcOffset(observedAt);
  const isInDeviceZone = offset === formatDeviceOffset(new Date(observedAt));
  return (
    wallClock +
    (isInDeviceZone ? formatDeviceOffset(new Date(wallClock)) : offset)
  );
}

export function formatObservedDate(observedAt: string): string {
  const [year, month, day] = observedAt.slice(0, 10).split('-').map(Number);
  return `${day} ${MONTH_NAMES[month - 1]} ${year}`;
}

export function formatObservedTime(observedAt: string): string {
  return observedAt.slice(11, 16);
}

export function formatObservedAt(observedAt: string): string {
  return `${formatObservedDate(observedAt)}, ${formatObservedTime(observedAt)}`;
}

/** "-05:00" becomes "UTC−5" and "+05:30" becomes "UTC+5:30". */
export function formatUtcOffset(offset: string): string {
  const sign = offset.startsWith('-') ? '−' : '+';
  const minutes = offset.endsWith(':00') ? '' : offset.slice(3);
  return `UTC${sign}${Number(offset.slice(1, 3))}${minutes}`;
}

export function calculateMinutesBetween(
  leftTimestamp: string,
  rightTimestamp: string,
): number {
  return (
    Math.abs(Date.parse(leftTimestamp) - Date.parse(rightTimestamp)) / 60_000
  );
}
