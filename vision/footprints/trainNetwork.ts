/** Runs the PyTorch training loop for one network in a child process. */
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface NetworkJob {
  task: 'classifier' | 'locator';
  /** The ONNX file to write in `runDirectory`, beside its checkpoint. */
  fileName: string;
  runDirectory: string;
  heldOutFold: number;
  stepCount: number;
  seed: number;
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
  const outputPath = path.join(job.runDirectory, job.fileName);
  const child = spawn(
    PYTHON,
    [
      path.join(TRAINING_DIRECTORY, 'train.py'),
      job.task,
      `--dataset=${job.runDirectory}`,
      `--checkpoint=${outputPath}.pt`,
      `--output=${outputPath}`,
      `--held-out-folds=${job.heldOutFold}`,
      `--steps=${job.stepCount}`,
      `--seed=${job.seed}`,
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
