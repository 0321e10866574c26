/** Offers to copy the species and substrate of the previous entry into a new one. */
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { findRepeatedFields } from '../../../domain/journal/repeatedFields';
import { SUBSTRATE_LABELS } from '../../../domain/labels';
import { useJournalEntries } from '../../../hooks/useJournalEntries';
import type { JournalFormValues } from '../../../types/journal';
import Chip from '../../common/Chip';
import ChipGroup from '../../common/ChipGroup';

export default function RepeatFieldsChip(): ReactElement | null {
  const { control, setValue } = useFormContext<JournalFormValues>();
  const [observedAt, species, substrate] = useWatch({
    control,
    name: ['observedAt', 'species', 'substrate'],
  });
  const [previousEntry] = useJournalEntries();
  const fields = findRepeatedFields(previousEntry, {
    observedAt,
    species,
    substrate,
  });
  const summary = [
    fields.species?.speciesName,
    fields.substrate && SUBSTRATE_LABELS[fields.substrate],
  ]
    .filter(Boolean)
    .join(' · ');

  function handlePress(): void {
    setValue('species', fields.species ?? species, {
      shouldValidate: fields.species !== null,
    });
    setValue('substrate', fields.substrate ?? substrate);
  }

  if (summary === '') {
    return null;
  }
  return (
    <ChipGroup>
      <Chip
        role="button"
        icon="repeat"
        label={`Same as last note: ${summary}`}
        onPress={handlePress}
      />
    </ChipGroup>
  );
}
