/** Centers its content, and lets the user drag the part that overflows into view. */
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SPACING } from '../../theme/metrics';
import type { DrawingSize } from '../../types/drawing';
import Badge from '../common/Badge';

interface PannableViewProps {
  contentSize: DrawingSize;
  children: ReactNode;
}

/** How far centered content can move in either direction along one axis. */
function calculateMaxOffset(
  contentLength: number,
  viewportLength: number,
): number {
  const overflow = contentLength - viewportLength;
  return overflow > 0 ? overflow / 2 + SPACING.section : 0;
}

export default function PannableView({
  contentSize,
  children,
}: PannableViewProps): ReactElement {
  const [layoutSize, handleLayout] = useLayoutSize();
  const viewportSize = layoutSize ?? contentSize;
  const maxOffsetX = calculateMaxOffset(contentSize.width, viewportSize.width);
  const maxOffsetY = calculateMaxOffset(
    contentSize.height,
    viewportSize.height,
  );
  const isPannable = maxOffsetX > 0 || maxOffsetY > 0;
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  // Content that overflows starts with its top center in view.
  useEffect(() => {
    offsetX.set(0);
    offsetY.set(maxOffsetY);
  }, [maxOffsetX, maxOffsetY, offsetX, offsetY]);

  const panGesture = usePanGesture({
    enabled: isPannable,
    onUpdate: event => {
      offsetX.set(
        clamp(offsetX.get() + event.changeX, -maxOffsetX, maxOffsetX),
      );
      offsetY.set(
        clamp(offsetY.get() + event.changeY, -maxOffsetY, maxOffsetY),
      );
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[contentSize, offsetStyle]}>
          {children}
        </Animated.View>
        {isPannable && (
          <View style={styles.hint}>
            <Badge label="Drag to see the rest" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  hint: { position: 'absolute', bottom: SPACING.sm },
});
