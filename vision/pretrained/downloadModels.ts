/** Downloads the pretrained files that a model directory lacks, and verifies their checksums. */
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import axios from 'axios';
import {
  calculateSha256,
  findMissingFiles,
  MODEL_BASE_URL,
  MODEL_FILES,
  type ModelFile,
} from './modelFiles';

const DEFAULT_IDLE_TIMEOUT_MS = 8000;
const MAX_FILE_BYTES = 16_000_000;

export interface DownloadOptions {
  modelDirectory: string;
  reportProgress(message: string): void;
  baseUrl?: string;
  files?: readonly ModelFile[];
  /** A download fails after this long without receiving data. */
  idleTimeoutMs?: number;
  signal?: AbortSignal;
}

async function fetchFile(
  fileName: string,
  options: DownloadOptions,
): Promise<Buffer> {
  const url = `${options.baseUrl ?? MODEL_BASE_URL}/${fileName}`;
  const response = await axios
    .get<Buffer>(url, {
      responseType: 'arraybuffer',
      timeout: options.idleTimeoutMs ?? DEFAULT_IDLE_TIMEOUT_MS,
      maxContentLength: MAX_FILE_BYTES,
      signal: options.signal,
      onDownloadProgress: ({ loaded }) =>
        options.reportProgress(`${fileName}: ${Math.ceil(loaded / 1000)} kB`),
    })
    .catch((cause: Error) => {
      throw new Error(`download of ${url} failed: ${cause.message}`, { cause });
    });
  return response.data;
}

/** Writes nothing when every file is already valid, so `modelDirectory` may then be read-only. */
export async function downloadModels(options: DownloadOptions): Promise<void> {
  const { modelDirectory, reportProgress, files = MODEL_FILES } = options;
  const missingFiles = findMissingFiles(modelDirectory, files);
  for (const [index, { fileName, sha256 }] of missingFiles.entries()) {
    reportProgress(`Downloading file ${index + 1} of ${missingFiles.length}`);
    const bytes = await fetchFile(fileName, options);
    const actualSha256 = calculateSha256(bytes);
    if (actualSha256 !== sha256) {
      throw new Error(
        `SHA-256 of ${fileName} must be ${sha256}, received ${actualSha256}`,
      );
    }
    const filePath = path.join(modelDirectory, fileName);
    await mkdir(modelDirectory, { recursive: true });
    await writeFile(`${filePath}.partial`, bytes);
    await rename(`${filePath}.partial`, filePath);
  }
  reportProgress(`${files.length} model files verified in ${modelDirectory}`);
}
