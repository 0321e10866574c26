/** Selects and orders guides from the index: by topic, by species and in reading order. */
import { groups, sort } from 'd3-array';
import type {
  GuideDocument,
  GuideIndex,
  GuideSection,
  GuideSummary,
} from '../../types/guide';

export function groupGuidesByTopic(
  { guides }: GuideIndex,
  section: GuideSection,
): [topic: string, guides: GuideSummary[]][] {
  return groups(
    guides.filter(guide => guide.section === section),
    guide => guide.topic,
  );
}

export function findGuide(
  { guides }: GuideIndex,
  guideId: string,
): GuideSummary | null {
  return guides.find(({ id }) => id === guideId) ?? null;
}

export function listBeginnerGuides(index: GuideIndex): GuideSummary[] {
  return index.beginnerGuideIds.flatMap(
    guideId => findGuide(index, guideId) ?? [],
  );
}

export function findBeginnerStep(
  { beginnerGuideIds }: GuideIndex,
  guideId: string,
): GuideDocument['beginnerStep'] {
  const stepIndex = beginnerGuideIds.indexOf(guideId);
  return stepIndex === -1
    ? null
    : { stepNumber: stepIndex + 1, stepCount: beginnerGuideIds.length };
}

/** The next beginner step if there is one, else the next guide of the section that is not a step. */
export function findNextGuide(
  index: GuideIndex,
  guide: GuideSummary,
): GuideSummary | null {
  const { guides, beginnerGuideIds } = index;
  const step = findBeginnerStep(index, guide.id);
  if (step && step.stepNumber < step.stepCount) {
    return findGuide(index, beginnerGuideIds[step.stepNumber]);
  }
  const laterGuides = guides.slice(guides.indexOf(guide) + 1);
  return (
    laterGuides.find(
      ({ id, section }) =>
        section === guide.section && !beginnerGuideIds.includes(id),
    ) ?? null
  );
}

/** A guide with fewer species is more specific, so it comes first. */
export function listGuidesForSpecies(
  { guides }: GuideIndex,
  speciesId: string,
): GuideSummary[] {
  return sort(
    guides.filter(guide => guide.speciesIds.includes(speciesId)),
    guide => guide.speciesIds.length,
  );
}
