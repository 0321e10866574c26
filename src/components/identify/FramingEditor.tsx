/** Shows a photo with a crop frame that the user drags and pinches. */
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useDevice } from '../../context/DependencyContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/useTheme';
import type { LocalImage, PixelRectangle } from '../../types/device';

interface FramingEditorProps {
  photo: LocalImage;
  region: PixelRectangle;
  onMove: (deltaXPx: number, deltaYPx: number) => void;
  onScale: (factor: number) => void;
}

export default function FramingEditor({
  photo,
  region,
  onMove,
  onScale,
}: FramingEditorProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = useDevice();
  const [viewSize, handleLayout] = useLayoutSize();
  const pointsPerPixel = viewSize
    ? Math.min(viewSize.width / photo.width, viewSize.height / photo.height)
    : 0;

  const panGesture = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    minDistance: 0,
    onUpdate: event =>
      onMove(event.changeX / pointsPerPixel, event.changeY / pointsPerPixel),
  });
  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: event => onScale(event.scaleChange),
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture);

  const maskBorders = {
    borderLeftWidth: region.x * pointsPerPixel,
    borderTopWidth: region.y * pointsPerPixel,
    borderRightWidth: (photo.width - region.x - region.width) * pointsPerPixel,
    borderBottomWidth:
      (photo.height - region.y - region.height) * pointsPerPixel,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Your photo, with a frame round the part to identify"
        onLayout={handleLayout}
        style={styles.container}
      >
        <View
          style={{
            width: photo.width * pointsPerPixel,
            height: photo.height * pointsPerPixel,
          }}
        >
          <Image
            accessibilityIgnoresInvertColors
            source={{ uri: fileSystem.getFileUri(photo.path) }}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.mask, maskBorders]}>
            <View style={styles.frame} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.viewfinder,
    },
    mask: { flex: 1, borderColor: colors.scrim },
    frame: { flex: 1, borderWidth: 2, borderColor: colors.onViewfinder },
  }),
);
