/** The entry's text with a character counter. Excess text is reported, never truncated. */
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  countCodePoints,
  findTextError,
} from '../../../domain/journal/journalForm';
import { formatNumber } from '../../../domain/units/formatNumber';
import {
  MAX_TEXT_LENGTH,
  type JournalFormValues,
} from '../../../types/journal';
import TextField from '../../common/TextField';

export default function EntryTextField(): ReactElement {
  const { field } = useController<JournalFormValues, 'text'>({ name: 'text' });
  const characterCount = formatNumber(countCodePoints(field.value));
  return (
    <TextField
      ref={field.ref}
      label="Note"
      placeholder="What did you find, and what was around it?"
      multiline
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={findTextError(field.value)}
      hint={`${characterCount} / ${formatNumber(MAX_TEXT_LENGTH)}`}
    />
  );
}
