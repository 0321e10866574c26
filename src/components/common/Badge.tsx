/** A small upper-case tag. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';

type BadgeTone = 'neutral' | 'positive' | 'warning';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  /** Overrides `tone`. */
  customColors?: { fill: string; text: string };
}

const TONE_COLORS: Record<BadgeTone, { fill: ColorRole; text: ColorRole }> = {
  neutral: { fill: 'raised', text: 'text' },
  positive: { fill: 'primary', text: 'onPrimary' },
  warning: { fill: 'warningFill', text: 'onWarningFill' },
};

export default function Badge({
  label,
  tone = 'neutral',
  customColors,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = customColors?.fill ?? colors[TONE_COLORS[tone].fill];
  const textColor = customColors?.text ?? colors[TONE_COLORS[tone].text];
  return (
    <View style={[styles.badge, { backgroundColor: fillColor }]}>
      <AppText variant="label" style={[styles.label, { color: textColor }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.small,
  },
  label: { fontSize: 11, letterSpacing: 0.5 },
});
