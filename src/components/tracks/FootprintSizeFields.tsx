/** Text fields for the length and width of a footprint, in any unit. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DIMENSION_NAMES,
  type DimensionName,
  type SizeInputs,
} from '../../domain/tracks/sizeInputs';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';
import TextField from '../common/TextField';

interface FootprintSizeFieldsProps {
  sizeInputs: SizeInputs;
  onChange: (dimensionName: DimensionName, text: string) => void;
}

const FIELD_LABELS: Record<DimensionName, string> = {
  length: 'Length',
  width: 'Width',
};

const FORMAT_HINTS = {
  metric: 'Type 65, 6,5 cm or 2 1/2 in. A plain number is millimetres.',
  imperial: 'Type 2.5, 2 1/2 in or 65 mm. A plain number is inches.',
};

export default function FootprintSizeFields({
  sizeInputs,
  onChange,
}: FootprintSizeFieldsProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  return (
    <>
      <View style={styles.row}>
        {DIMENSION_NAMES.map(dimensionName => {
          const { text, parsed } = sizeInputs[dimensionName];
          return (
            <TextField
              key={dimensionName}
              label={FIELD_LABELS[dimensionName]}
              value={text}
              onChangeText={nextText => onChange(dimensionName, nextText)}
              errorMessage={
                parsed.status === 'invalid' ? parsed.message : undefined
              }
              placeholder={unitSystem === 'metric' ? 'mm' : 'in'}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
              style={styles.field}
            />
          );
        })}
      </View>
      <AppText variant="caption" color="secondaryText">
        {FORMAT_HINTS[unitSystem]}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.cardGap },
  field: { flex: 1 },
});
