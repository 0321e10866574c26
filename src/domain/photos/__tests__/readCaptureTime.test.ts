/** @jest-environment node */
import sharp from 'sharp';
import { readCaptureTime } from '../readCaptureTime';

async function createJpeg(exifTags) {
  const image = sharp({
    create: { width: 8, height: 8, channels: 3, background: 'gray' },
  });
  return new Uint8Array(
    await image.withExif({ IFD2: exifTags }).jpeg().toBuffer(),
  );
}

describe('readCaptureTime', () => {
  it('keeps the UTC offset that the photo records', async () => {
    const jpeg = await createJpeg({
      DateTimeOriginal: '2026:04:10 23:30:00',
      OffsetTimeOriginal: '-05:00',
    });
    expect(readCaptureTime(jpeg)).toBe('2026-04-10T23:30:00-05:00');
  });

  it('uses the device offset when the photo records none', async () => {
    const jpeg = await createJpeg({ DateTimeOriginal: '2026:06:10 08:15:00' });
    expect(readCaptureTime(jpeg)).toBe('2026-06-10T08:15:00+12:00');
  });

  it('returns null for a zeroed date', async () => {
    expect(
      readCaptureTime(
        await createJpeg({ DateTimeOriginal: '0000:00:00 00:00:00' }),
      ),
    ).toBeNull();
  });

  it('returns null for a day that the month lacks', async () => {
    const jpeg = await createJpeg({
      DateTimeOriginal: '2026:02:31 08:15:00',
      OffsetTimeOriginal: '+01:00',
    });
    expect(readCaptureTime(jpeg)).toBeNull();
  });

  it('returns null for bytes that are not an image', () => {
    expect(readCaptureTime(new Uint8Array(16))).toBeNull();
  });
});
