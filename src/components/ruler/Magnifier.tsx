/** An enlarged view of the mark being set, in a top corner that the touch does not cover. */
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { convertToScreen } from '../../domain/ruler/photoViewport';
import type { MarkDrag } from '../../hooks/useMarkDrag';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { MARK_OUTLINE_COLOR } from '../../theme/rulerColors';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import type { Mark } from '../../types/ruler';
import { createCircleStyle } from './createCircleStyle';
import PhotoLayer, { type PhotoLayerProps } from './PhotoLayer';

interface MagnifierProps extends PhotoLayerProps {
  activeDrag: MarkDrag['activeDrag'];
  selectedMark: Mark | undefined;
}

const MAGNIFIER_SIZE = 116;
const MAGNIFICATION = 3;
const HIDE_DELAY_MS = 1600;
const FADE_TIMING = { duration: 120 };
/** A mark within this distance of the top left corner moves the magnifier to the right. */
const CORNER_CLEARANCE = SPACING.sm + MAGNIFIER_SIZE + MIN_TOUCH_SIZE;
/** Four arms around an open center, which leaves the target visible. */
const CROSSHAIR_PATH = 'M-20 0H-3M3 0H20M0 -20V-3M0 3V20';

export default function Magnifier({
  activeDrag,
  selectedMark,
  ...layerProps
}: MagnifierProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { livePixels, viewport } = layerProps;
  const [isMarkRecent, setIsMarkRecent] = useState(false);

  useEffect(() => {
    setIsMarkRecent(selectedMark !== undefined);
    const timer = setTimeout(() => setIsMarkRecent(false), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [selectedMark]);

  const magnifiedViewport = useDerivedValue(() => {
    const drag = activeDrag.get();
    const pixel = drag ? livePixels.get()[drag.index] : selectedMark;
    const { center, pointsPerPixel } = viewport.get();
    return {
      size: { width: MAGNIFIER_SIZE, height: MAGNIFIER_SIZE },
      center: pixel ?? center,
      pointsPerPixel: pointsPerPixel * MAGNIFICATION,
    };
  });
  const positionStyle = useAnimatedStyle(() => {
    const { width } = viewport.get().size;
    const { x, y } = convertToScreen(
      magnifiedViewport.get().center,
      viewport.get(),
    );
    const isOnRight =
      x < Math.min(CORNER_CLEARANCE, width / 2) && y < CORNER_CLEARANCE;
    return {
      transform: [
        { translateX: isOnRight ? width - MAGNIFIER_SIZE - 2 * SPACING.sm : 0 },
      ],
    };
  });
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isMarkRecent || activeDrag.get() ? 1 : 0, FADE_TIMING),
  }));

  return (
    <Animated.View
      testID="ruler-magnifier"
      style={[styles.magnifier, positionStyle, opacityStyle]}
    >
      <PhotoLayer {...layerProps} viewport={magnifiedViewport} />
      <View style={styles.border}>
        <Svg width={44} height={44} viewBox="-22 -22 44 44">
          <Path
            d={CROSSHAIR_PATH}
            stroke={MARK_OUTLINE_COLOR}
            strokeWidth={3.5}
          />
          <Path
            d={CROSSHAIR_PATH}
            stroke={colors.onViewfinder}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    magnifier: {
      ...createCircleStyle(MAGNIFIER_SIZE),
      position: 'absolute',
      left: SPACING.sm,
      top: SPACING.sm,
      overflow: 'hidden',
      backgroundColor: colors.viewfinder,
    },
    border: {
      ...createCircleStyle(MAGNIFIER_SIZE),
      borderWidth: 3,
      borderColor: colors.onViewfinder,
    },
  }),
);
