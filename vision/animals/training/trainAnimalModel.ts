/** Rebuilds animal mode's committed files from content/ and labeled photos. */
import { formatReport } from '../../evaluation/formatReport';
import { assertModelFiles } from '../../pretrained/modelFiles';
import type { TrainingOptions } from '../../types';
import { type AnimalOutcome, calculateAnimalMetrics } from '../animalMetrics';
import { COMMITTED_MODEL_DIRECTORY, writeAnimalModel } from '../animalModel';
import { isSpeciesName, type Taxonomy } from '../taxonomy';
import { buildTaxonomy } from './buildTaxonomy';
import { extractSamples } from './extractSamples';
import { fitAnimalModel } from './fitAnimalModel';
import { listAnimalPhotos } from './listAnimalPhotos';
import { loadChecklist } from './loadChecklist';
import { loadDescriptions } from './loadDescriptions';
import { loadNetworkClasses } from './loadNetworkClasses';

/** Omits the targets, because half of the outcomes are of held-out taxa, and photos labeled only to a group. */
function formatCrossValidation(
  outcomes: AnimalOutcome[],
  taxonomy: Taxonomy,
  isSimulated: boolean,
): string {
  const selectedOutcomes = outcomes
    .filter(outcome => outcome.isFieldPhoto === isSimulated)
    .filter(({ lineage }) => lineage.length === 0 || isSpeciesName(lineage[0]));
  const metrics = calculateAnimalMetrics(selectedOutcomes, taxonomy)
    .filter(metric => metric.sampleCount > 0)
    .map(metric => ({ ...metric, target: null }));
  const subject = isSimulated ? 'simulated distant photos' : 'training photos';
  return `Cross-validation on ${subject}, half with their taxon held out:\n${formatReport(
    metrics,
  )}`;
}

export async function trainAnimalModel(
  options: TrainingOptions,
): Promise<void> {
  const {
    contentDirectory,
    modelDirectory,
    negativeDirectory,
    reportProgress,
  } = options;
  if (negativeDirectory === null) {
    throw new Error(
      '--negatives is required: a directory of photos with no animal',
    );
  }
  assertModelFiles(modelDirectory);
  const checklist = loadChecklist(contentDirectory);
  const photos = listAnimalPhotos(options, checklist);
  const taxonomy = buildTaxonomy({
    checklist,
    descriptions: loadDescriptions(contentDirectory),
    networkClasses: loadNetworkClasses(contentDirectory, modelDirectory),
    photoLabels: photos.flatMap(photo => photo.lineage.slice(0, 1)),
  });
  const samples = await extractSamples(photos, options);
  const { model, outcomes } = await fitAnimalModel(samples, taxonomy, options);
  const outputDirectory = options.outputDirectory ?? COMMITTED_MODEL_DIRECTORY;
  writeAnimalModel(outputDirectory, model);
  reportProgress(formatCrossValidation(outcomes, taxonomy, false));
  reportProgress(formatCrossValidation(outcomes, taxonomy, true));
  reportProgress(
    `Wrote ${taxonomy.size} taxa and ${model.head.length} head classes to ${outputDirectory}`,
  );
}
