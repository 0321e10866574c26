/** The Mapbox map. No Mapbox function is called before the first map is needed. */
import {
  Camera,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { clampMercatorBounds } from '../domain/map/tileMapData';
import { MAP_SIZES } from '../theme/mapColors';
import type { MapViewProps } from '../types/deviceViews';
import MapboxLayers from './MapboxLayers';

interface MapboxViewProps extends MapViewProps {
  initializeMapbox: () => Promise<void>;
}

const CAMERA_PADDING = {
  paddingTop: MAP_SIZES.boundsPadding,
  paddingRight: MAP_SIZES.boundsPadding,
  paddingBottom: MAP_SIZES.boundsPadding,
  paddingLeft: MAP_SIZES.boundsPadding,
};

function MapboxView({
  initializeMapbox,
  isInteractive,
  onLoad,
  onError,
  ...content
}: MapboxViewProps): ReactElement | null {
  const [isInitialized, setIsInitialized] = useState(false);
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    initializeMapbox().then(
      () => setIsInitialized(true),
      () => handleError(),
    );
  }, [initializeMapbox]);

  const { west, south, east, north } = clampMercatorBounds(content.bounds);
  const bounds = useMemo(
    () => ({
      ne: [east, north],
      sw: [west, south],
    }),
    [west, south, east, north],
  );

  if (!isInitialized) {
    return null;
  }
  return (
    <MapView
      styleURL={StyleURL.Outdoors}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}
      style={StyleSheet.absoluteFill}
    >
      <Camera
        defaultSettings={{ bounds, padding: CAMERA_PADDING }}
        bounds={bounds}
        padding={CAMERA_PADDING}
        animationMode="none"
      />
      <MapboxLayers {...content} />
    </MapView>
  );
}

/** Returns null without a token, because any Mapbox view then crashes Android. */
export function createNativeMapView(
  accessToken: string | null,
): ComponentType<MapViewProps> | null {
  if (accessToken === null) {
    return null;
  }
  let initialization: Promise<void> | undefined;
  function initializeMapbox(): Promise<void> {
    initialization ??= setAccessToken(accessToken).then(() =>
      setTelemetryEnabled(false),
    );
    return initialization;
  }
  return props => <MapboxView {...props} initializeMapbox={initializeMapbox} />;
}
