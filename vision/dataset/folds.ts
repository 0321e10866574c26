/** Assigns photos to cross-validation folds without splitting a scene group. */
import { createHash } from 'node:crypto';
import type { LabeledPhoto } from './labeledPhotos';

/**
 * Returns each photo's fold index, from 0 to `foldCount - 1`. Each label's scene groups are spread
 * evenly over the folds, so holding out one fold holds out about `1 / foldCount` of every label.
 */
export function assignFolds(
  photos: readonly Pick<LabeledPhoto, 'label' | 'sceneGroup'>[],
  foldCount: number,
  seed: number,
): number[] {
  const shuffledPhotos = photos
    .map(({ label, sceneGroup }) => ({
      sceneGroup,
      sortKey: `${label}/${createHash('sha256')
        .update(`${seed}/${sceneGroup}`)
        .digest('hex')}`,
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const sceneGroups = new Set(shuffledPhotos.map(photo => photo.sceneGroup));
  const foldByGroup = new Map(
    [...sceneGroups].map((group, index) => [group, index % foldCount]),
  );
  return photos.map(photo => foldByGroup.get(photo.sceneGroup) ?? 0);
}
