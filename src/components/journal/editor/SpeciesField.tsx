/** The entry's species, which opens the species picker. */
import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { EntrySpecies, JournalFormValues } from '../../../types/journal';
import LinkCard from '../../common/LinkCard';
import EntryThumbnail from '../EntryThumbnail';
import FieldError from '../../common/FieldError';
import SpeciesPicker from './SpeciesPicker';

function SpeciesField(): ReactElement {
  const { field, fieldState } = useController<JournalFormValues, 'species'>({
    name: 'species',
  });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const species = field.value;

  function handleSelect(selectedSpecies: EntrySpecies): void {
    setIsPickerVisible(false);
    field.onChange(selectedSpecies);
  }

  return (
    <>
      <LinkCard
        picture={<EntryThumbnail speciesId={species?.speciesId} />}
        title={species?.speciesName ?? 'Choose an animal'}
        subtitle={species ? 'Change animal' : 'Required'}
        onPress={() => setIsPickerVisible(true)}
      />
      <FieldError message={fieldState.error?.message} />
      {isPickerVisible && (
        <SpeciesPicker
          onSelect={handleSelect}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

export default memo(SpeciesField);
