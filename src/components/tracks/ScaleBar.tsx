/** A bar of a round length at the scale of the drawings beside it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseScaleBarLengthMm } from '../../domain/tracks/drawingScale';
import { formatMeasurement } from '../../domain/units/formatMeasurement';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';

interface ScaleBarProps {
  pointsPerMm: number;
}

export default function ScaleBar({ pointsPerMm }: ScaleBarProps): ReactElement {
  const styles = useStyles();
  const unitSystem = useSetting('unitSystem');
  const lengthMm = chooseScaleBarLengthMm(pointsPerMm, unitSystem);
  const lengthText = formatMeasurement(lengthMm, 'footprintMm', unitSystem);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale bar, ${lengthText}`}
      style={styles.row}
    >
      <View style={[styles.bar, { width: lengthMm * pointsPerMm }]} />
      <AppText variant="caption" color="secondaryText">
        {lengthText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      gap: SPACING.sm,
    },
    bar: {
      height: 8,
      borderWidth: 2,
      borderTopWidth: 0,
      borderColor: colors.secondaryText,
    },
  }),
);
