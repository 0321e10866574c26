/** What the vision commands share: the model directory and error reporting. */
import path from 'node:path';

export function getModelDirectory(): string {
  return path.resolve(process.env.MODEL_DIRECTORY || 'build/models');
}

/** Runs `command`, printing a failure's message and setting a non-zero exit code. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
