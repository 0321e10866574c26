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
import { assertPythonReady, trainNetwork } from './trainNetwork';

const FOLD_COUNT = 8;
/** Classifier `n` holds out fold `n`, so together they learn from every photo and each can be calibrated. */
const CLASSIFIER_FILE_NAMES = [
  'classifier-0.onnx',
  'classifier-1.onnx',
  'classifier-2.onnx',
];
const PRETRAINING_WORKER_COUNT = 3;
const PRETRAINING_STEP_COUNT = 7500;
const FINE_TUNING_STEP_COUNT = 3000;
const LOCATOR_STEP_COUNT = 11000;
const RENDERED_CROP_COUNT = 140000;
const RENDERED_SCENE_COUNT = 20000;
const PHOTO_SCENE_COUNT = 35000;

/** `--steps` sets the pretraining steps, and every other count follows in proportion. */
function scaleCount(defaultCount: number, stepCount: number): number {
  return Math.ceil((defaultCount * stepCount) / PRETRAINING_STEP_COUNT);
}

function loadTrainingData(options: TrainingOptions): {
  labels: FootprintLabel[];
  photos: TrainingPhoto[];
} {
  const { photoDirectory, negativeDirectory } = options;
  const rows = loadLabelRows(options.contentDirectory);
  const footprintPhotos = listFootprintPhotos(photoDirectory).filter(
    photo => photo.box !== null,
  );
  if (footprintPhotos.length === 0) {
    throw new Error(
      `photoDirectory must contain photos listed in print-boxes.csv, received "${photoDirectory}"`,
    );
  }
  const unlistedPhoto = footprintPhotos.find(
    ({ label }) =>
      !rows.some(row => row.scientificName === label && row.forms.length > 0),
  );
  if (unlistedPhoto) {
    throw new Error(
      `label "${unlistedPhoto.label}" must have a row with forms in footprint-labels.csv`,
    );
  }
  const photos = [
    ...footprintPhotos,
    ...(negativeDirectory ? listFootprintPhotos(negativeDirectory) : []),
  ];
  const folds = assignFolds(photos, FOLD_COUNT, options.seed);
  return {
    labels: rows.map(row => ({
      ...row,
      photoCount: footprintPhotos.filter(
        ({ label }) => label === row.scientificName,
      ).length,
    })),
    photos: photos.map((photo, photoIndex) => ({
      ...photo,
      fold: folds[photoIndex],
    })),
  };
}

async function trainNetworks(
  runDirectory: string,
  stepCount: number,
  { seed, reportProgress }: TrainingOptions,
): Promise<void> {
  await trainNetwork(
    {
      task: 'locator',
      runDirectory,
      fileName: LOCATOR_FILE_NAME,
      stepCount: scaleCount(LOCATOR_STEP_COUNT, stepCount),
      seed,
      extraArguments: ['--held-out-folds=0'],
    },
    reportProgress,
  );
  await trainNetwork(
    {
      task: 'pretraining',
      runDirectory,
      fileName: 'pretrained.onnx',
      stepCount,
      seed,
      extraArguments: [`--workers=${PRETRAINING_WORKER_COUNT}`],
    },
    reportProgress,
  );
  const initialCheckpoint = path.join(runDirectory, 'pretrained.pt');
  await Promise.all(
    CLASSIFIER_FILE_NAMES.map((fileName, fold) =>
      trainNetwork(
        {
          task: 'fine-tuning',
          runDirectory,
          fileName,
          stepCount: scaleCount(FINE_TUNING_STEP_COUNT, stepCount),
          seed: seed + 1 + fold,
          extraArguments: [
            `--held-out-folds=${fold}`,
            `--initial-checkpoint=${initialCheckpoint}`,
          ],
        },
        reportProgress,
      ),
    ),
  );
}

export async function trainFootprintModel(
  options: TrainingOptions,
): Promise<void> {
  const { contentDirectory, seed, reportProgress } = options;
  const stepCount = options.stepCount ?? PRETRAINING_STEP_COUNT;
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
    renderedCropCount: scaleCount(RENDERED_CROP_COUNT, stepCount),
    renderedSceneCount: scaleCount(RENDERED_SCENE_COUNT, stepCount),
    photoSceneCount: scaleCount(PHOTO_SCENE_COUNT, stepCount),
  });
  await trainNetworks(runDirectory, stepCount, options);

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
