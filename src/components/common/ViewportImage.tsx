/** A local photo at full resolution, positioned and scaled by an animated viewport. */
import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { useDevice } from '../../context/DependencyContext';
import {
  convertToScreen,
  type PhotoViewport,
} from '../../domain/ruler/photoViewport';
import type { LocalImage } from '../../types/device';

interface ViewportImageProps {
  photo: LocalImage;
  viewport: DerivedValue<PhotoViewport>;
}

export default function ViewportImage({
  photo,
  viewport,
}: ViewportImageProps): ReactElement {
  const { fileSystem } = useDevice();
  // An image is decoded at its layout size, so one photo pixel gets one device pixel.
  const pixelRatio = PixelRatio.get();
  const layoutSize = {
    width: photo.width / pixelRatio,
    height: photo.height / pixelRatio,
  };
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = convertToScreen({ x: 0, y: 0 }, viewport.get());
    const scale = viewport.get().pointsPerPixel * pixelRatio;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View style={[styles.photo, layoutSize, transformStyle]}>
      <Image
        accessibilityIgnoresInvertColors
        source={{ uri: fileSystem.getFileUri(photo.path) }}
        resizeMethod="none"
        style={layoutSize}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
