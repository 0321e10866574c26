/** Lists every file that the publisher renders into media storage. */
import { getStatusPdfKey } from '../../src/domain/media/mediaChunks';
import type { ContentSource } from '../content/contentSource';
import { listPocketGuideAssets } from '../guides/pocketGuideAssets';
import { listPhotoAssets } from '../photos/loadImportedPhotos';
import { loadStatusPdfs } from './loadStatusPdfs';
import type { MediaAsset } from './mediaAsset';

function listStatusPdfAssets(source: ContentSource): MediaAsset[] {
  return source
    .loadOnce(loadStatusPdfs)
    .map(({ species, contentHash, render }) => ({
      key: getStatusPdfKey(species.id, contentHash),
      render,
    }));
}

export function listMediaAssets(source: ContentSource): MediaAsset[] {
  return [
    ...listStatusPdfAssets(source),
    ...listPocketGuideAssets(source),
    ...listPhotoAssets(source),
  ];
}
