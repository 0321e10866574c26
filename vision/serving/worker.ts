/** The worker thread that decodes and classifies photos, because ONNX Runtime blocks the calling thread. */
import { workerData } from 'piscina';
import type {
  IdentifierCandidate,
  IdentifyMode,
} from '../../src/types/identification';
import {
  type IdentifyRequest,
  ImageDecodeError,
} from '../../src/types/identifier';
import { decodeImage } from '../image/decodeImage';
import { loadClassifiers } from './loadClassifiers';

/** An error loses its class between threads, so a decode failure is returned as a value. */
export type WorkerResult =
  | { candidates: IdentifierCandidate[] }
  | { decodeErrorMessage: string };

const classifiersPromise = loadClassifiers(workerData.modelDirectory);

export async function listModes(): Promise<IdentifyMode[]> {
  return [...(await classifiersPromise).keys()];
}

export async function identifyImage({
  image,
  mode,
}: IdentifyRequest): Promise<WorkerResult> {
  const classifier = (await classifiersPromise).get(mode);
  if (classifier === undefined) {
    throw new Error(`mode must have a loaded classifier, received "${mode}"`);
  }
  try {
    const decodedImage = await decodeImage(image, classifier.maxImageSide);
    return { candidates: await classifier.classifyImage(decodedImage) };
  } catch (error) {
    if (error instanceof ImageDecodeError) {
      return { decodeErrorMessage: error.message };
    }
    throw error;
  }
}
