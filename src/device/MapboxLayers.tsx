/** The range, marker and position layers of the Mapbox map. */
import { CircleLayer, FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { extractRangeOutline } from '../domain/map/rangeOutline';
import { createPointFeatures } from '../domain/map/tileMapData';
import {
  LIGHT_MAP_COLORS,
  MAP_SIZES,
  RANGE_FILL_OPACITY,
} from '../theme/mapColors';
import type { MapContent } from '../types/deviceViews';

/** The position is our own point: Mapbox's location component would start its location tracking. */
export default function MapboxLayers({
  rangeGeometry,
  markers,
  selectedMarkerId,
  userCoordinates,
  onMarkerPress,
}: MapContent): ReactElement {
  const rangeLayers = useMemo(
    () =>
      rangeGeometry && (
        <>
          <ShapeSource id="range" shape={rangeGeometry}>
            <FillLayer id="range-fill" style={LAYER_STYLES.rangeFill} />
          </ShapeSource>
          <ShapeSource
            id="range-outline"
            shape={extractRangeOutline(rangeGeometry)}
          >
            <LineLayer id="range-line" style={LAYER_STYLES.rangeLine} />
          </ShapeSource>
        </>
      ),
    [rangeGeometry],
  );

  const points = useMemo((): FeatureCollection<Point> => {
    const features = createPointFeatures({
      markers,
      selectedMarkerId,
      userCoordinates,
    }).map(feature => {
      const { kind, markerId } = feature.properties;
      const color = LIGHT_MAP_COLORS[kind];
      const radius = MAP_SIZES[`${kind}Radius`];
      return { ...feature, properties: { color, radius, markerId } };
    });
    return { type: 'FeatureCollection', features };
  }, [markers, selectedMarkerId, userCoordinates]);

  function handlePointPress({ features }: { features: Feature[] }): void {
    const markerId = features
      .map(feature => feature.properties?.markerId)
      .find(Boolean);
    if (markerId) {
      onMarkerPress?.(markerId);
    }
  }

  return (
    <>
      {rangeLayers}
      <ShapeSource id="points" shape={points} onPress={handlePointPress}>
        <CircleLayer id="point-circles" style={LAYER_STYLES.point} />
      </ShapeSource>
    </>
  );
}

const LAYER_STYLES = {
  rangeFill: {
    fillColor: LIGHT_MAP_COLORS.range,
    fillOpacity: RANGE_FILL_OPACITY,
    // Antialiasing draws a seam where polygons meet at the antimeridian.
    fillAntialias: false,
  },
  rangeLine: {
    lineColor: LIGHT_MAP_COLORS.rangeOutline,
    lineWidth: MAP_SIZES.rangeOutlineWidth,
  },
  point: {
    circleColor: ['get', 'color'],
    circleRadius: ['get', 'radius'],
    circleStrokeColor: LIGHT_MAP_COLORS.markerStroke,
    circleStrokeWidth: MAP_SIZES.markerStrokeWidth,
  },
} as const;
