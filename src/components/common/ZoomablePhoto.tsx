/** A local photo that the user pinches and drags, or zooms with two buttons. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { usePhotoCamera } from '../../hooks/usePhotoCamera';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { LocalImage, Size } from '../../types/device';
import IconButton from './IconButton';
import ViewportImage from './ViewportImage';

interface ZoomablePhotoProps {
  photo: LocalImage;
  label: string;
  viewSize: Size;
}

const BUTTON_ZOOM_FACTOR = 2;

export default function ZoomablePhoto({
  photo,
  label,
  viewSize,
}: ZoomablePhotoProps): ReactElement {
  const styles = useStyles();
  const { viewport, panPhoto, pinchPhoto, multiplyZoom } = usePhotoCamera(
    photo,
    viewSize,
  );
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => panPhoto(changeX, changeY),
  });
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      pinchPhoto(scaleChange, { x: focalX, y: focalY }),
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture);

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={styles.touchArea}>
          <ViewportImage photo={photo} viewport={viewport} />
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          onPress={() => multiplyZoom(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          onPress={() => multiplyZoom(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    touchArea: { flex: 1, overflow: 'hidden' },
    zoomButtons: {
      position: 'absolute',
      right: SPACING.sm,
      bottom: SPACING.sm,
      flexDirection: 'row',
      borderRadius: RADII.pill,
      backgroundColor: colors.translucentPanel,
    },
  }),
);
