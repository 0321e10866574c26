/** Evaluates the committed footprint model on labeled photos, photos of no footprint and fresh renders. */
import { LOW_CONFIDENCE_THRESHOLD } from '../../src/types/identification';
import { createProportionMetric, type Metric } from '../evaluation/metrics';
import type {
  DecodedImage,
  EvaluationOptions,
  ImageClassifier,
} from '../types';
import { CROP_SIZE } from './crops';
import { loadRenderClasses, renderCrop } from './dataset/renderedSamples';
import {
  createFootprintMetrics,
  type FootprintTargets,
  type PhotoResult,
} from './footprintMetrics';
import {
  decodePhoto,
  frameFootprint,
  listFootprintPhotos,
  type DecodedPhoto,
} from './footprintPhotos';
import { loadFootprintClassifier } from './loadFootprintClassifier';
import {
  COMMITTED_MODEL_DIRECTORY,
  readModelMetadata,
  type FootprintLabel,
} from './modelMetadata';
import { createRandom } from '../statistics/random';

const FRAMED_TARGETS: FootprintTargets = {
  family: { min: 0.8 },
  topThree: { min: 0.85 },
  confidentFamily: { min: 0.7 },
};
const WHOLE_PHOTO_TARGETS: FootprintTargets = { family: { min: 0.65 } };
const RENDERS_PER_FORM = 8;
const SIMULATION_SEED = 0;

async function classifyPhotos(
  classifier: ImageClassifier,
  photoDirectory: string,
  selectImage: (photo: DecodedPhoto) => Promise<DecodedImage> = async photo =>
    photo.image,
): Promise<PhotoResult[]> {
  const results: PhotoResult[] = [];
  for (const photo of listFootprintPhotos(photoDirectory)) {
    const image = await selectImage(await decodePhoto(photo));
    results.push({
      label: photo.label,
      candidates: await classifier.classifyImage(image),
    });
  }
  return results;
}

async function evaluateNegatives(
  classifier: ImageClassifier,
  negativeDirectory: string,
): Promise<Metric> {
  const results = await classifyPhotos(classifier, negativeDirectory);
  return createProportionMetric(
    'No print: any candidate at 0.4 or more',
    results.map(({ candidates }) =>
      candidates.some(
        ({ confidence }) => confidence >= LOW_CONFIDENCE_THRESHOLD,
      ),
    ),
    { max: 0.05 },
  );
}

async function evaluateRenderOnlyForms(
  classifier: ImageClassifier,
  labels: readonly FootprintLabel[],
  contentDirectory: string,
): Promise<Metric[]> {
  const random = createRandom(SIMULATION_SEED);
  const ranks: number[] = [];
  for (const label of labels.filter(({ photoCount }) => photoCount === 0)) {
    for (const renderClass of loadRenderClasses(contentDirectory, [
      label,
    ]).filter(({ name }) => label.forms.includes(name))) {
      for (let renderIndex = 0; renderIndex < RENDERS_PER_FORM; renderIndex++) {
        const { pixels } = renderCrop(random, renderClass, []);
        const candidates = await classifier.classifyImage({
          width: CROP_SIZE,
          height: CROP_SIZE,
          pixels,
        });
        ranks.push(
          candidates.findIndex(
            candidate => candidate.scientificName === label.scientificName,
          ),
        );
      }
    }
  }
  return [
    createProportionMetric(
      'Simulated, forms without photos: top 1',
      ranks.map(rank => rank === 0),
    ),
    createProportionMetric(
      'Simulated, forms without photos: top 3',
      ranks.map(rank => rank >= 0),
    ),
  ];
}

export async function evaluateFootprintModel(
  options: EvaluationOptions,
): Promise<Metric[]> {
  const { photoDirectory, negativeDirectory, reportProgress } = options;
  const { labels } = readModelMetadata(COMMITTED_MODEL_DIRECTORY);
  const classifier = await loadFootprintClassifier();
  reportProgress('Scoring framed photos');
  const framedResults = await classifyPhotos(
    classifier,
    photoDirectory,
    frameFootprint,
  );
  reportProgress('Scoring whole photos');
  const wholeResults = await classifyPhotos(classifier, photoDirectory);
  reportProgress('Scoring photos of no print and fresh renders');
  return [
    ...createFootprintMetrics('Framed', labels, framedResults, FRAMED_TARGETS),
    ...createFootprintMetrics(
      'Whole photo',
      labels,
      wholeResults,
      WHOLE_PHOTO_TARGETS,
    ),
    ...(negativeDirectory
      ? [await evaluateNegatives(classifier, negativeDirectory)]
      : []),
    ...(await evaluateRenderOnlyForms(
      classifier,
      labels,
      options.contentDirectory,
    )),
  ];
}
