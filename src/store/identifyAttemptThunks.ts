/** Runs and records identification attempts, and deletes old ones with their photos. */
import type { Catalog } from '../types/catalog';
import type { LocalImage, PixelRectangle } from '../types/device';
import type {
  IdentifierCandidate,
  IdentifyMode,
} from '../types/identification';
import type { IdentifyAttempt } from '../types/identifyAttempt';
import {
  describeIdentifyError,
  requestIdentification,
} from '../services/identifyService';
import {
  getTemporaryPhotoDirectory,
  storeTemporaryImage,
  type PhotoAdapters,
} from '../services/observationPhotoService';
import { findTaxon } from '../services/speciesService';
import {
  removeIdentifyAttempts,
  selectIdentifyAttempts,
  upsertIdentifyAttempt,
} from './identifyAttemptsSlice';
import type { AppThunk } from './types';

interface AttemptRequest {
  attemptId: string;
  photoPath: string;
  region: PixelRectangle;
  mode: IdentifyMode;
}

interface AttemptDependencies {
  device: PhotoAdapters;
  catalog: Catalog;
  backendUrl: string;
}

const MAX_UPLOAD_SIDE_PX = 1280;
const MAX_STORED_ATTEMPTS = 10;

async function createUploadImage(
  { fileSystem, imageProcessor }: PhotoAdapters,
  { photoPath, region }: AttemptRequest,
  fileName: string,
): Promise<LocalImage> {
  const croppedImage = await imageProcessor.cropImage(photoPath, region);
  try {
    const resizedImage = await imageProcessor.resizeImage(
      croppedImage.path,
      MAX_UPLOAD_SIDE_PX,
    );
    return await storeTemporaryImage(fileSystem, resizedImage, fileName);
  } finally {
    await fileSystem.deletePath(croppedImage.path);
  }
}

function addSpeciesIds(
  catalog: Catalog,
  candidates: IdentifierCandidate[],
): Promise<IdentifyAttempt['candidates']> {
  return Promise.all(
    candidates.map(async candidate => {
      const taxon = await findTaxon(catalog, candidate.scientificName);
      return {
        ...candidate,
        speciesId: taxon?.rank === 'species' ? taxon.species.id : null,
      };
    }),
  );
}

function deleteAttempts(attempts: IdentifyAttempt[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSystem }) => {
    const directory = getTemporaryPhotoDirectory(fileSystem);
    dispatch(removeIdentifyAttempts(attempts.map(attempt => attempt.id)));
    // A photo that cannot be deleted now is deleted at the next launch.
    await Promise.allSettled(
      attempts.map(attempt =>
        fileSystem.deletePath(`${directory}/${attempt.imageUri}`),
      ),
    );
  };
}

/** `cutoffTime` is ISO 8601 in UTC. */
export function deleteAttemptsBefore(
  cutoffTime: string,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      deleteAttempts(
        selectIdentifyAttempts(getState()).filter(
          attempt => attempt.createdAt < cutoffTime,
        ),
      ),
    );
}

export function runIdentifyAttempt(
  request: AttemptRequest,
  { device, catalog, backendUrl }: AttemptDependencies,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { attemptId, mode } = request;
    const attempt: IdentifyAttempt = {
      id: attemptId,
      createdAt: new Date().toISOString(),
      mode,
      imageUri: `${attemptId}.jpg`,
      status: 'pending',
      candidates: [],
      error: null,
    };
    dispatch(upsertIdentifyAttempt(attempt));
    try {
      const image = await createUploadImage(device, request, attempt.imageUri);
      const candidates = await requestIdentification(device.fileSystem, {
        backendUrl,
        imagePath: image.path,
        mode,
      });
      dispatch(
        upsertIdentifyAttempt({
          ...attempt,
          status: 'done',
          candidates: await addSpeciesIds(catalog, candidates),
        }),
      );
    } catch (error) {
      dispatch(
        upsertIdentifyAttempt({
          ...attempt,
          status: 'failed',
          error: describeIdentifyError(error),
        }),
      );
    }
    await dispatch(
      deleteAttempts(
        selectIdentifyAttempts(getState()).slice(MAX_STORED_ATTEMPTS),
      ),
    );
  };
}
