/** A bubble level over the camera preview, with a warning when the phone is tilted. */
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  calculateBubbleOffset,
  calculateTiltDegrees,
  FULL_SCALE_TILT_DEGREES,
  isTilted,
  MAX_LEVEL_TILT_DEGREES,
} from '../../domain/ruler/tilt';
import { useUpVector } from '../../hooks/useUpVector';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import Badge from '../common/Badge';
import { createCircleStyle } from './createCircleStyle';

interface BubbleLevelProps {
  onTiltChange: (tiltDegrees: number | undefined) => void;
}

const VIAL_SIZE = 76;
const BUBBLE_SIZE = 18;
const BUBBLE_TRAVEL = (VIAL_SIZE - BUBBLE_SIZE) / 2;
const TARGET_SIZE =
  BUBBLE_SIZE +
  (2 * BUBBLE_TRAVEL * MAX_LEVEL_TILT_DEGREES) / FULL_SCALE_TILT_DEGREES;
const BUBBLE_TIMING = { duration: 100, easing: Easing.linear };

export default function BubbleLevel({
  onTiltChange,
}: BubbleLevelProps): ReactElement | null {
  const styles = useStyles();
  const upVector = useUpVector();
  const tiltDegrees = upVector && calculateTiltDegrees(upVector);
  const { x, y } = upVector ? calculateBubbleOffset(upVector) : { x: 0, y: 0 };
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x * BUBBLE_TRAVEL, BUBBLE_TIMING) },
      { translateY: withTiming(y * BUBBLE_TRAVEL, BUBBLE_TIMING) },
    ],
  }));

  useEffect(() => onTiltChange(tiltDegrees), [onTiltChange, tiltDegrees]);

  if (tiltDegrees === undefined) {
    return null;
  }
  const hasWarning = isTilted(tiltDegrees);
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label="Bubble level" style={styles.vial}>
        <View style={styles.target}>
          <Animated.View
            style={[
              styles.bubble,
              hasWarning && styles.tiltedBubble,
              bubbleStyle,
            ]}
          />
        </View>
      </View>
      <View style={styles.label}>
        <Badge
          tone={hasWarning ? 'warning' : 'positive'}
          label={
            hasWarning
              ? `Tilted ${tiltDegrees}°: hold level`
              : `Tilt ${tiltDegrees}°`
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
    label: { flex: 1 },
    vial: {
      ...createCircleStyle(VIAL_SIZE),
      borderWidth: 2,
      borderColor: colors.onViewfinder,
      backgroundColor: colors.scrim,
    },
    target: {
      ...createCircleStyle(TARGET_SIZE),
      borderWidth: 1,
      borderColor: colors.onViewfinder,
    },
    bubble: {
      ...createCircleStyle(BUBBLE_SIZE),
      backgroundColor: colors.onViewfinder,
    },
    tiltedBubble: { backgroundColor: colors.warningFill },
  }),
);
