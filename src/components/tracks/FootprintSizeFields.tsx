/** Text fields for the length and width of a footprint, in any unit, and a link to the ruler. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DIMENSION_NAMES,
  type DimensionName,
  type SizeInputs,
} from '../../domain/tracks/sizeInputs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import type { Observation } from '../../types/observation';
import AppText from '../common/AppText';
import Button from '../common/Button';
import TextField from '../common/TextField';

interface FootprintSizeFieldsProps {
  sizeInputs: SizeInputs;
  observation: Observation;
  onChange: (dimensionName: DimensionName, text: string) => void;
}

const FIELD_LABELS: Record<DimensionName, string> = {
  length: 'Length',
  width: 'Width',
};

const FORMAT_HINTS = {
  metric: 'A plain number is millimetres. “6.5 cm” and “2 1/2 in” work too.',
  imperial: 'A plain number is inches. “2 1/2” and “65 mm” work too.',
};

export default function FootprintSizeFields({
  sizeInputs,
  observation,
  onChange,
}: FootprintSizeFieldsProps): ReactElement {
  const navigation = useAppNavigation();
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
      <Button
        label="Measure with the AR ruler"
        icon="ruler"
        variant="secondary"
        onPress={() =>
          navigation.push('Ruler', {
            observation,
            returnRouteName: 'FootprintKey',
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.cardGap },
  field: { flex: 1 },
});
