/** Decodes a training or evaluation photo from disk. */
import { readFile } from 'node:fs/promises';
import type { DecodedImage } from '../types';
import { decodeImage } from './decodeImage';

export async function decodeImageFile(
  filePath: string,
  maxSide: number,
): Promise<DecodedImage> {
  const encodedImage = await readFile(filePath);
  try {
    return await decodeImage(encodedImage, maxSide);
  } catch (cause) {
    throw new Error(`filePath must be a valid image, received "${filePath}"`, {
      cause,
    });
  }
}
