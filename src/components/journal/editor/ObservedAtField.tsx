/** The entry's date, time and UTC offset. */
import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useDevice } from '../../../context/DependencyContext';
import {
  applyPickerDate,
  convertToPickerDate,
  formatTimestampDate,
  formatTimestampTime,
  formatUtcOffset,
  getUtcOffset,
  replaceUtcOffset,
  UTC_OFFSETS,
} from '../../../domain/time/timestamps';
import type { JournalFormValues } from '../../../types/journal';
import BottomSheet from '../../common/BottomSheet';
import Chip from '../../common/Chip';
import ChipGroup from '../../common/ChipGroup';
import FieldError from '../../common/FieldError';

function ObservedAtField(): ReactElement {
  const { DateTimePicker } = useDevice();
  const { field, fieldState } = useController<JournalFormValues, 'observedAt'>({
    name: 'observedAt',
  });
  const [picker, setPicker] = useState<'date' | 'time' | 'offset' | null>(null);
  const observedAt = field.value;
  const selectedOffset = getUtcOffset(observedAt);
  const dateLabel = formatTimestampDate(observedAt);
  const timeLabel = formatTimestampTime(observedAt);
  const offsetLabel = formatUtcOffset(selectedOffset);

  function handleChange(newObservedAt: string): void {
    setPicker(null);
    field.onChange(newObservedAt);
    field.onBlur();
  }

  return (
    <>
      <ChipGroup>
        <Chip
          role="button"
          icon="calendar-outline"
          label={dateLabel}
          accessibilityLabel={`Date, ${dateLabel}`}
          onPress={() => setPicker('date')}
        />
        <Chip
          role="button"
          icon="clock-outline"
          label={timeLabel}
          accessibilityLabel={`Time, ${timeLabel}`}
          onPress={() => setPicker('time')}
        />
        <Chip
          role="button"
          label={offsetLabel}
          accessibilityLabel={`Time zone, ${offsetLabel}`}
          onPress={() => setPicker('offset')}
        />
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
      {(picker === 'date' || picker === 'time') && (
        <DateTimePicker
          mode={picker}
          value={convertToPickerDate(observedAt)}
          onConfirm={date =>
            handleChange(applyPickerDate(observedAt, picker, date))
          }
          onCancel={() => setPicker(null)}
        />
      )}
      <BottomSheet
        title="Time zone of this note"
        isVisible={picker === 'offset'}
        onClose={() => setPicker(null)}
      >
        <ChipGroup role="radiogroup" aria-label="UTC offset">
          {UTC_OFFSETS.map(offset => (
            <Chip
              key={offset}
              role="radio"
              label={formatUtcOffset(offset)}
              isSelected={offset === selectedOffset}
              onPress={() => handleChange(replaceUtcOffset(observedAt, offset))}
            />
          ))}
        </ChipGroup>
      </BottomSheet>
    </>
  );
}

export default memo(ObservedAtField);
