/** The editor's form. Its values are mirrored into a persisted draft whenever they differ from the saved entry. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  areFormValuesEqual,
  convertEntryToFormValues,
  createEmptyFormValues,
  journalFormSchema,
} from '../domain/journal/journalForm';
import { useAppStore } from '../store/hooks';
import { discardDraft, updateDraft } from '../store/journal/entryThunks';
import {
  selectJournalDraft,
  selectJournalEntry,
} from '../store/journal/journalSelectors';
import { selectSettings } from '../store/settingsSlice';
import type { RootState } from '../store/types';
import {
  journalFormValuesSchema,
  type EntrySpecies,
  type JournalFormValues,
} from '../types/journal';

export type JournalForm = UseFormReturn<JournalFormValues>;

interface InitialValues {
  savedValues: JournalFormValues;
  defaultValues: JournalFormValues;
}

function createInitialValues(
  state: RootState,
  entryId: string,
  species: EntrySpecies | null,
): InitialValues {
  const entry = selectJournalEntry(state, entryId);
  const draftValues = selectJournalDraft(state, entryId)?.values;
  const { unitSystem } = draftValues ?? selectSettings(state);
  const savedValues = entry
    ? convertEntryToFormValues(entry, unitSystem)
    : createEmptyFormValues(species, unitSystem);
  return { savedValues, defaultValues: draftValues ?? savedValues };
}

/** `initialSpecies` applies only to an entry that is neither saved nor drafted. */
export function useJournalForm(
  entryId: string,
  initialSpecies: EntrySpecies | null,
): JournalForm {
  const store = useAppStore();
  const [{ savedValues, defaultValues }] = useState(() =>
    createInitialValues(store.getState(), entryId, initialSpecies),
  );
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(journalFormSchema),
  });
  const { subscribe } = form;

  useEffect(() => {
    let previousValues = defaultValues;
    return subscribe({
      formState: { values: true },
      callback: formState => {
        // The form mutates its values, so the store needs the copy that parsing makes.
        const values = journalFormValuesSchema.parse(formState.values);
        // A blur also notifies, and must not recreate a draft that a save has removed.
        if (areFormValuesEqual(values, previousValues)) {
          return;
        }
        previousValues = values;
        store.dispatch(
          areFormValuesEqual(values, savedValues)
            ? discardDraft(entryId)
            : updateDraft({ entryId, values }),
        );
      },
    });
  }, [defaultValues, entryId, savedValues, store, subscribe]);

  return form;
}
