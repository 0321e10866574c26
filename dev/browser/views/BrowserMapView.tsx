/** The preview's MapView. MapLibre is fetched when the first map mounts. */
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { MapViewProps } from '../../../src/types/deviceViews';
import type { MapLibreMap } from './createMapLibreMap';

export default function BrowserMapView({
  bounds,
  rangeGeometry,
  markers,
  selectedMarkerId,
  userCoordinates,
  isInteractive,
  onLoad,
  onError,
  onMarkerPress,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const handleLoad = useEffectEvent(onLoad);
  const handleError = useEffectEvent(onError);
  const handleMarkerPress = useEffectEvent((markerId: string) =>
    onMarkerPress?.(markerId),
  );

  useEffect(() => {
    let map: MapLibreMap | undefined;
    let isMounted = true;
    async function mountMap(): Promise<void> {
      const { createMapLibreMap } = await import('./createMapLibreMap');
      if (isMounted && containerRef.current) {
        map = createMapLibreMap(containerRef.current, {
          isInteractive,
          onLoad: () => {
            setLoadedMap(map);
            handleLoad();
          },
          onError: () => handleError(),
          onMarkerPress: markerId => handleMarkerPress(markerId),
        });
      }
    }
    mountMap().catch(() => handleError());
    return () => {
      isMounted = false;
      setLoadedMap(undefined);
      map?.removeMap();
    };
  }, [isInteractive]);

  useEffect(() => {
    loadedMap?.fitBounds(bounds);
  }, [loadedMap, bounds]);

  useEffect(() => {
    loadedMap?.setLayerData({
      rangeGeometry,
      markers,
      selectedMarkerId,
      userCoordinates,
    });
  }, [loadedMap, rangeGeometry, markers, selectedMarkerId, userCoordinates]);

  return <div ref={containerRef} className="map-view" />;
}
