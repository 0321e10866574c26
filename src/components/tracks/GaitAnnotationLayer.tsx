/** The foot initials and the stride marker of a gait diagram, in GAIT_VIEW_BOX coordinates. */
import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import type { GaitLayout } from '../../domain/drawing/gaitLayout';
import type { ColorRole } from '../../theme/colors';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { Foot } from '../../types/observation';

interface GaitAnnotationLayerProps {
  layout: GaitLayout;
}

export const FOOT_COLOR_ROLES: Record<Foot, ColorRole> = {
  front: 'successText',
  hind: 'artwork',
};

const FOOT_INITIALS: Record<Foot, string> = { front: 'F', hind: 'H' };
const FONT_SIZE = 12;
/** Distance from the vertical center of a line of text to its baseline. */
const BASELINE_OFFSET = 4;
const INITIAL_OFFSET = 19;
const MARKER_Y = 47;
const MARKER_LABEL_HALF_WIDTH = 21;

export default function GaitAnnotationLayer({
  layout,
}: GaitAnnotationLayerProps): ReactElement {
  const { colors } = useTheme();
  const { start, end } = layout.stride;
  const labelX = (start.x + end.x) / 2;
  const markerPath =
    `M${start.x},${start.y}V${MARKER_Y}H${labelX - MARKER_LABEL_HALF_WIDTH}` +
    `M${end.x},${end.y}V${MARKER_Y}H${labelX + MARKER_LABEL_HALF_WIDTH}`;

  return (
    <G fontFamily={FONTS.semiBold} fontSize={FONT_SIZE} textAnchor="middle">
      {layout.footprints.map(({ foot, center, transform }) => (
        <Text
          key={transform}
          x={center.x}
          y={center.y + Math.sign(center.y) * INITIAL_OFFSET + BASELINE_OFFSET}
          fill={colors[FOOT_COLOR_ROLES[foot]]}
        >
          {FOOT_INITIALS[foot]}
        </Text>
      ))}
      <Path d={markerPath} fill="none" stroke={colors.secondaryText} />
      <Text
        x={labelX}
        y={MARKER_Y + BASELINE_OFFSET}
        fill={colors.secondaryText}
      >
        Stride
      </Text>
    </G>
  );
}
