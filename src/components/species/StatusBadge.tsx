/** An IUCN category code in its Red List color, spoken by its full name. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IUCN_STATUS_LABELS } from '../../domain/labels';
import { IUCN_STATUS_COLORS } from '../../theme/colors';
import type { IucnStatus } from '../../types/species';
import Badge from '../common/Badge';

interface StatusBadgeProps {
  status: IucnStatus;
}

export default function StatusBadge({
  status,
}: StatusBadgeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={IUCN_STATUS_LABELS[status]}>
      <Badge label={status} customColors={IUCN_STATUS_COLORS[status]} />
    </View>
  );
}
