/** The numbered marker of a callout and its leader line, as SVG. */
import type { ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { FigureCallout } from '../../types/guideFigure';

interface CalloutMarkerProps {
  callout: FigureCallout;
  calloutNumber: number;
  /** Keeps the marker the same size on screen at any scale of the drawing. */
  pointsPerUnit: number;
}

const MARKER_RADIUS = 10;
const FONT_SIZE = 13;
const BASELINE_OFFSET = 4.5;

export default function CalloutMarker({
  callout,
  calloutNumber,
  pointsPerUnit,
}: CalloutMarkerProps): ReactElement {
  const { colors } = useTheme();
  const { marker, target = marker } = callout;
  const [markerX, markerY, targetX, targetY] = [...marker, ...target].map(
    value => value * pointsPerUnit,
  );
  const leaderPath = `M${markerX},${markerY}L${targetX},${targetY}`;
  return (
    <G transform={`scale(${1 / pointsPerUnit})`}>
      <Path d={leaderPath} stroke={colors.card} strokeWidth={3} />
      <Path d={leaderPath} stroke={colors.text} strokeWidth={1} />
      <Circle
        cx={targetX}
        cy={targetY}
        r={2.5}
        fill={colors.text}
        stroke={colors.card}
        strokeWidth={1.25}
      />
      <Circle
        cx={markerX}
        cy={markerY}
        r={MARKER_RADIUS}
        fill={colors.primary}
      />
      <Text
        x={markerX}
        y={markerY + BASELINE_OFFSET}
        fill={colors.onPrimary}
        fontFamily={FONTS.bold}
        fontSize={FONT_SIZE}
        textAnchor="middle"
      >
        {calloutNumber}
      </Text>
    </G>
  );
}
