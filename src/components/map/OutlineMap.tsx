/** The app's own vector map, which needs no network. */
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { fitViewport } from '../../domain/map/mapViewport';
import { findNearestMarker } from '../../domain/map/markers';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useWorldOutline } from '../../hooks/useRangeQueries';
import { MAP_SIZES, OUTLINE_MAP_COLORS } from '../../theme/mapColors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import type { Size } from '../../types/device';
import type { MapContent } from '../../types/deviceViews';
import type { DrawingPoint } from '../../types/drawing';
import GeographyLayer from './GeographyLayer';
import MapButton from './MapButton';
import MarkerLabelLayer from './MarkerLabelLayer';
import MarkerLayer from './MarkerLayer';

/** The camera starts at `content.bounds`; a new `key` resets it. */
interface OutlineMapProps {
  content: MapContent;
  size: Size;
  isInteractive: boolean;
}

const ZOOM_STEP = 2;

export default function OutlineMap({
  content,
  size,
  isInteractive,
}: OutlineMapProps): ReactElement {
  const { bounds, rangeGeometry, markers = [], onMarkerPress } = content;
  const styles = useStyles();
  const colors = OUTLINE_MAP_COLORS[useTheme().name];
  const worldOutline = useWorldOutline().data;
  const initialViewport = useMemo(
    () => fitViewport(bounds, size, MAP_SIZES.boundsPadding),
    [bounds, size],
  );
  const { viewport, ...camera } = useMapCamera(initialViewport, isInteractive);

  function handleTap(point: DrawingPoint): void {
    const marker = findNearestMarker(
      markers,
      point,
      viewport,
      MIN_TOUCH_SIZE / 2,
    );
    if (marker) {
      onMarkerPress?.(marker.id);
    }
  }
  const tapGesture = useTapGesture({
    enabled: markers.length > 0,
    runOnJS: true,
    onActivate: handleTap,
  });
  const gesture = useCompetingGestures(camera.gesture, tapGesture);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.background}>
          <Animated.View
            aria-hidden
            style={[styles.drawing, camera.cameraStyle]}
          >
            <View style={[styles.drawing, camera.drawingStyle]}>
              <Svg {...size}>
                {worldOutline && (
                  <GeographyLayer
                    viewport={viewport}
                    colors={colors}
                    worldOutline={worldOutline}
                    rangeGeometry={rangeGeometry}
                  />
                )}
                <MarkerLayer
                  viewport={viewport}
                  colors={colors}
                  content={content}
                />
                <MarkerLabelLayer viewport={viewport} markers={markers} />
              </Svg>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <MapButton
            icon="plus"
            label="Zoom in"
            onPress={() => camera.multiplyZoom(ZOOM_STEP)}
          />
          <MapButton
            icon="minus"
            label="Zoom out"
            onPress={() => camera.multiplyZoom(1 / ZOOM_STEP)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    background: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.card,
    },
    drawing: { flex: 1, pointerEvents: 'none' },
    zoomButtons: {
      position: 'absolute',
      right: SPACING.sm,
      bottom: SPACING.section,
      gap: SPACING.xs,
    },
  }),
);
