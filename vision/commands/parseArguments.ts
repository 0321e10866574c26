/** Parses the arguments of the train and eval commands. */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import {
  type IdentifyMode,
  identifyModeSchema,
} from '../../src/types/identification';
import { findNearestEntry } from '../dataset/labeledPhotos';
import { getModelDirectory } from '../pretrained/modelFiles';
import type { TrainingOptions } from '../types';

const USAGE = `Usage:
  npm run eval -- --mode print|animal PHOTO_DIRECTORY [--negatives DIRECTORY]
    [--min-accuracy FRACTION]
  npm run train -- --mode print|animal PHOTO_DIRECTORY [--negatives DIRECTORY]
    [--seed N] [--steps N] [--cache DIRECTORY] [--output DIRECTORY]`;

const directorySchema = z.string().transform(value => path.resolve(value));

const flagsSchema = z.object({
  mode: identifyModeSchema,
  negatives: directorySchema.optional(),
  'min-accuracy': z.coerce.number().min(0).max(1).default(0),
  cache: directorySchema.optional(),
  output: directorySchema.optional(),
  seed: z.coerce.number().int().min(0).default(1),
  steps: z.coerce.number().int().min(1).optional(),
});

interface CommandArguments {
  mode: IdentifyMode;
  /** The minimum value that eval accepts in the first row of its report. */
  minAccuracy: number;
  options: TrainingOptions;
}

/** Without --negatives, uses the nearest directory named `negativeDirectoryName` above the photos. */
export function parseArguments(
  args: string[],
  negativeDirectoryName: string,
): CommandArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(flagsSchema.shape).map(name => [name, { type: 'string' }]),
    ),
  });
  const { data: flags, error } = flagsSchema.safeParse(values);
  if (error) {
    throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  }
  if (positionals.length !== 1) {
    throw new Error(
      `expected one PHOTO_DIRECTORY, received ${positionals.length}\n${USAGE}`,
    );
  }
  const photoDirectory = path.resolve(positionals[0]);
  return {
    mode: flags.mode,
    minAccuracy: flags['min-accuracy'],
    options: {
      photoDirectory,
      negativeDirectory:
        flags.negatives ??
        findNearestEntry(photoDirectory, negativeDirectoryName),
      contentDirectory: path.resolve('content'),
      modelDirectory: getModelDirectory(),
      cacheDirectory: flags.cache ?? path.resolve('build/training', flags.mode),
      outputDirectory: flags.output ?? null,
      seed: flags.seed,
      stepCount: flags.steps ?? null,
      reportProgress: console.log,
    },
  };
}
