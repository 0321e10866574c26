/** Google's pretrained MobileNetV2 files (Apache-2.0): their source, names and checksums. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MODEL_BASE_URL =
  'https://raw.githubusercontent.com/google-coral/test_data/104342d2d3480b3e66203073dac24f4e2dbb4c41';

export interface ModelFile {
  fileName: string;
  sha256: string;
}

export type NetworkName = 'imagenet' | 'bird' | 'insect';

export const NETWORK_FILES: Record<
  NetworkName,
  { weights: ModelFile; labels: ModelFile }
> = {
  imagenet: {
    weights: {
      fileName: 'tf2_mobilenet_v2_1.0_224_ptq.tflite',
      sha256:
        '5d3137241276e79c86d14a74fe43581398ae0e815191d3dba45495b810840e8c',
    },
    labels: {
      fileName: 'imagenet_labels.txt',
      sha256:
        'b8aaeb5630c62626a7d124a05c0e14230a7ffdd2136a31d0190a4fb71c1d82f1',
    },
  },
  bird: {
    weights: {
      fileName: 'mobilenet_v2_1.0_224_inat_bird_quant.tflite',
      sha256:
        '350fcd8cf1df1560060d464595dfed8b174b05792788052896004848d9ad04f9',
    },
    labels: {
      fileName: 'inat_bird_labels.txt',
      sha256:
        'a16108dfe3f8daff015b87a97ab6a17e717b9b1bccd719f6d8f747746d7b9277',
    },
  },
  insect: {
    weights: {
      fileName: 'mobilenet_v2_1.0_224_inat_insect_quant.tflite',
      sha256:
        '0ebaeb474dccf56b8b818b014f0d6a8e22b35a45b491a659f0b5405c9c838282',
    },
    labels: {
      fileName: 'inat_insect_labels.txt',
      sha256:
        'e5e03664a8a70eafc3308268eb8cd6aa28652912735bfdd45e436ae9617155bc',
    },
  },
};

export const MODEL_FILES = Object.values(NETWORK_FILES).flatMap(
  ({ weights, labels }) => [weights, labels],
);

export function getModelDirectory(): string {
  return path.resolve(process.env.MODEL_DIRECTORY || 'build/models');
}

export function calculateSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns the files that are absent from `modelDirectory` or whose checksum does not match. */
export function findMissingFiles(
  modelDirectory: string,
  files: readonly ModelFile[] = MODEL_FILES,
): ModelFile[] {
  return files.filter(({ fileName, sha256 }) => {
    const filePath = path.join(modelDirectory, fileName);
    return (
      !existsSync(filePath) ||
      calculateSha256(readFileSync(filePath)) !== sha256
    );
  });
}

export function assertModelFiles(modelDirectory: string): void {
  const fileNames = findMissingFiles(modelDirectory).map(file => file.fileName);
  if (fileNames.length > 0) {
    throw new Error(
      `MODEL_DIRECTORY must contain a valid ${fileNames[0]}, received "${modelDirectory}"; run "npm run model"`,
    );
  }
}
