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

export interface LogitMaps {
  columnCount: number;
  rowCount: number;
  /** One row-major map per class. */
  values: Float32Array;
}

export interface NetworkOutput {
  embedding: Float32Array;
  logits: Float32Array;
  logitMaps: LogitMaps;
}

export interface MobileNet {
  runInference(image: DecodedImage): Promise<NetworkOutput>;
}

function createInputTensor({ width, height, pixels }: DecodedImage): Tensor {
  const area = width * height;
  const values = new Float32Array(3 * area);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < area; index++) {
      values[channel * area + index] =
        (pixels[3 * index + channel] - 128) / 128;
    }
  }
  return new Tensor(values, [1, 3, height, width]);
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
    async runInference(image) {
      const { embedding, logits, logitMaps } = await session.run({
        image: createInputTensor(image),
      });
      const [, , rowCount, columnCount] = logitMaps.dims;
      return {
        embedding: embedding.data as Float32Array,
        logits: logits.data as Float32Array,
        logitMaps: {
          rowCount,
          columnCount,
          values: logitMaps.data as Float32Array,
        },
      };
    },
  };
}
