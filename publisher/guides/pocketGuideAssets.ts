/** The PDFs of the pocket guides, one for each paper size. */
import { PAPER_SIZES, type PaperSize } from '../../src/types/guide';
import type { ContentSource } from '../content/contentSource';
import { createMediaKey, type MediaAsset } from '../media/mediaAsset';
import type { GuideFile } from './loadGuideFiles';
import { loadGuides } from './loadGuides';
import { composePocketGuide } from './pocketGuide/composePocketGuide';
import {
  POCKET_GUIDE_LAYOUT_VERSION,
  renderPocketGuide,
} from './pocketGuide/renderPocketGuide';

export function createPocketGuideAsset(
  source: ContentSource,
  guide: GuideFile,
  paperSize: PaperSize,
): MediaAsset {
  const pocketGuide = composePocketGuide(source, guide);
  return {
    key: createMediaKey(
      `guides/${guide.id}-${paperSize}`,
      [POCKET_GUIDE_LAYOUT_VERSION, pocketGuide],
      'pdf',
    ),
    render: () => renderPocketGuide(pocketGuide, paperSize),
  };
}

export function listPocketGuideAssets(source: ContentSource): MediaAsset[] {
  return source
    .loadOnce(loadGuides)
    .guides.filter(({ section }) => section === 'pocket')
    .flatMap(guide =>
      PAPER_SIZES.map(paperSize =>
        createPocketGuideAsset(source, guide, paperSize),
      ),
    );
}
