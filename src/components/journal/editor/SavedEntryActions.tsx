/** Share and Delete, for an entry that has been saved. */
import { useMemo, type ReactElement } from 'react';
import { useEntryExport } from '../../../hooks/useEntryExport';
import type { JournalEntry } from '../../../types/journal';
import AppText from '../../common/AppText';
import Button from '../../common/Button';
import ButtonRow from '../../common/ButtonRow';
import Section from '../../common/Section';
import SensitiveCoordinatesSwitch from '../SensitiveCoordinatesSwitch';

interface SavedEntryActionsProps {
  entry: JournalEntry;
  hasUnsavedChanges: boolean;
  onDelete: () => void;
}

export default function SavedEntryActions({
  entry,
  hasUnsavedChanges,
  onDelete,
}: SavedEntryActionsProps): ReactElement {
  const entryExport = useEntryExport(useMemo(() => [entry], [entry]));
  return (
    <Section title="Share or delete">
      <SensitiveCoordinatesSwitch entryExport={entryExport} />
      <ButtonRow>
        <Button
          label="Share note"
          variant="secondary"
          icon="share-variant-outline"
          isDisabled={hasUnsavedChanges || !entryExport.isReady}
          onPress={() => entryExport.startExport('text')}
        />
        <Button
          label="Delete note"
          variant="destructive"
          icon="trash-can-outline"
          onPress={onDelete}
        />
      </ButtonRow>
      {hasUnsavedChanges && (
        <AppText variant="caption" color="secondaryText">
          Save your changes to share this note.
        </AppText>
      )}
    </Section>
  );
}
