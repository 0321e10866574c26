/** The optional footprint and trail fields. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FOOT_LABELS,
  GAIT_LABELS,
  SUBSTRATE_LABELS,
} from '../../../domain/labels';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../theme/metrics';
import Section from '../../common/Section';
import LengthField from './LengthField';
import OptionField from './OptionField';
import StrideDiagram from './StrideDiagram';

function TrackFields(): ReactElement {
  const isLargeText = useIsLargeText();
  const sizeFieldStyle = !isLargeText && styles.column;
  return (
    <>
      <Section title="Print (optional)">
        <View style={[styles.sizeFields, !isLargeText && styles.row]}>
          <LengthField
            name="printLength"
            label="Print length"
            style={sizeFieldStyle}
          />
          <LengthField
            name="printWidth"
            label="Print width"
            style={sizeFieldStyle}
          />
        </View>
        <OptionField name="foot" label="Foot" optionLabels={FOOT_LABELS} />
        <OptionField
          name="substrate"
          label="Ground"
          optionLabels={SUBSTRATE_LABELS}
        />
      </Section>
      <Section title="Trail (optional)">
        <OptionField
          name="gait"
          label="Trail pattern"
          optionLabels={GAIT_LABELS}
        />
        <LengthField name="stride" label="Stride" />
        <StrideDiagram />
      </Section>
    </>
  );
}

export default memo(TrackFields);

const styles = StyleSheet.create({
  sizeFields: { gap: SPACING.cardGap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
