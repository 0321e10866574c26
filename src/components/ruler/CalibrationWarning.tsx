/** Warns about an unusually large reading. It blocks nothing, since elephants exceed the limit. */
import type { ReactElement } from 'react';
import {
  formatExactLength,
  isOversized,
  MAX_EXPECTED_SIZE_MM,
} from '../../domain/ruler/readings';
import { useSetting } from '../../hooks/useSettings';
import type { Measurement } from '../../types/ruler';
import PanelRow from './PanelRow';

interface CalibrationWarningProps {
  measurement: Measurement;
}

export default function CalibrationWarning({
  measurement,
}: CalibrationWarningProps): ReactElement | null {
  const unitSystem = useSetting('unitSystem');
  if (!isOversized(measurement)) {
    return null;
  }
  const limitText = formatExactLength(MAX_EXPECTED_SIZE_MM, unitSystem);
  return (
    <PanelRow
      icon="alert-outline"
      color="warningText"
      title="Check calibration"
      message={`Few prints but an elephant’s are over ${limitText}.`}
    />
  );
}
