/** Shows how a stride is measured: from one footprint to the next footprint of the same foot. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../../common/AppText';
import Card from '../../common/Card';

/** Each footprint points right, with its heel at `x`. */
const FOOTPRINTS = [
  { x: 20, y: 48, isMeasured: true },
  { x: 95, y: 18, isMeasured: false },
  { x: 170, y: 48, isMeasured: true },
  { x: 245, y: 18, isMeasured: false },
];
const TOE_CENTERS = [
  [19, -10.5],
  [27, -4],
  [27, 4],
  [19, 10.5],
];
const PAD_PATH = 'M0 0C0-4-1-9 4-9S16-4 16 0 9 9 4 9 0 4 0 0Z';
const DIMENSION_LINE_PATH =
  'M20 60V84M170 60V84M22 76H168M29 71l-7 5 7 5M161 71l7 5-7 5';

export default function StrideDiagram(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label="A trail of four prints, with an arrow from the heel of one right print to the heel of the next right print"
      >
        <Svg width="100%" height={88} viewBox="0 0 300 88">
          {FOOTPRINTS.map(({ x, y, isMeasured }) => (
            <G
              key={x}
              transform={`translate(${x} ${y})`}
              fill={colors.artwork}
              opacity={isMeasured ? 1 : 0.4}
            >
              <Path d={PAD_PATH} />
              {TOE_CENTERS.map(([centerX, centerY]) => (
                <Ellipse
                  key={centerY}
                  cx={centerX}
                  cy={centerY}
                  rx={5}
                  ry={3.2}
                />
              ))}
            </G>
          ))}
          <Path
            d={DIMENSION_LINE_PATH}
            fill="none"
            stroke={colors.highlight}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText variant="detail" color="secondaryText">
        Measure from one print to the next print of the same foot, heel to heel.
        Some guides measure right to left, which gives half as much.
      </AppText>
    </Card>
  );
}
