/** Builds and filters the items of the footprint gallery. */
import {
  FOOTPRINT_SHAPES,
  type FootprintCandidate,
  type FootprintRecord,
} from '../../types/footprint';
import {
  UNIDENTIFIED_SPECIES_ID,
  type JournalEntry,
} from '../../types/journal';
import type { FootprintPhoto } from '../../types/photo';
import type {
  SpeciesIndex,
  SpeciesPresence,
  SpeciesSummary,
  SpeciesType,
} from '../../types/species';
import { calculateTypicalSizeMm, findLargerFoot } from './footSize';
import { moveOutOfRangeLast } from './similarSpecies';

/** `species` is null for a journal photo of an unidentified animal. */
export type GalleryItem = { key: string } & (
  | { kind: 'drawing'; species: SpeciesSummary; record: FootprintRecord }
  | { kind: 'catalogPhoto'; species: SpeciesSummary; photo: FootprintPhoto }
  | {
      kind: 'journalPhoto';
      species: SpeciesSummary | null;
      entryId: string;
      fileName: string;
    }
);

export type GalleryMedium = 'all' | 'drawings' | 'photos';

export interface GalleryFilter {
  medium: GalleryMedium;
  type: SpeciesType | null;
}

export const EMPTY_GALLERY_FILTER: GalleryFilter = {
  medium: 'all',
  type: null,
};

/** Orders by shape and then by descending length, so that similar footprints are adjacent. */
function sortByShape(
  candidates: readonly FootprintCandidate[],
): FootprintCandidate[] {
  return candidates
    .map(candidate => {
      const { shape, length } = findLargerFoot(candidate.record);
      return {
        candidate,
        shapeIndex: FOOTPRINT_SHAPES.indexOf(shape),
        lengthMm: calculateTypicalSizeMm(length),
      };
    })
    .sort(
      (first, second) =>
        first.shapeIndex - second.shapeIndex ||
        second.lengthMm - first.lengthMm,
    )
    .map(({ candidate }) => candidate);
}

export function createDrawingItems(
  candidates: readonly FootprintCandidate[],
  presence: SpeciesPresence | null,
): GalleryItem[] {
  return moveOutOfRangeLast(sortByShape(candidates), presence).map(
    candidate => ({ kind: 'drawing', key: candidate.species.id, ...candidate }),
  );
}

export function createCatalogPhotoItems(
  photos: readonly FootprintPhoto[],
  speciesById: SpeciesIndex['speciesById'],
): GalleryItem[] {
  return photos.flatMap(photo => {
    const species = speciesById.get(photo.speciesId);
    const key = `${photo.speciesId}/${photo.imageKey}`;
    return species ? { kind: 'catalogPhoto', key, species, photo } : [];
  });
}

/** Omits the entries of animals that leave no footprint. */
export function createJournalPhotoItems(
  entries: readonly JournalEntry[],
  speciesById: SpeciesIndex['speciesById'],
): GalleryItem[] {
  return entries.flatMap(({ id: entryId, speciesId, photoUris }) => {
    const species = speciesById.get(speciesId) ?? null;
    if (speciesId !== UNIDENTIFIED_SPECIES_ID && !species?.pawIllustrationKey) {
      return [];
    }
    return photoUris.map(fileName => ({
      kind: 'journalPhoto',
      key: fileName,
      species,
      entryId,
      fileName,
    }));
  });
}

export function restrictGalleryItems(
  items: readonly GalleryItem[],
  speciesIds: readonly string[],
): GalleryItem[] {
  const allowedIds = new Set(speciesIds);
  return items.filter(({ species }) => species && allowedIds.has(species.id));
}

function getMedium({ kind }: GalleryItem): GalleryMedium {
  return kind === 'drawing' ? 'drawings' : 'photos';
}

export function filterGalleryItems(
  items: readonly GalleryItem[],
  { medium, type }: GalleryFilter,
): GalleryItem[] {
  return items.filter(
    item =>
      (medium === 'all' || getMedium(item) === medium) &&
      (type === null || item.species?.type === type),
  );
}
