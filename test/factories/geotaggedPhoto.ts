/** Builds a JPEG file as a phone's camera writes it: rotated by EXIF, with a GPS tag. */
import sharp from 'sharp';

export async function createGeotaggedPhotoFile(
  width: number,
  height: number,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const buffer = await sharp({
    create: { width, height, channels: 3, background: 'tan' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 22/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}
