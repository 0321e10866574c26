/** The front and hind feet of the compared species, side by side at one scale. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateFitScale } from '../../domain/drawing/box';
import { FOOT_LABELS } from '../../domain/labels';
import { calculateSharedScale } from '../../domain/tracks/drawingScale';
import { findFoot } from '../../domain/tracks/footSize';
import { formatEnteredSize } from '../../domain/tracks/sizeInputs';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import type { IllustratedRecord } from '../../types/footprint';
import { FEET, type Foot, type Observation } from '../../types/observation';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ComparedFootprint from './ComparedFootprint';
import ComparisonHeader from './ComparisonHeader';
import ScaleBar from './ScaleBar';

interface ComparisonPanelProps {
  illustratedRecords: readonly IllustratedRecord[];
  observation?: Observation;
}

const MAX_DRAWING_HEIGHT = 140;

export default function ComparisonPanel({
  illustratedRecords,
  observation,
}: ComparisonPanelProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const panelWidth = useContentWidth().innerWidth - 2 * SPACING.card;
  const cellSize = {
    width: panelWidth / illustratedRecords.length - SPACING.sm,
    height: MAX_DRAWING_HEIGHT,
  };
  const { printLengthMm: lengthMm, printWidthMm: widthMm } = observation ?? {};
  const measuredSize = lengthMm && widthMm ? { lengthMm, widthMm } : null;
  const measuredText = formatEnteredSize({ lengthMm, widthMm }, unitSystem);
  const pointsPerMm = Math.min(
    calculateSharedScale(illustratedRecords, cellSize),
    measuredSize
      ? calculateFitScale(
          { width: measuredSize.widthMm, height: measuredSize.lengthMm },
          cellSize,
        )
      : Infinity,
  );
  const shownFeet = FEET.filter(foot =>
    illustratedRecords.some(({ record }) => findFoot(record, foot)),
  );

  function renderCell(
    { species, record, form }: IllustratedRecord,
    foot: Foot,
  ): ReactElement {
    const footRecord = findFoot(record, foot);
    if (!footRecord) {
      return <View key={species.id} style={styles.cell} />;
    }
    return (
      <View
        key={species.id}
        accessible
        role="img"
        aria-label={`${species.commonName}, ${foot} print`}
        style={styles.cell}
      >
        <ComparedFootprint
          form={form}
          foot={footRecord}
          pointsPerMm={pointsPerMm}
          measuredSize={measuredSize}
        />
      </View>
    );
  }

  return (
    <Card style={styles.panel}>
      <ComparisonHeader
        species={illustratedRecords.map(({ species }) => species)}
      />
      {shownFeet.map(foot => (
        <View key={foot}>
          {shownFeet.length > 1 && (
            <AppText variant="label" color="secondaryText">
              {FOOT_LABELS[foot]}
            </AppText>
          )}
          <View style={styles.row}>
            {illustratedRecords.map(illustratedRecord =>
              renderCell(illustratedRecord, foot),
            )}
          </View>
        </View>
      ))}
      <ScaleBar pointsPerMm={pointsPerMm} />
      {measuredText ? (
        <AppText variant="detail" color="highlight" isCentered>
          {measuredSize ? 'The dashed box is your print' : 'Your print'}:{' '}
          {measuredText}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  cell: { flex: 1, alignItems: 'center' },
});
