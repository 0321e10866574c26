/** Timestamps: ISO 8601 text whose wall-clock time and UTC offset never shift with the device's zone. */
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

export function createLocalTimestamp(date: Date): string {
  const wallClock = `${formatDeviceDate(date)}T${formatDeviceTime(date)}`;
  return wallClock + formatDeviceOffset(date);
}

export function getUtcOffset(timestamp: string): string {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

export function replaceUtcOffset(timestamp: string, offset: string): string {
  return timestamp.slice(0, 19) + offset;
}

/** A Date whose fields in the device's zone equal the wall-clock time of `timestamp`. */
export function convertToPickerDate(timestamp: string): Date {
  return new Date(timestamp.slice(0, 19));
}

/** A time in the device's zone follows its daylight saving; any other keeps its offset. */
export function applyPickerDate(
  timestamp: string,
  mode: 'date' | 'time',
  pickerDate: Date,
): string {
  const wallClock =
    mode === 'date'
      ? `${formatDeviceDate(pickerDate)}T${timestamp.slice(11, 19)}`
      : `${timestamp.slice(0, 10)}T${formatDeviceTime(pickerDate)}`;
  const offset = getUtcOffset(timestamp);
  const isInDeviceZone = offset === formatDeviceOffset(new Date(timestamp));
  return (
    wallClock +
    (isInDeviceZone ? formatDeviceOffset(new Date(wallClock)) : offset)
  );
}

export function formatTimestampDate(timestamp: string): string {
  const [year, month, day] = timestamp.slice(0, 10).split('-').map(Number);
  return `${day} ${MONTH_NAMES[month - 1]} ${year}`;
}

export function formatTimestampTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

export function formatTimestamp(timestamp: string): string {
  return `${formatTimestampDate(timestamp)}, ${formatTimestampTime(timestamp)}`;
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
