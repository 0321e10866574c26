/** The outline map's SVG layers for land, range and graticule. */
import type { MultiPolygon } from 'geojson';
import { memo, type ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { buildGeometryPath } from '../../domain/map/geometryPath';
import { buildGraticule } from '../../domain/map/graticule';
import type { MapViewport } from '../../domain/map/mapViewport';
import { extractRangeOutline } from '../../domain/map/rangeOutline';
import {
  MAP_SIZES,
  RANGE_FILL_OPACITY,
  type MapColors,
} from '../../theme/mapColors';
import { FONTS } from '../../theme/typography';

interface GeographyLayerProps {
  viewport: MapViewport;
  colors: MapColors;
  worldOutline: MultiPolygon;
  rangeGeometry?: MultiPolygon;
}

const BORDER_WIDTH = 0.5;
const LABEL_SIZE = 10;
const LABEL_INSET = 4;

function GeographyLayer({
  viewport,
  colors,
  worldOutline,
  rangeGeometry,
}: GeographyLayerProps): ReactElement {
  const graticule = buildGraticule(viewport);
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Rect
        y={graticule.top}
        width={viewport.width}
        height={graticule.bottom - graticule.top}
        fill={colors.water}
      />
      <Path
        d={buildGeometryPath(worldOutline, viewport)}
        fill={colors.land}
        stroke={colors.border}
        strokeWidth={BORDER_WIDTH}
      />
      <Path d={graticule.path} fill="none" stroke={colors.graticule} />
      {rangeGeometry && (
        <>
          <Path
            d={buildGeometryPath(rangeGeometry, viewport)}
            fill={colors.range}
            fillOpacity={RANGE_FILL_OPACITY}
            fillRule="evenodd"
          />
          <Path
            d={buildGeometryPath(extractRangeOutline(rangeGeometry), viewport)}
            fill="none"
            stroke={colors.rangeOutline}
            strokeWidth={MAP_SIZES.rangeOutlineWidth}
          />
        </>
      )}
      <G
        fill={colors.graticuleLabel}
        fontFamily={FONTS.regular}
        fontSize={LABEL_SIZE}
      >
        {graticule.meridians.map(({ offset, label }) => (
          <Text
            key={offset}
            x={offset + LABEL_INSET}
            y={graticule.bottom - LABEL_INSET}
          >
            {label}
          </Text>
        ))}
        {graticule.parallels.map(({ offset, label }) => (
          <Text key={offset} x={LABEL_INSET} y={offset + LABEL_SIZE + 1}>
            {label}
          </Text>
        ))}
      </G>
    </G>
  );
}

export default memo(GeographyLayer);
