/** The line between two marks, positioned on the UI thread. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { calculateDistance } from '../../domain/ruler/geometry';
import type { MarkSegment } from '../../domain/ruler/markSequence';
import {
  convertToScreen,
  type PhotoViewport,
} from '../../domain/ruler/photoViewport';
import type { MarkDrag } from '../../hooks/useMarkDrag';
import { MARK_COLORS, MARK_OUTLINE_COLOR } from '../../theme/rulerColors';

interface SegmentLineProps {
  segment: MarkSegment;
  livePixels: MarkDrag['livePixels'];
  viewport: DerivedValue<PhotoViewport>;
}

/** A transform stretches the line, so a drag triggers no layout. */
const BASE_LENGTH = 100;
const THICKNESS = 3;

export default function SegmentLine({
  segment,
  livePixels,
  viewport,
}: SegmentLineProps): ReactElement {
  const { role, startIndex, endIndex } = segment;
  const positionStyle = useAnimatedStyle(() => {
    const pixels = livePixels.get();
    if (Math.max(startIndex, endIndex) >= pixels.length) {
      return { opacity: 0 };
    }
    const start = convertToScreen(pixels[startIndex], viewport.get());
    const end = convertToScreen(pixels[endIndex], viewport.get());
    return {
      opacity: 1,
      transform: [
        { translateX: (start.x + end.x) / 2 },
        { translateY: (start.y + end.y) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
        { scaleX: calculateDistance(start, end) / BASE_LENGTH },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.line,
        { backgroundColor: MARK_COLORS[role] },
        positionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -BASE_LENGTH / 2,
    top: -THICKNESS / 2,
    width: BASE_LENGTH,
    height: THICKNESS,
    borderTopWidth: 0.75,
    borderBottomWidth: 0.75,
    borderColor: MARK_OUTLINE_COLOR,
  },
});
