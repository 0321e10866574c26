/** The outline map's SVG layer for marker labels. */
import { memo, type ReactElement } from 'react';
import { G, Text } from 'react-native-svg';
import type { MapViewport } from '../../domain/map/mapViewport';
import {
  layOutMarkerLabels,
  MARKER_LABEL_FONT_SIZE,
} from '../../domain/map/markerLabels';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { MapMarker } from '../../types/deviceViews';

interface MarkerLabelLayerProps {
  viewport: MapViewport;
  markers: readonly MapMarker[];
}

const BASELINE_INSET = 3;

function MarkerLabelLayer({
  viewport,
  markers,
}: MarkerLabelLayerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G
      fill={colors.text}
      fontFamily={FONTS.regular}
      fontSize={MARKER_LABEL_FONT_SIZE}
      textAnchor="middle"
    >
      {layOutMarkerLabels(markers, viewport).map(({ marker, box }) => (
        <Text
          key={marker.id}
          x={box.x + box.width / 2}
          y={box.y + box.height - BASELINE_INSET}
        >
          {marker.label}
        </Text>
      ))}
    </G>
  );
}

export default memo(MarkerLabelLayer);
