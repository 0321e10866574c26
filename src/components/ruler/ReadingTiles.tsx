/** The reference, which opens its chooser, beside the length and width readings. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatExactLength, formatReading } from '../../domain/ruler/readings';
import type { DimensionName } from '../../domain/tracks/sizeInputs';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Ruler } from '../../hooks/useRuler';
import { useSetting } from '../../hooks/useSettings';
import Touchable from '../common/Touchable';
import StepTile from './StepTile';

interface ReadingTilesProps {
  ruler: Ruler;
  onReferencePress: () => void;
}

const MISSING_READING_TEXTS = { valueText: '–', uncertaintyText: 'Not marked' };

export default function ReadingTiles({
  ruler,
  onReferencePress,
}: ReadingTilesProps): ReactElement {
  const { reference, measurement, nextStep } = ruler;
  const unitSystem = useSetting('unitSystem');
  const isLargeText = useIsLargeText();
  const referenceLengthText = formatExactLength(reference.lengthMm, unitSystem);

  function renderReading(
    dimensionName: DimensionName,
    label: string,
  ): ReactElement {
    const reading = measurement[dimensionName];
    const { valueText, uncertaintyText } = reading
      ? formatReading(reading, unitSystem)
      : MISSING_READING_TEXTS;
    return (
      <View
        accessible
        role="status"
        aria-label={`${label} ${valueText} ${uncertaintyText}`}
        style={styles.cell}
      >
        <StepTile
          markRole={dimensionName}
          label={label}
          value={valueText}
          detail={uncertaintyText}
          isActive={nextStep?.role === dimensionName}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={`Change the scale, ${reference.name}, ${referenceLengthText}`}
        onPress={onReferencePress}
        style={isLargeText ? styles.fullWidthCell : styles.cell}
      >
        <StepTile
          markRole="reference"
          label="Scale"
          value={referenceLengthText}
          detail={reference.name}
          icon="pencil"
          isActive={nextStep?.role === 'reference'}
        />
      </Touchable>
      {renderReading('length', 'Length')}
      {renderReading('width', 'Width')}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the readings wrap to a row of their own, above the reference.
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 6 },
  cell: { flex: 1, minWidth: 80 },
  fullWidthCell: { width: '100%' },
});
