/** What the publisher's commands share: directory options, a progress bar and error reporting. */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import { ContentError } from '../content/ContentError';
import {
  createContentSource,
  type ContentSource,
} from '../content/contentSource';
import type { ProgressListener } from '../publishing/writeMediaAssets';

interface CommandOptions {
  source: ContentSource;
  outputDirectory: string;
}

export function parseCommandOptions(): CommandOptions {
  const { values } = parseArgs({
    options: {
      content: { type: 'string', default: 'content' },
      output: { type: 'string', default: process.env.MEDIA_DIRECTORY },
    },
  });
  return {
    source: createContentSource(path.resolve(values.content)),
    outputDirectory: path.resolve(
      values.output || path.join(values.content, '../build/media'),
    ),
  };
}

/** The bar appears with the first report, so a run with nothing to do prints none. */
export function createProgressListener(label: string): ProgressListener {
  const progressBar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}, about {eta_formatted} left`,
    etaBuffer: 200,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
    stopOnComplete: true,
  });
  return (completedCount, totalCount) => {
    if (completedCount === 1) {
      progressBar.start(totalCount, 0);
    }
    progressBar.update(completedCount);
  };
}

/** Content, option and file system errors are printed without a stack trace. */
export async function runCommand(
  executeCommand: () => Promise<void> | void,
): Promise<void> {
  try {
    await executeCommand();
  } catch (error) {
    const isExpected =
      error instanceof ContentError ||
      (error instanceof Error && 'code' in error);
    console.error(isExpected ? error.message : error);
    // An unfinished progress bar would keep the process alive.
    process.exit(1);
  }
}
