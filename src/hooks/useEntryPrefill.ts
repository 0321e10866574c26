/** Applies the species and observation from the editor's route params, once for each observation. */
import { useEffect, useEffectEvent } from 'react';
import { UNIDENTIFIED_SPECIES } from '../domain/journal/entrySpecies';
import { applyObservation } from '../domain/journal/journalForm';
import type { EntrySpecies } from '../types/journal';
import type { Observation } from '../types/observation';
import { useAppNavigation } from './useAppNavigation';
import type { EntryPhotos } from './useEntryPhotos';
import type { JournalForm } from './useJournalForm';

export function useEntryPrefill(
  form: JournalForm,
  photos: EntryPhotos,
  species: EntrySpecies | null,
  observation: Observation | undefined,
): void {
  const navigation = useAppNavigation();
  const applyPrefill = useEffectEvent((newObservation: Observation) => {
    const { photo, journalEntryId, source } = newObservation;
    const values = applyObservation(form.getValues(), newObservation);
    const isNewEntry = journalEntryId === undefined;
    const isIdentified = species !== null && species !== UNIDENTIFIED_SPECIES;
    const cameraTime = photo?.origin === 'camera' ? photo.capturedAt : null;
    form.reset({
      ...values,
      species: isIdentified ? species : values.species ?? species,
      source: isNewEntry ? source : values.source,
      observedAt: isNewEntry && cameraTime ? cameraTime : values.observedAt,
    });
    if (photo && photo.origin !== 'journal') {
      photos.addPhotos([photo]);
    }
    // A remounted form loads the draft, and must not apply the observation over it.
    navigation.setParams({ speciesId: undefined, observation: undefined });
  });

  useEffect(() => {
    if (observation) {
      applyPrefill(observation);
    }
  }, [observation]);
}
