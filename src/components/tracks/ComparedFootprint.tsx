/** One foot at the comparison's scale, with the measured size as a dashed box over it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateFootprintLayout } from '../../domain/drawing/footprintLayout';
import {
  calculateTypicalDimensions,
  type FootSize,
} from '../../domain/tracks/footSize';
import { createThemedStyles } from '../../theme/useTheme';
import type { FootprintForm } from '../../types/drawing';
import type { FootRecord } from '../../types/footprint';
import FootprintDrawing from './FootprintDrawing';

interface ComparedFootprintProps {
  form: FootprintForm;
  foot: FootRecord;
  pointsPerMm: number;
  measuredSize: FootSize | null;
}

export default function ComparedFootprint({
  form,
  foot,
  pointsPerMm,
  measuredSize,
}: ComparedFootprintProps): ReactElement {
  const styles = useStyles();
  const dimensions = calculateTypicalDimensions(foot);
  const drawing = (
    <FootprintDrawing
      isDecorative
      formKey={form.key}
      foot={foot.foot}
      {...dimensions}
      pointsPerMm={pointsPerMm}
    />
  );
  if (!measuredSize) {
    return drawing;
  }

  // The box is centered on the foot's width and starts at its heel.
  const { measuredBox } = calculateFootprintLayout(form[foot.foot], dimensions);
  const box = {
    left:
      (measuredBox.x + (measuredBox.width - measuredSize.widthMm) / 2) *
      pointsPerMm,
    top:
      (measuredBox.y + measuredBox.height - measuredSize.lengthMm) *
      pointsPerMm,
    width: measuredSize.widthMm * pointsPerMm,
    height: measuredSize.lengthMm * pointsPerMm,
  };
  return (
    <View style={{ marginTop: Math.max(0, -box.top) }}>
      {drawing}
      <View style={[styles.measuredBox, box]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    measuredBox: {
      position: 'absolute',
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.highlight,
    },
  }),
);
