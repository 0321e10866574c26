/** One classifier's prediction for a photo, summed over the tree of taxa. */
import type { SpeciesType } from '../../src/types/species';
import { calculateSoftmax } from '../statistics/softmax';
import { calculateSum } from '../statistics/vectors';
import type { Taxon } from './taxonomy';

/** Classes below this probability are ignored. */
export const MIN_PROBABILITY = 0.001;

/** Maps a classifier's class indexes to taxa. */
export interface ClassMapping {
  taxonByClass: ReadonlyMap<number, Taxon>;
  /** The mapped taxa and their ancestors. */
  coveredTaxa: ReadonlySet<Taxon>;
}

export function createClassMapping(
  entries: [classIndex: number, taxon: Taxon][],
): ClassMapping {
  return {
    taxonByClass: new Map(entries),
    coveredTaxa: new Set(entries.flatMap(([, taxon]) => taxon.lineage)),
  };
}

export class TaxonDistribution {
  /** In descending order of probability, which here excludes a taxon's descendants. */
  readonly entries: { taxon: Taxon; probability: number }[];
  readonly maxLogit: number;

  /** `logits` is empty for a classifier that did not run. */
  constructor(readonly mapping: ClassMapping, logits: ArrayLike<number>) {
    const probabilities = new Map<Taxon, number>();
    let maxLogit = 0;
    calculateSoftmax(logits).forEach((probability, classIndex) => {
      const taxon = mapping.taxonByClass.get(classIndex);
      if (taxon !== undefined && probability >= MIN_PROBABILITY) {
        probabilities.set(taxon, (probabilities.get(taxon) ?? 0) + probability);
        maxLogit = Math.max(maxLogit, logits[classIndex]);
      }
    });
    this.maxLogit = maxLogit;
    this.entries = [...probabilities]
      .map(([taxon, probability]) => ({ taxon, probability }))
      .sort((first, second) => second.probability - first.probability);
  }

  private sumProbabilities(isIncluded: (taxon: Taxon) => boolean): number {
    return calculateSum(
      this.entries
        .filter(entry => isIncluded(entry.taxon))
        .map(entry => entry.probability),
    );
  }

  /** Includes the taxon's descendants. */
  getProbability(taxon: Taxon): number {
    return this.sumProbabilities(other => other.lineage.includes(taxon));
  }

  /** The probability of classes that name a wider group, as ImageNet's "zebra" does for a plains zebra. */
  getAncestorProbability(taxon: Taxon): number {
    return this.sumProbabilities(
      other => other !== taxon && taxon.lineage.includes(other),
    );
  }

  getTypeProbability(type: SpeciesType): number {
    return this.sumProbabilities(other => other.type === type);
  }
}
