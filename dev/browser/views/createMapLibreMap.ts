/** A MapLibre map that draws the same layers as the phone's Mapbox view, over the mock style. */
import type { Feature, FeatureCollection } from 'geojson';
import maplibre, {
  type CircleLayerSpecification,
  type GeoJSONSource,
  type LayerSpecification,
  type LngLatBoundsLike,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { extractRangeOutline } from '../../../src/domain/map/rangeOutline';
import {
  clampMercatorBounds,
  createPointFeatures,
  type PointKind,
} from '../../../src/domain/map/tileMapData';
import {
  LIGHT_MAP_COLORS,
  MAP_SIZES,
  RANGE_FILL_OPACITY,
} from '../../../src/theme/mapColors';
import type { MapContent, MapViewProps } from '../../../src/types/deviceViews';
import type { GeoBounds } from '../../../src/types/geography';

type MapLayerData = Omit<MapContent, 'bounds' | 'onMarkerPress'>;

export interface MapLibreMap {
  setLayerData(data: MapLayerData): void;
  fitBounds(bounds: GeoBounds): void;
  removeMap(): void;
}

const STYLE_URL = '/mock/map/style.json';
const SOURCE_ID = 'content';
const TAP_RADIUS = 14;

function createPointLayer(kind: PointKind): CircleLayerSpecification {
  return {
    id: kind,
    type: 'circle',
    source: SOURCE_ID,
    filter: ['==', ['get', 'kind'], kind],
    paint: {
      'circle-color': LIGHT_MAP_COLORS[kind],
      'circle-radius': MAP_SIZES[`${kind}Radius`],
      'circle-stroke-color': LIGHT_MAP_COLORS.markerStroke,
      'circle-stroke-width': MAP_SIZES.markerStrokeWidth,
    },
  };
}

const LAYERS: LayerSpecification[] = [
  {
    id: 'rangeFill',
    type: 'fill',
    filter: ['==', '$type', 'Polygon'],
    source: SOURCE_ID,
    paint: {
      'fill-color': LIGHT_MAP_COLORS.range,
      'fill-antialias': false,
      'fill-opacity': RANGE_FILL_OPACITY,
    },
  },
  {
    id: 'rangeOutline',
    type: 'line',
    filter: ['==', '$type', 'LineString'],
    source: SOURCE_ID,
    paint: {
      'line-color': LIGHT_MAP_COLORS.rangeOutline,
      'line-width': MAP_SIZES.rangeOutlineWidth,
    },
  },
  createPointLayer('marker'),
  createPointLayer('userPosition'),
  createPointLayer('selectedMarker'),
];

function createFeatureCollection({
  rangeGeometry,
  ...pointContent
}: MapLayerData): FeatureCollection {
  const features: Feature[] = createPointFeatures(pointContent);
  if (rangeGeometry) {
    features.push(
      { type: 'Feature', properties: {}, geometry: rangeGeometry },
      {
        type: 'Feature',
        properties: {},
        geometry: extractRangeOutline(rangeGeometry),
      },
    );
  }
  return { type: 'FeatureCollection', features };
}

function convertBounds(bounds: GeoBounds): LngLatBoundsLike {
  const { west, south, east, north } = clampMercatorBounds(bounds);
  return [west, south, east, north];
}

/** Call the result's setters only after `onLoad`. */
export function createMapLibreMap(
  container: HTMLElement,
  {
    isInteractive,
    onLoad,
    onError,
    onMarkerPress,
  }: Pick<
    MapViewProps,
    'isInteractive' | 'onLoad' | 'onError' | 'onMarkerPress'
  >,
): MapLibreMap {
  const map = new maplibre.Map({
    container,
    style: STYLE_URL,
    interactive: isInteractive,
    dragRotate: false,
    attributionControl: { compact: false },
  });
  map.on('error', onError);
  map.on('load', () => {
    map.addSource(SOURCE_ID, {
      type: 'geojson',
      data: createFeatureCollection({}),
    });
    LAYERS.forEach(layer => map.addLayer(layer));
    onLoad();
  });
  map.on('click', ({ point: { x, y } }) => {
    const [feature] = map.queryRenderedFeatures(
      [
        [x - TAP_RADIUS, y - TAP_RADIUS],
        [x + TAP_RADIUS, y + TAP_RADIUS],
      ],
      { filter: ['==', ['get', 'kind'], 'marker'] },
    );
    if (feature) {
      onMarkerPress?.(feature.properties.markerId);
    }
  });
  return {
    setLayerData: data =>
      map
        .getSource<GeoJSONSource>(SOURCE_ID)
        ?.setData(createFeatureCollection(data)),
    fitBounds: bounds =>
      map.fitBounds(convertBounds(bounds), {
        padding: MAP_SIZES.boundsPadding,
        animate: false,
      }),
    removeMap: () => map.remove(),
  };
}
