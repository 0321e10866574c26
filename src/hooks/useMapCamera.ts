/**
 * Pan and zoom of the outline map. A gesture transforms the last drawing on the UI thread,
 * and the map is redrawn when the gesture ends.
 */
import { useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  WORLD_SPAN_DEGREES,
  type MapViewport,
} from '../domain/map/mapViewport';
import type { Coordinates } from '../types/geography';

interface Camera extends Coordinates {
  /** 1 is the scale of the initial viewport. */
  zoom: number;
}

interface MapCamera {
  /** The viewport to draw. */
  viewport: MapViewport;
  gesture: ComposedGesture;
  /** Maps the drawing onto the initial viewport. It changes in the same commit as the drawing. */
  drawingStyle: ViewStyle;
  /** Maps the initial viewport onto the camera under the user's fingers. */
  cameraStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  multiplyZoom: (factor: number) => void;
}

/** The outline has no detail to show beyond this scale. */
const MAX_POINTS_PER_LAT = 160;

export function useMapCamera(
  initialViewport: MapViewport,
  isEnabled: boolean,
): MapCamera {
  const { center, width, height, pointsPerLon, pointsPerLat } = initialViewport;
  const minZoom = Math.min(1, width / (WORLD_SPAN_DEGREES * pointsPerLon));
  const maxZoom = Math.max(1, MAX_POINTS_PER_LAT / pointsPerLat);
  const [drawnCamera, setDrawnCamera] = useState<Camera>({
    ...center,
    zoom: 1,
  });
  const liveCamera = useSharedValue(drawnCamera);

  function panCamera(deltaX: number, deltaY: number): void {
    'worklet';
    const { lon, lat, zoom } = liveCamera.get();
    liveCamera.set({
      lon: lon - deltaX / (pointsPerLon * zoom),
      lat: clamp(lat + deltaY / (pointsPerLat * zoom), -90, 90),
      zoom,
    });
  }

  function commitCamera(): void {
    'worklet';
    scheduleOnRN(setDrawnCamera, liveCamera.get());
  }

  function multiplyZoom(factor: number): void {
    const camera = {
      ...drawnCamera,
      zoom: clamp(drawnCamera.zoom * factor, minZoom, maxZoom),
    };
    liveCamera.set(camera);
    setDrawnCamera(camera);
  }

  const panGesture = usePanGesture({
    enabled: isEnabled,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => panCamera(changeX, changeY),
    onDeactivate: commitCamera,
  });
  const pinchGesture = usePinchGesture({
    enabled: isEnabled,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const camera = liveCamera.get();
      const zoom = clamp(camera.zoom * scaleChange, minZoom, maxZoom);
      const focalShift = 1 - zoom / camera.zoom;
      liveCamera.set({ ...camera, zoom });
      panCamera(
        (focalX - width / 2) * focalShift,
        (focalY - height / 2) * focalShift,
      );
    },
    onDeactivate: commitCamera,
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture);

  const cameraStyle = useAnimatedStyle<ViewStyle>(() => {
    const { lon, lat, zoom } = liveCamera.get();
    return {
      transform: [
        { scale: zoom },
        { translateX: (center.lon - lon) * pointsPerLon },
        { translateY: (lat - center.lat) * pointsPerLat },
      ],
    };
  });
  const drawingStyle = {
    transform: [
      { translateX: (drawnCamera.lon - center.lon) * pointsPerLon },
      { translateY: (center.lat - drawnCamera.lat) * pointsPerLat },
      { scale: 1 / drawnCamera.zoom },
    ],
  };
  const viewport = useMemo(
    () => ({
      width,
      height,
      center: drawnCamera,
      pointsPerLon: pointsPerLon * drawnCamera.zoom,
      pointsPerLat: pointsPerLat * drawnCamera.zoom,
    }),
    [width, height, pointsPerLon, pointsPerLat, drawnCamera],
  );
  return { viewport, gesture, drawingStyle, cameraStyle, multiplyZoom };
}
