/** Display rules for catalog photos: the cover photo, the credit and cropping. */
import type { CatalogPhoto } from '../../types/photo';

const MIN_VISIBLE_FRACTION = 0.87;

/** The photo for a subject's list row and hero. */
export function findCoverPhoto<Photo extends CatalogPhoto>(
  photos: readonly Photo[],
): Photo | undefined {
  return photos.find(photo => photo.kind !== 'print');
}

export function formatPhotoCredit({ author, license }: CatalogPhoto): string {
  return `${author} · ${license}`;
}

/** Whether filling the frame keeps enough of the photo for the animal to stay in view. */
export function isCroppable(
  { aspectRatio }: CatalogPhoto,
  frameAspectRatio: number,
): boolean {
  const visibleFraction = Math.min(
    aspectRatio / frameAspectRatio,
    frameAspectRatio / aspectRatio,
  );
  return visibleFraction >= MIN_VISIBLE_FRACTION;
}
