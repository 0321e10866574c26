/** The trail pattern of a gait, with front and hind footprints labeled and one stride marked. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatViewBox } from '../../domain/drawing/box';
import { GAIT_VIEW_BOX } from '../../domain/drawing/gaitLayout';
import { useGaitLayout } from '../../hooks/useDrawings';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Gait } from '../../types/observation';
import AppText from '../common/AppText';
import FootprintPaths from './FootprintPaths';
import GaitAnnotationLayer, { FOOT_COLOR_ROLES } from './GaitAnnotationLayer';

interface GaitDiagramProps {
  gait: Gait;
  /** Draws only the footprints and hides them from screen readers, for an image option. */
  isCompact?: boolean;
}

/** Fills the width of its parent. */
function GaitDiagram({
  gait,
  isCompact = false,
}: GaitDiagramProps): ReactElement {
  const { colors } = useTheme();
  const { data: layout } = useGaitLayout(gait);
  const isAccessible = layout !== undefined && !isCompact;

  return (
    <View style={styles.container}>
      <View
        accessible={isAccessible}
        aria-hidden={!isAccessible}
        role="img"
        aria-label={
          layout && `Trail pattern of a ${gait}. ${layout.description}`
        }
        style={styles.diagram}
      >
        {layout && (
          <Svg
            width="100%"
            height="100%"
            viewBox={formatViewBox(GAIT_VIEW_BOX)}
          >
            {layout.tailDragPath !== null && (
              <Path
                d={layout.tailDragPath}
                fill="none"
                stroke={colors.artwork}
                strokeOpacity={0.55}
                strokeWidth={2}
              />
            )}
            {layout.footprints.map(({ foot, transform }) => (
              <FootprintPaths
                key={transform}
                drawing={layout.form[foot]}
                fill={colors[FOOT_COLOR_ROLES[foot]]}
                transform={transform}
              />
            ))}
            {!isCompact && <GaitAnnotationLayer layout={layout} />}
          </Svg>
        )}
      </View>
      {!isCompact && (
        <AppText variant="caption" color="secondaryText">
          Heading right. F is a front foot, H a hind foot. A stride runs from
          one foot to its own next print.
        </AppText>
      )}
    </View>
  );
}

export default memo(GaitDiagram);

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 480, gap: SPACING.xs },
  diagram: {
    width: '100%',
    aspectRatio: GAIT_VIEW_BOX.width / GAIT_VIEW_BOX.height,
  },
});
