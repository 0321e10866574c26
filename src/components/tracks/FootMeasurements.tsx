/** The name, size, toes and claws of one foot. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatDimension,
  formatFootLabel,
  formatToesAndClaws,
} from '../../domain/tracks/footprintLabels';
import { useSetting } from '../../hooks/useSettings';
import type { FootprintRecord, FootRecord } from '../../types/footprint';
import AppText from '../common/AppText';

interface FootMeasurementsProps {
  record: FootprintRecord;
  foot: FootRecord;
}

export default function FootMeasurements({
  record,
  foot,
}: FootMeasurementsProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  return (
    <View accessible>
      <AppText variant="cardTitle" isCentered>
        {formatFootLabel(record, foot)}
      </AppText>
      <AppText variant="detail" isCentered>
        {formatDimension(foot.length, unitSystem)} long
      </AppText>
      <AppText variant="detail" isCentered>
        {formatDimension(foot.width, unitSystem)} wide
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {formatToesAndClaws(foot.toeCount, foot.claws)}
      </AppText>
    </View>
  );
}
