/** Checks one guide's links, figures, gallery species, syntax and length. */
import {
  parseImageSource,
  parseLinkTarget,
  TOOL_NAMES,
} from '../../src/domain/guides/guideReferences';
import { GAITS } from '../../src/types/observation';
import type { ContentIssue } from '../content/ContentError';
import { checkMeasurements } from './checkMeasurements';
import type { GuideFile } from './loadGuideFiles';

type IdSet = Pick<ReadonlySet<string>, 'has'>;

/** The ids that a guide may refer to. `footprint` holds the species that have a footprint record. */
export type KnownIds = Record<
  'species' | 'guide' | 'figure' | 'footprint',
  IdSet
>;

const MIN_ARTICLE_WORD_COUNT = 400;
const MAX_ARTICLE_WORD_COUNT = 900;

function checkLink(href: string, knownIds: KnownIds): string[] {
  const target = parseLinkTarget(href);
  if (!target) {
    return [
      `link "${href}" must be species:<id>, guide:<id>, tool:<${TOOL_NAMES.join(
        '|',
      )}> or an https URL`,
    ];
  }
  if ('id' in target && !knownIds[target.type].has(target.id)) {
    return [
      `link "${href}" is broken: no ${target.type} has the id "${target.id}"`,
    ];
  }
  return [];
}

function checkImage(source: string, knownIds: KnownIds): string[] {
  const image = parseImageSource(source);
  if (!image) {
    return [
      `image "${source}" must be figure:<id> or gait:<${GAITS.join('|')}>`,
    ];
  }
  if (image.type === 'figure' && !knownIds.figure.has(image.id)) {
    return [
      `image "${source}" is missing: guides/figures/${image.id}.json does not exist`,
    ];
  }
  return [];
}

function checkGallerySpecies(
  { section, species }: GuideFile,
  knownIds: KnownIds,
): string[] {
  if (section !== 'pocket') {
    return species.length > 0
      ? [`species is only valid in section "pocket", found it in "${section}"`]
      : [];
  }
  if (species.length === 0) {
    return ['species must list at least 1 species id, found 0'];
  }
  return species
    .filter(id => !knownIds.footprint.has(id))
    .map(id => `species item "${id}" has no record in tracks.csv`);
}

function checkWordCount({ section, wordCount }: GuideFile): string[] {
  const isInRange =
    wordCount >= MIN_ARTICLE_WORD_COUNT && wordCount <= MAX_ARTICLE_WORD_COUNT;
  return section === 'article' && !isInRange
    ? [
        `an article must have ${MIN_ARTICLE_WORD_COUNT} to ${MAX_ARTICLE_WORD_COUNT} words, found ${wordCount}`,
      ]
    : [];
}

export function checkGuide(
  guide: GuideFile,
  knownIds: KnownIds,
): ContentIssue[] {
  const messages = [
    ...guide.linkTargets.flatMap(href => checkLink(href, knownIds)),
    ...guide.imageSources.flatMap(source => checkImage(source, knownIds)),
    ...guide.unsupportedTags.map(
      tag => `the reader does not support <${tag}> elements`,
    ),
    ...checkGallerySpecies(guide, knownIds),
    ...checkMeasurements([guide.title, guide.summary, ...guide.sentences]),
    ...checkWordCount(guide),
  ];
  return messages.map(message => ({ fileName: guide.fileName, message }));
}
