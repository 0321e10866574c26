/** Converts label probabilities to candidates at the taxonomic rank that the evidence supports. */
import {
  MAX_CANDIDATE_COUNT,
  type IdentifierCandidate,
} from '../../src/types/identification';
import { calculateSum } from '../statistics/vectors';
import type { FootprintLabel } from './modelMetadata';

interface LabelNode {
  label: FootprintLabel;
  /** Includes the probabilities of `children`. */
  probability: number;
  children: LabelNode[];
}

/** A group is replaced by its members when one has this probability, or this share of the group's. */
const MIN_MEMBER_PROBABILITY = 0.45;
const MIN_MEMBER_SHARE = 0.8;
/** No photos exist to calibrate these labels on, so they stay below the low-confidence threshold. */
const MAX_RENDER_ONLY_CONFIDENCE = 0.35;
const MIN_CONFIDENCE = 0.02;
const MIN_FOOTPRINT_PROBABILITY = 0.2;

function buildLabelTree(
  labels: readonly FootprintLabel[],
  probabilities: readonly number[],
): LabelNode[] {
  const buildChildren = (parent: string | null): LabelNode[] =>
    labels
      .filter(label => label.parent === parent)
      .map(label => {
        const children = buildChildren(label.scientificName);
        const probability = calculateSum([
          probabilities[labels.indexOf(label)],
          ...children.map(child => child.probability),
        ]);
        return { label, probability, children };
      });
  return buildChildren(null);
}

function selectRank(node: LabelNode): LabelNode[] {
  const minProbability = Math.min(
    MIN_MEMBER_PROBABILITY,
    MIN_MEMBER_SHARE * node.probability,
  );
  return node.children.some(child => child.probability >= minProbability)
    ? node.children.flatMap(selectRank)
    : [node];
}

function createCandidate({
  label,
  probability,
}: LabelNode): IdentifierCandidate {
  const { scientificName, name, reason, forms, photoCount } = label;
  const isRenderOnly = forms.length > 0 && photoCount === 0;
  return {
    scientificName,
    name,
    reason,
    confidence: Math.min(
      probability,
      isRenderOnly ? MAX_RENDER_ONLY_CONFIDENCE : 1,
    ),
  };
}

/** `probabilities` is indexed like `labels`. Candidates are disjoint, so their confidences are additive. */
export function selectCandidates(
  labels: readonly FootprintLabel[],
  probabilities: readonly number[],
): IdentifierCandidate[] {
  const roots = buildLabelTree(labels, probabilities);
  if (
    calculateSum(roots.map(root => root.probability)) <
    MIN_FOOTPRINT_PROBABILITY
  ) {
    return [];
  }
  return roots
    .flatMap(selectRank)
    .map(createCandidate)
    .filter(candidate => candidate.confidence >= MIN_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_CANDIDATE_COUNT);
}
