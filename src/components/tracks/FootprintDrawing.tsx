/** One foot of a footprint form, fitted to a box or drawn at a fixed scale. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { calculateFitScale, formatViewBox } from '../../domain/drawing/box';
import {
  calculateFootprintLayout,
  type FootprintDimensions,
} from '../../domain/drawing/footprintLayout';
import { useFootprintForm } from '../../hooks/useDrawings';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { DrawingSize } from '../../types/drawing';
import type { Foot } from '../../types/observation';
import FootprintPaths from './FootprintPaths';

interface CommonProps extends FootprintDimensions {
  formKey: string;
  foot: Foot;
  color?: ColorRole;
  /** Hides the drawing from screen readers, for use inside a labeled control. */
  isDecorative?: boolean;
}

type FootprintDrawingProps = CommonProps &
  (DrawingSize | { pointsPerMm: number });

/**
 * Android rasterizes an Svg into one bitmap and crashes above 100 MB, which a life-size
 * elephant footprint exceeds. A larger drawing is rendered at this size and scaled up as a view.
 */
const MAX_RASTER_SIZE: DrawingSize = { width: 900, height: 900 };

function FootprintDrawing(props: FootprintDrawingProps): ReactElement {
  const {
    formKey,
    foot,
    lengthMm,
    widthMm,
    color = 'artwork',
    isDecorative = false,
  } = props;
  const { colors } = useTheme();
  const { data: form } = useFootprintForm(formKey);
  const containerSize =
    'pointsPerMm' in props
      ? null
      : { width: props.width, height: props.height };
  if (!form) {
    return <View style={containerSize} />;
  }

  const drawing = form[foot];
  const layout = calculateFootprintLayout(drawing, { lengthMm, widthMm });
  const scale =
    'pointsPerMm' in props
      ? props.pointsPerMm
      : calculateFitScale(layout, props);
  const size = { width: layout.width * scale, height: layout.height * scale };
  const rasterScale = Math.min(1, calculateFitScale(size, MAX_RASTER_SIZE));
  // Svg truncates its size to whole points; the view's transform restores the exact size.
  const rasterWidth = Math.max(1, Math.round(size.width * rasterScale));
  const rasterHeight = Math.max(1, Math.round(size.height * rasterScale));
  const transform = [
    { scaleX: size.width / rasterWidth },
    { scaleY: size.height / rasterHeight },
  ];

  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={`Drawing of the ${foot} print. ${form.description}`}
      style={[styles.container, containerSize ?? size]}
    >
      <View style={{ transform }}>
        <Svg
          width={rasterWidth}
          height={rasterHeight}
          viewBox={formatViewBox(drawing.boundingBox)}
          preserveAspectRatio="none"
        >
          <FootprintPaths drawing={drawing} fill={colors[color]} />
        </Svg>
      </View>
    </View>
  );
}

export default memo(FootprintDrawing);

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
