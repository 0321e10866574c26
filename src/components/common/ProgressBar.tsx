/** A horizontal bar filled to a fraction from 0 to 1. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

interface ProgressBarProps {
  label: string;
  fraction: number;
  color?: ColorRole;
}

export default function ProgressBar({
  label,
  fraction,
  color = 'highlight',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      height: 6,
      overflow: 'hidden',
      borderRadius: 3,
      backgroundColor: colors.hairline,
    },
  }),
);
