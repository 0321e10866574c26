/** Runs one of Google's MobileNetV2 networks in ONNX Runtime. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Tensor } from 'onnxruntime-node';
import { createSession } from '../createSession';
import type { DecodedImage } from '../types';
import { type ClassRange, convertMobileNet } from './convertMobileNet';
import { NETWORK_FILES, type NetworkName } from './modelFiles';
import { readTfliteModel } from './readTfliteModel';

/** The side in pixels of the images that the networks were trained on. */
export const INPUT_SIDE = 224;
/** Input pixels per cell of the last feature map. */
export const CELL_SIDE = 32;

export interface ActivationMap {
  columnCount: number;
  rowCount: number;
  /** The maximum logit of the mapped classes at each cell, in row-major order. */
  values: Float32Array;
}

export interface NetworkOutput {
  embedding: Float32Array;
  logits: Float32Array;
  activationMap: ActivationMap;
}

export interface MobileNet {
  runInference(image: DecodedImage): Promise<NetworkOutput>;
}

export async function loadMobileNet(
  modelDirectory: string,
  networkName: NetworkName,
  mappedClasses: ClassRange = [0, 0],
): Promise<MobileNet> {
  const { fileName } = NETWORK_FILES[networkName].weights;
  const bytes = await readFile(path.join(modelDirectory, fileName));
  const session = await createSession(
    convertMobileNet(readTfliteModel(bytes), mappedClasses),
  );
  return {
    async runInference({ width, height, pixels }) {
      const { embedding, logits, activationMap } = await session.run({
        pixels: new Tensor(pixels, [1, height, width, 3]),
      });
      const [, , rowCount, columnCount] = activationMap.dims;
      return {
        embedding: embedding.data as Float32Array,
        logits: logits.data as Float32Array,
        activationMap: {
          rowCount,
          columnCount,
          values: activationMap.data as Float32Array,
        },
      };
    },
  };
}
