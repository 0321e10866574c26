/** Builds the calibrator's input vector for each classifier's top taxa and their ancestors. */
import type { NetworkName } from '../pretrained/modelFiles';
import { calculateDotProduct } from '../statistics/vectors';
import type { HeadClass } from './animalModel';
import type { PhotoFeatures } from './extractFeatures';
import { calculateAnimalLogOdds } from './imagenetClasses';
import {
  type ClassMapping,
  createClassMapping,
  MIN_PROBABILITY,
  TaxonDistribution,
} from './TaxonDistribution';
import { getTaxon, isSpeciesName, type Taxon, type Taxonomy } from './taxonomy';

const TOP_TAXON_COUNT_PER_CLASSIFIER = 3;
/** Scales logits and logarithms to about the range of a probability. */
const LOGIT_SCALE = 0.2;

export interface TaxonEvidence {
  taxon: Taxon;
  evidence: Float32Array;
}

export type EvidenceCollector = (features: PhotoFeatures) => TaxonEvidence[];

export function calculateHeadScores(
  head: readonly HeadClass[],
  embedding: Float32Array,
): number[] {
  const input = embedding.map(Math.sqrt);
  return head.map(
    ({ weights, bias }) => calculateDotProduct(weights, input) + bias,
  );
}

function mapNetworkClasses(
  taxonomy: Taxonomy,
  networkName: NetworkName,
): ClassMapping {
  return createClassMapping(
    [...taxonomy.values()].flatMap(taxon =>
      taxon[networkName].map((classIndex): [number, Taxon] => [
        classIndex,
        taxon,
      ]),
    ),
  );
}

function mapHeadClasses(
  taxonomy: Taxonomy,
  head: readonly HeadClass[],
): ClassMapping {
  return createClassMapping(
    [...head.entries()]
      .filter(([, { scientificName }]) => scientificName !== '')
      .map(([classIndex, { scientificName }]) => [
        classIndex,
        getTaxon(taxonomy, scientificName),
      ]),
  );
}

/** The larger a taxon's genus and family, the more likely a photo shows a related species with no class. */
function summarizeTaxon(taxon: Taxon): number[] {
  const [, parent = taxon, family = parent] = taxon.lineage;
  return [
    Number(isSpeciesName(taxon.scientificName)),
    Number(family === taxon),
    LOGIT_SCALE * Math.log(parent.speciesCount),
    LOGIT_SCALE * Math.log(family.speciesCount),
    ...['mammal', 'bird', 'insect'].map(type => Number(taxon.type === type)),
  ];
}

function summarizeSupport(
  distribution: TaxonDistribution,
  taxon: Taxon,
): number[] {
  const probability = distribution.getProbability(taxon);
  const family = taxon.lineage[taxon.lineage.length - 1];
  return [
    Number(distribution.mapping.coveredTaxa.has(taxon)),
    probability,
    LOGIT_SCALE * Math.log1p(probability / MIN_PROBABILITY),
    distribution.getAncestorProbability(taxon),
    distribution.getProbability(family),
    distribution.getTypeProbability(taxon.type),
    distribution.entries[0]?.probability ?? 0,
    LOGIT_SCALE * distribution.maxLogit - 1,
  ];
}

export function createEvidenceCollector(
  taxonomy: Taxonomy,
  head: readonly HeadClass[],
): EvidenceCollector {
  const headMapping = mapHeadClasses(taxonomy, head);
  const imagenetMapping = mapNetworkClasses(taxonomy, 'imagenet');
  const birdMapping = mapNetworkClasses(taxonomy, 'bird');
  const insectMapping = mapNetworkClasses(taxonomy, 'insect');

  /** Unlike a probability, these are low for an out-of-distribution embedding. */
  function summarizeTypicality(headScores: number[], taxon: Taxon): number[] {
    let scoreRatio = -1;
    let projection = 0;
    let otherProjection = 0;
    for (const [classIndex, other] of headMapping.taxonByClass) {
      const { typicalScore } = head[classIndex];
      // Proportional to the whitened embedding's component along the class's direction.
      const classProjection =
        (headScores[classIndex] + typicalScore) / Math.sqrt(typicalScore);
      if (other.lineage.includes(taxon)) {
        scoreRatio = Math.max(
          scoreRatio,
          headScores[classIndex] / typicalScore,
        );
        projection = Math.max(projection, classProjection);
      } else {
        otherProjection = Math.max(otherProjection, classProjection);
      }
    }
    return [
      scoreRatio,
      LOGIT_SCALE * projection,
      Math.tanh(projection - otherProjection),
    ];
  }

  return features => {
    const headScores = calculateHeadScores(head, features.embedding);
    const distributions = {
      head: new TaxonDistribution(headMapping, headScores),
      imagenet: new TaxonDistribution(imagenetMapping, features.imagenetLogits),
      bird: new TaxonDistribution(birdMapping, features.birdLogits ?? []),
      insect: new TaxonDistribution(insectMapping, features.insectLogits ?? []),
    };
    const topTaxa = Object.values(distributions)
      .flatMap(({ entries }) =>
        entries.slice(0, TOP_TAXON_COUNT_PER_CLASSIFIER),
      )
      .flatMap(entry => entry.taxon.lineage);
    const photoEvidence = [
      Math.max(
        ...headScores.map((score, index) => score / head[index].typicalScore),
      ),
      LOGIT_SCALE * calculateAnimalLogOdds(features.imagenetLogits),
      features.wholeViewShare,
    ];
    return [...new Set(topTaxa)].map(taxon => ({
      taxon,
      evidence: Float32Array.of(
        ...photoEvidence,
        ...summarizeSupport(distributions.head, taxon),
        ...summarizeSupport(distributions.imagenet, taxon),
        ...summarizeSupport(
          taxon.type === 'insect' ? distributions.insect : distributions.bird,
          taxon,
        ),
        ...summarizeTypicality(headScores, taxon),
        ...summarizeTaxon(taxon),
      ),
    }));
  };
}
