/** Offers a photo's capture time when it differs from the entry's time. */
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  calculateMinutesBetween,
  formatTimestamp,
} from '../../../domain/time/timestamps';
import type { JournalFormValues } from '../../../types/journal';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

interface CaptureTimeNoticeProps {
  capturedAt: string;
}

const MIN_DIFFERENCE_MINUTES = 15;

export default function CaptureTimeNotice({
  capturedAt,
}: CaptureTimeNoticeProps): ReactElement | null {
  const { control, setValue } = useFormContext<JournalFormValues>();
  const observedAt = useWatch({ control, name: 'observedAt' });
  if (
    calculateMinutesBetween(capturedAt, observedAt) < MIN_DIFFERENCE_MINUTES
  ) {
    return null;
  }
  return (
    <Notice
      icon="calendar-clock-outline"
      message={`This photo was taken on ${formatTimestamp(capturedAt)}.`}
    >
      <Button
        label="Use the photo’s date"
        variant="secondary"
        onPress={() =>
          setValue('observedAt', capturedAt, { shouldValidate: true })
        }
      />
    </Notice>
  );
}
