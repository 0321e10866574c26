/** Trains print mode: prepares the dataset, trains the locator and the classifiers, and calibrates them. */
import { createHash } from 'node:crypto';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { assignFolds } from '../dataset/folds';
import type { TrainingOptions } from '../types';
import { calibrateModel } from './calibrateModel';
import { prepareDataset, type TrainingPhoto } from './dataset/prepareDataset';
import { listFootprintPhotos } from './footprintPhotos';
import { loadLabelRows } from './labels';
import {
  COMMITTED_MODEL_DIRECTORY,
  LOCATOR_FILE_NAME,
  METADATA_FILE_NAME,
  type FootprintLabel,
  type ModelMetadata,
} from './modelMetadata';
import { readFormFile } from './rendering/footShapes';
import {
  assertPythonReady,
  trainNetwork,
  type NetworkJob,
} from './trainNetwork';

const DEFAULT_STEP_COUNT = 12000;
const FOLD_COUNT = 8;
/** Classifier `n` holds out fold `n`, so together they learn from every photo and each can be calibrated. */
const CLASSIFIER_FILE_NAMES = [
  'classifier-0.onnx',
  'classifier-1.onnx',
  'classifier-2.onnx',
];
const LOCATOR_STEP_RATIO = 0.75;
const RENDERED_CROPS_PER_STEP = 12;
const RENDERED_SCENES_PER_STEP = 2;
const PHOTO_SCENES_PER_STEP = 3.5;

function loadTrainingData(options: TrainingOptions): {
  labels: FootprintLabel[];
  photos: TrainingPhoto[];
} {
  const { photoDirectory, negativeDirectory } = options;
  const rows = loadLabelRows(options.contentDirectory);
  const prints = listFootprintPhotos(photoDirectory).filter(
    photo => photo.box !== null,
  );
  if (prints.length === 0) {
    throw new Error(
      `no photo in ${photoDirectory} has a row in print-boxes.csv`,
    );
  }
  const unlisted = prints.find(
    ({ label }) =>
      !rows.some(row => row.scientificName === label && row.forms.length > 0),
  );
  if (unlisted) {
    throw new Error(
      `label "${unlisted.label}" needs a row with forms in footprint-labels.csv`,
    );
  }
  const photos = [
    ...prints,
    ...(negativeDirectory ? listFootprintPhotos(negativeDirectory) : []),
  ];
  const folds = assignFolds(photos, FOLD_COUNT, options.seed);
  return {
    labels: rows.map(row => ({
      ...row,
      photoCount: prints.filter(({ label }) => label === row.scientificName)
        .length,
    })),
    photos: photos.map((photo, photoIndex) => ({
      ...photo,
      fold: folds[photoIndex],
    })),
  };
}

function listNetworkJobs(
  runDirectory: string,
  stepCount: number,
  seed: number,
): NetworkJob[] {
  return [
    {
      task: 'locator',
      fileName: LOCATOR_FILE_NAME,
      runDirectory,
      heldOutFold: 0,
      stepCount: Math.ceil(stepCount * LOCATOR_STEP_RATIO),
      seed,
    },
    ...CLASSIFIER_FILE_NAMES.map(
      (fileName, fold): NetworkJob => ({
        task: 'classifier',
        fileName,
        runDirectory,
        heldOutFold: fold,
        stepCount,
        seed: seed + fold,
      }),
    ),
  ];
}

export async function trainFootprintModel(
  options: TrainingOptions,
): Promise<void> {
  const { contentDirectory, seed, reportProgress } = options;
  const stepCount = options.stepCount ?? DEFAULT_STEP_COUNT;
  const { labels, photos } = loadTrainingData(options);
  assertPythonReady();

  // Shards and checkpoints are reused only by a run with identical inputs.
  const drawings = labels
    .flatMap(label => label.forms)
    .map(form => readFormFile(contentDirectory, form));
  const inputHash = createHash('sha256')
    .update(JSON.stringify({ labels, photos, drawings, seed, stepCount }))
    .digest('hex');
  const runDirectory = path.join(
    options.cacheDirectory,
    `footprints-${inputHash.slice(0, 12)}`,
  );
  await prepareDataset({
    directory: runDirectory,
    contentDirectory,
    labels,
    photos,
    seed,
    reportProgress,
    renderedCropCount: stepCount * RENDERED_CROPS_PER_STEP,
    renderedSceneCount: stepCount * RENDERED_SCENES_PER_STEP,
    photoSceneCount: stepCount * PHOTO_SCENES_PER_STEP,
  });
  await Promise.all(
    listNetworkJobs(runDirectory, stepCount, seed).map(job =>
      trainNetwork(job, reportProgress),
    ),
  );

  reportProgress('Calibrating on the held-out folds');
  const metadata: ModelMetadata = {
    classifierFileNames: CLASSIFIER_FILE_NAMES,
    temperature: await calibrateModel(
      runDirectory,
      CLASSIFIER_FILE_NAMES,
      labels,
      photos,
    ),
    labels,
  };
  const outputDirectory = options.outputDirectory ?? COMMITTED_MODEL_DIRECTORY;
  mkdirSync(outputDirectory, { recursive: true });
  for (const fileName of [LOCATOR_FILE_NAME, ...CLASSIFIER_FILE_NAMES]) {
    copyFileSync(
      path.join(runDirectory, fileName),
      path.join(outputDirectory, fileName),
    );
  }
  writeFileSync(
    path.join(outputDirectory, METADATA_FILE_NAME),
    `${JSON.stringify(metadata, null, 2)}\n`,
  );
  reportProgress(`Wrote the footprint model to ${outputDirectory}`);
}
