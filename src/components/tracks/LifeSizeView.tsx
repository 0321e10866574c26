/** One foot of a species at true size, with a choice of foot. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateFootprintLayout } from '../../domain/drawing/footprintLayout';
import { FOOT_LABELS } from '../../domain/labels';
import {
  calculateTypicalDimensions,
  findFoot,
} from '../../domain/tracks/footSize';
import { formatEnteredSize } from '../../domain/tracks/sizeInputs';
import { useSetting } from '../../hooks/useSettings';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { IllustratedRecord } from '../../types/footprint';
import type { Foot } from '../../types/observation';
import AppText from '../common/AppText';
import Button from '../common/Button';
import SegmentedControl from '../common/SegmentedControl';
import FootprintDrawing from './FootprintDrawing';
import PannableView from './PannableView';
import ScaleBar from './ScaleBar';

interface LifeSizeViewProps {
  illustratedRecord: IllustratedRecord;
  screenPointsPerMm: number;
  onRecalibrate: () => void;
}

export default function LifeSizeView({
  illustratedRecord: { species, record, form },
  screenPointsPerMm,
  onRecalibrate,
}: LifeSizeViewProps): ReactElement {
  const styles = useStyles();
  const unitSystem = useSetting('unitSystem');
  const [selectedFoot, setSelectedFoot] = useState<Foot>('front');
  const foot = findFoot(record, selectedFoot) ?? record.feet[0];
  const dimensions = calculateTypicalDimensions(foot);
  const layout = calculateFootprintLayout(form[foot.foot], dimensions);
  const contentSize = {
    width: layout.width * screenPointsPerMm,
    height: layout.height * screenPointsPerMm,
  };
  const footOptions = record.feet.map(({ foot: value }) => ({
    value,
    label: FOOT_LABELS[value],
  }));

  return (
    <>
      <PannableView key={foot.foot} contentSize={contentSize}>
        <FootprintDrawing
          formKey={record.formKey}
          foot={foot.foot}
          {...dimensions}
          pointsPerMm={screenPointsPerMm}
        />
      </PannableView>
      <View style={styles.panel}>
        <View accessible>
          <AppText variant="cardTitle">{species.commonName}</AppText>
          <AppText variant="detail" color="secondaryText">
            Typical print, approx. {formatEnteredSize(dimensions, unitSystem)}
          </AppText>
        </View>
        {footOptions.length > 1 && (
          <SegmentedControl
            label="Foot"
            options={footOptions}
            value={foot.foot}
            onChange={setSelectedFoot}
          />
        )}
        <View style={styles.row}>
          <ScaleBar pointsPerMm={screenPointsPerMm} />
          <Button variant="text" label="Recalibrate" onPress={onRecalibrate} />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      ...CONTENT_COLUMN,
      gap: 6,
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.cardGap,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  }),
);
