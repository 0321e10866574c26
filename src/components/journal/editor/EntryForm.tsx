/** The journal editor's form: its fields, header buttons and save errors. */
import { useRef, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { useEntryActions } from '../../../hooks/useEntryActions';
import { useEntryPhotos } from '../../../hooks/useEntryPhotos';
import { useEntryPrefill } from '../../../hooks/useEntryPrefill';
import { useJournalForm } from '../../../hooks/useJournalForm';
import { useAppSelector } from '../../../store/hooks';
import { selectJournalEntry } from '../../../store/journal/journalSelectors';
import type { EntrySpecies, JournalFormValues } from '../../../types/journal';
import type { Observation } from '../../../types/observation';
import Notice from '../../common/Notice';
import ScrollScreen from '../../common/ScrollScreen';
import Section from '../../common/Section';
import CoordinatesField from './CoordinatesField';
import EditorHeaderButtons from './EditorHeaderButtons';
import EntryTextField from './EntryTextField';
import ObservedAtField from './ObservedAtField';
import PhotosField from './PhotosField';
import RepeatFieldsChip from './RepeatFieldsChip';
import SavedEntryActions from './SavedEntryActions';
import SpeciesField from './SpeciesField';
import TrackFields from './TrackFields';

interface EntryFormProps {
  entryId: string;
  species: EntrySpecies | null;
  observation: Observation | undefined;
}

const SAVE_ERROR_MESSAGE =
  'The phone’s storage may be full. Your note is still here: free some space, then save again.';

export default function EntryForm({
  entryId,
  species,
  observation,
}: EntryFormProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const savedEntry = useAppSelector(state =>
    selectJournalEntry(state, entryId),
  );
  const form = useJournalForm(entryId, species);
  const photos = useEntryPhotos(entryId, form);
  const actions = useEntryActions(entryId, photos);
  useEntryPrefill(form, photos, species, observation);

  /** The form focuses an invalid text input itself; the other fields are at the top. */
  function handleInvalid(errors: FieldErrors<JournalFormValues>): void {
    if (errors.species || errors.observedAt) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  function handleValid(values: JournalFormValues): void {
    Keyboard.dismiss();
    actions.saveValues(values);
  }

  return (
    <FormProvider {...form}>
      <EditorHeaderButtons
        title={savedEntry ? 'Edit note' : 'New note'}
        isBusy={actions.isBusy || photos.isImporting}
        onSave={form.handleSubmit(handleValid, handleInvalid)}
      />
      <ScrollScreen
        scrollRef={scrollRef}
        footer={
          actions.hasSaveFailed && (
            <Notice
              tone="error"
              title="Not saved"
              message={SAVE_ERROR_MESSAGE}
            />
          )
        }
      >
        <SpeciesField />
        {!savedEntry && <RepeatFieldsChip />}
        <EntryTextField />
        <Section title="When and where">
          <ObservedAtField />
          <CoordinatesField />
        </Section>
        <PhotosField entryId={entryId} photos={photos} />
        <TrackFields />
        {savedEntry && (
          <SavedEntryActions
            entry={savedEntry}
            hasUnsavedChanges={actions.hasUnsavedChanges}
            onDelete={actions.requestDeletion}
          />
        )}
      </ScrollScreen>
    </FormProvider>
  );
}
