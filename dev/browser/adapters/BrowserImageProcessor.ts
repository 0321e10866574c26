/** ImageProcessorAdapter over a canvas, which applies EXIF rotation and drops metadata. */
import type {
  ImageProcessorAdapter,
  LocalImage,
  PixelRectangle,
} from '../../../src/types/device';
import type { BlobStore } from './BlobStore';

const JPEG_QUALITY = 0.85;

export function encodeJpeg(
  image: CanvasImageSource,
  width: number,
  height: number,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export class BrowserImageProcessor implements ImageProcessorAdapter {
  constructor(private readonly blobStore: BlobStore) {}

  async resizeImage(path: string, maxSidePx: number): Promise<LocalImage> {
    const bitmap = await createImageBitmap(this.blobStore.getBlob(path));
    return this.saveBitmap(
      bitmap,
      Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height)),
    );
  }

  async cropImage(
    path: string,
    { x, y, width, height }: PixelRectangle,
  ): Promise<LocalImage> {
    return this.saveBitmap(
      await createImageBitmap(
        this.blobStore.getBlob(path),
        x,
        y,
        width,
        height,
      ),
      1,
    );
  }

  private async saveBitmap(
    bitmap: ImageBitmap,
    scale: number,
  ): Promise<LocalImage> {
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const path = await this.blobStore.writeTemporaryBlob(
      await encodeJpeg(bitmap, width, height),
      'jpg',
    );
    return { path, width, height };
  }
}
