/** Loads the guides and checks them against the rest of content/. */
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { loadSpecies } from '../species/loadSpecies';
import { loadFootprintRecords } from '../tracks/loadFootprintRecords';
import { checkGuide, type KnownIds } from './checkGuide';
import { loadFigures } from './loadFigures';
import { loadGuideFiles, type GuideFiles } from './loadGuideFiles';

export function loadGuides(source: ContentSource): GuideFiles {
  const guideFiles = loadGuideFiles(source);
  const knownIds: KnownIds = {
    species: new Set(source.loadOnce(loadSpecies).species.map(({ id }) => id)),
    guide: new Set(guideFiles.guides.map(({ id }) => id)),
    figure: source.loadOnce(loadFigures),
    footprint: source.loadOnce(loadFootprintRecords),
  };
  assertNoIssues(
    guideFiles.guides.flatMap(guide => checkGuide(guide, knownIds)),
  );
  return guideFiles;
}
