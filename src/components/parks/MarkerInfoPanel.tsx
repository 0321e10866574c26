/** The information panel for the tapped map marker. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { ParkSummary } from '../../types/park';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import DirectionsButton from './DirectionsButton';
import ParkRow from './ParkRow';

interface MarkerInfoPanelProps {
  park: ParkSummary;
  detail: string;
  onClose: () => void;
}

export default function MarkerInfoPanel({
  park,
  detail,
  onClose,
}: MarkerInfoPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label="Selected park"
      aria-live="polite"
      style={styles.panel}
    >
      <ParkRow park={park} detail={detail} />
      <ButtonRow>
        <DirectionsButton park={park} />
        <Button
          variant="secondary"
          label="Close"
          accessibilityLabel="Close selected park"
          onPress={onClose}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADII.large,
      borderWidth: 1,
      borderColor: colors.highlight,
      backgroundColor: colors.raised,
    },
  }),
);
