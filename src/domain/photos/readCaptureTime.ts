/** Reads the time at which a photo was taken from its EXIF data. */
import { load as loadExifTags } from 'exifreader';
import { z } from 'zod';
import { createLocalTimestamp } from '../time/timestamps';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const UTC_OFFSET_PATTERN = /^[+-][01]\d:[0-5]\d$/;

/** `Date.parse` accepts impossible dates, such as 31 February, that a journal entry rejects. */
const localTimeSchema = z.iso.datetime({ local: true });

function readTimeTags(fileHeader: Uint8Array): {
  dateTime: string;
  utcOffset: string;
} {
  try {
    const tags = loadExifTags(fileHeader.slice().buffer, {
      includeTags: { exif: ['DateTimeOriginal', 'OffsetTimeOriginal'] },
    });
    return {
      dateTime: tags.DateTimeOriginal?.description ?? '',
      utcOffset: tags.OffsetTimeOriginal?.description ?? '',
    };
  } catch {
    // The library throws for a file without metadata.
    return { dateTime: '', utcOffset: '' };
  }
}

/** Returns ISO 8601 with a UTC offset: the photo's own, or else the device's. */
export function readCaptureTime(fileHeader: Uint8Array): string | null {
  const { dateTime, utcOffset } = readTimeTags(fileHeader);
  const localTime = dateTime.replace(EXIF_DATE_PATTERN, '$1-$2-$3T$4');
  if (
    !EXIF_DATE_PATTERN.test(dateTime) ||
    !localTimeSchema.safeParse(localTime).success
  ) {
    return null;
  }
  return UTC_OFFSET_PATTERN.test(utcOffset)
    ? localTime + utcOffset
    : createLocalTimestamp(new Date(localTime));
}
