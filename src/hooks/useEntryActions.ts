/** Saves or deletes the entry being edited, guards unsaved changes, and closes the editor. */
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../context/DependencyContext';
import { showSavedEntry } from '../navigation/journalNavigation';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  deleteEntry,
  discardDraft,
  saveEntry,
} from '../store/journal/entryThunks';
import { selectJournalDraft } from '../store/journal/journalSelectors';
import type { ConfirmationOptions } from '../types/device';
import type { JournalFormValues } from '../types/journal';
import { useAppNavigation } from './useAppNavigation';
import type { EntryPhotos } from './useEntryPhotos';

interface EntryActions {
  hasUnsavedChanges: boolean;
  isBusy: boolean;
  hasSaveFailed: boolean;
  saveValues(values: JournalFormValues): void;
  requestDeletion(): Promise<void>;
}

const DISCARD_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: 'What you have not saved will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const DELETE_CONFIRMATION: ConfirmationOptions = {
  title: 'Delete this note?',
  message: 'The note and its photos will be removed from this phone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep note',
  isDestructive: true,
};

export function useEntryActions(
  entryId: string,
  photos: EntryPhotos,
): EntryActions {
  const { dialog } = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasUnsavedChanges = useAppSelector(
    state => selectJournalDraft(state, entryId) !== undefined,
  );
  const saving = useMutation({
    mutationFn: (values: JournalFormValues) =>
      dispatch(saveEntry({ entryId, values }, photos.sourcePaths)),
  });
  const deletion = useMutation({
    mutationFn: () => dispatch(deleteEntry(entryId)),
    onError: () =>
      dialog.showMessage(
        'Not deleted',
        'The phone’s storage could not be written. Try again.',
      ),
  });
  const isFinished = saving.isSuccess || deletion.isSuccess;
  const isBusy = saving.isPending || deletion.isPending || isFinished;

  usePreventRemove(hasUnsavedChanges && !isFinished, async ({ data }) => {
    if (!isBusy && (await dialog.requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
      dispatch(discardDraft(entryId));
    }
  });

  // Navigating in an effect lets the guard above be lifted first.
  useEffect(() => {
    if (saving.isSuccess) {
      showSavedEntry(navigation);
    } else if (deletion.isSuccess) {
      navigation.goBack();
    }
  }, [saving.isSuccess, deletion.isSuccess, navigation]);

  async function requestDeletion(): Promise<void> {
    if (await dialog.requestConfirmation(DELETE_CONFIRMATION)) {
      deletion.mutate();
    }
  }

  return {
    hasUnsavedChanges,
    isBusy,
    hasSaveFailed: saving.isError,
    saveValues: values => saving.mutate(values),
    requestDeletion,
  };
}
