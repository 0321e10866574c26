/** Runs the PyTorch training loop for one network in a child process. */
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

interface NetworkJob {
  task: 'locator' | 'pretraining' | 'fine-tuning';
  /** Holds the shards, and receives the ONNX file and its checkpoint. */
  runDirectory: string;
  fileName: string;
  stepCount: number;
  seed: number;
  /** Further arguments of training/train.py. */
  extraArguments: string[];
}

const PYTHON = process.env.PYTHON || 'python3';
const TRAINING_DIRECTORY = path.join(__dirname, 'training');

/** Without these, glibc returns every large tensor to the kernel, which costs about a tenth of each step. */
const ALLOCATOR_SETTINGS = {
  MALLOC_MMAP_THRESHOLD_: '1000000000',
  MALLOC_TRIM_THRESHOLD_: '2000000000',
};

export function assertPythonReady(): void {
  if (spawnSync(PYTHON, ['-c', 'import numpy, onnx, torch']).status !== 0) {
    const requirementsPath = path.join(TRAINING_DIRECTORY, 'requirements.txt');
    throw new Error(
      `PYTHON must be an interpreter with the packages in ${requirementsPath}, received "${PYTHON}"`,
    );
  }
}

export async function trainNetwork(
  job: NetworkJob,
  reportProgress: (message: string) => void,
): Promise<void> {
  const child = spawn(
    PYTHON,
    [
      path.join(TRAINING_DIRECTORY, 'train.py'),
      job.task,
      `--dataset=${job.runDirectory}`,
      `--output=${path.join(job.runDirectory, job.fileName)}`,
      `--steps=${job.stepCount}`,
      `--seed=${job.seed}`,
      ...job.extraArguments,
    ],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { ...ALLOCATOR_SETTINGS, ...process.env },
    },
  );
  createInterface(child.stdout).on('line', line =>
    reportProgress(`${job.fileName}: ${line}`),
  );
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(
      `train.py exited with ${exitCode ?? signal} while training ${
        job.fileName
      }`,
    );
  }
}
