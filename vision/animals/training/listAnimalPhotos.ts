/** Lists the photos to train or evaluate on, with their true taxa. */
import {
  type LabeledPhoto,
  listLabeledPhotos,
} from '../../dataset/labeledPhotos';
import type { EvaluationOptions } from '../../types';
import type { Checklist } from './loadChecklist';
import { loadLabelOverrides } from './loadLabelOverrides';

export interface AnimalPhoto extends LabeledPhoto {
  /** The label's accepted name, genus and family. Empty for a photo of no animal. */
  lineage: string[];
}

export function listAnimalPhotos(
  { contentDirectory, photoDirectory, negativeDirectory }: EvaluationOptions,
  checklist: Checklist,
): AnimalPhoto[] {
  const overrides = loadLabelOverrides(contentDirectory, 'photos');
  const negativePhotos = negativeDirectory
    ? listLabeledPhotos(negativeDirectory)
    : [];
  return [
    ...listLabeledPhotos(photoDirectory).map(photo => ({
      ...photo,
      lineage: checklist.resolveLineage(
        overrides.get(photo.label) ?? photo.label,
      ),
    })),
    ...negativePhotos.map(photo => ({ ...photo, lineage: [] })),
  ];
}
