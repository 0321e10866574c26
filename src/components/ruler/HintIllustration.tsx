/** A small picture of where the marks of the current step belong. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';
import { buildFitTransform, formatViewBox } from '../../domain/drawing/box';
import {
  createFootprintHintDrawing,
  HINT_FOOTPRINT_BOX,
  HINT_VIEW_BOX,
  REFERENCE_HINT_DRAWINGS,
} from '../../domain/ruler/hintDrawings';
import type { MarkStep } from '../../domain/ruler/markSequence';
import { useFootprintForm } from '../../hooks/useDrawings';
import { RADII } from '../../theme/metrics';
import { MARK_COLORS, MARK_OUTLINE_COLOR } from '../../theme/rulerColors';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import type { ReferenceKind } from '../../types/ruler';
import FootprintPaths from '../tracks/FootprintPaths';

interface HintIllustrationProps {
  step: MarkStep;
  referenceKind: ReferenceKind;
}

/** A form with claws, so that the picture shows them left out. */
const FORM_KEY = 'wolf';

export default function HintIllustration({
  step,
  referenceKind,
}: HintIllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const drawing = useFootprintForm(FORM_KEY).data?.front;
  if (!drawing) {
    return <View style={styles.frame} />;
  }
  const { role, markCount } = step;
  const { description, outlinePath, points } =
    role === 'reference'
      ? REFERENCE_HINT_DRAWINGS[referenceKind]
      : createFootprintHintDrawing(drawing, role);

  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={formatViewBox(HINT_VIEW_BOX)}>
        {outlinePath ? (
          <Path
            d={outlinePath}
            fill="none"
            stroke={colors.artwork}
            strokeWidth={1.5}
          />
        ) : (
          <FootprintPaths
            drawing={drawing}
            fill={colors.artwork}
            transform={buildFitTransform(
              drawing.measuredBox,
              HINT_FOOTPRINT_BOX,
            )}
          />
        )}
        <Polygon
          points={points.flatMap(({ x, y }) => [x, y]).join(' ')}
          fill="none"
          stroke={MARK_COLORS[role]}
          strokeWidth={1.5}
        />
        {points.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === markCount ? 4.5 : 2}
            fill={MARK_COLORS[role]}
            stroke={MARK_OUTLINE_COLOR}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      width: HINT_VIEW_BOX.width,
      height: HINT_VIEW_BOX.height,
      borderRadius: RADII.medium,
      backgroundColor: colors.keyFigurePanel,
    },
  }),
);
