/** A mark's drag handle, positioned on the UI thread. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {
  convertToScreen,
  type PhotoViewport,
} from '../../domain/ruler/photoViewport';
import type { MarkDrag } from '../../hooks/useMarkDrag';
import { MARK_COLORS, MARK_OUTLINE_COLOR } from '../../theme/rulerColors';
import type { MarkRole } from '../../types/ruler';
import { createCircleStyle } from './createCircleStyle';

interface MarkHandleProps {
  index: number;
  markRole: MarkRole;
  isSelected: boolean;
  livePixels: MarkDrag['livePixels'];
  viewport: DerivedValue<PhotoViewport>;
}

const HANDLE_SIZE = 34;
const OUTLINE_SHADOW = `0 0 0 1px ${MARK_OUTLINE_COLOR}`;

export default function MarkHandle({
  index,
  markRole,
  isSelected,
  livePixels,
  viewport,
}: MarkHandleProps): ReactElement {
  const color = MARK_COLORS[markRole];
  const positionStyle = useAnimatedStyle(() => {
    const pixel = livePixels.get()[index];
    if (!pixel) {
      return { opacity: 0 };
    }
    const { x, y } = convertToScreen(pixel, viewport.get());
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.handle, positionStyle]}>
      <View
        style={[
          styles.ring,
          isSelected && styles.selectedRing,
          { borderColor: color },
        ]}
      >
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: {
    ...createCircleStyle(HANDLE_SIZE),
    position: 'absolute',
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
  },
  ring: { ...createCircleStyle(20), borderWidth: 2, boxShadow: OUTLINE_SHADOW },
  selectedRing: { ...createCircleStyle(HANDLE_SIZE), borderWidth: 3 },
  dot: { ...createCircleStyle(4), boxShadow: OUTLINE_SHADOW },
});
