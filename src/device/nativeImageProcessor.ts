/** ImageProcessorAdapter over the image resizer, and over nitro-image because the resizer cannot crop. */
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Images } from 'react-native-nitro-image';
import type { ImageProcessorAdapter } from '../types/device';
import { convertPathToUri } from './fileUri';

const JPEG_QUALITY = 85;
const ROTATION_DEGREES = 0;
const OUTPUT_PATH = null;
const KEEP_METADATA = false;

export const nativeImageProcessor: ImageProcessorAdapter = {
  async resizeImage(sourcePath, maxSidePx) {
    const { path, width, height } = await ImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxSidePx,
      maxSidePx,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_PATH,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path, width, height };
  },

  async cropImage(sourcePath, { x, y, width, height }) {
    const image = await Images.loadFromFileAsync(sourcePath);
    const croppedImage = await image.cropAsync(x, y, x + width, y + height);
    const path = await croppedImage.saveToTemporaryFileAsync(
      'jpg',
      JPEG_QUALITY,
    );
    return { path, width, height };
  },
};
