/** Both feet of a species at one scale, with their sizes and the source. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { extractHostName } from '../../domain/hostName';
import { describeMeasurements } from '../../domain/tracks/describeMeasurements';
import { calculateSharedScale } from '../../domain/tracks/drawingScale';
import { calculateTypicalDimensions } from '../../domain/tracks/footSize';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SPACING } from '../../theme/metrics';
import type { IllustratedRecord } from '../../types/footprint';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import FootMeasurements from './FootMeasurements';
import FootprintDrawing from './FootprintDrawing';
import ScaleBar from './ScaleBar';

interface FootprintRecordCardProps {
  illustratedRecord: IllustratedRecord;
}

const MAX_DRAWING_HEIGHT = 170;

export default function FootprintRecordCard({
  illustratedRecord,
}: FootprintRecordCardProps): ReactElement {
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const isLargeText = useIsLargeText();
  const columnWidth = useContentWidth().innerWidth / 2 - 2 * SPACING.card;
  const pointsPerMm = calculateSharedScale([illustratedRecord], {
    width: columnWidth,
    height: MAX_DRAWING_HEIGHT,
  });
  const { record, form } = illustratedRecord;
  const { speciesId, sourceUrl } = record;
  const measurementText = describeMeasurements(record);

  return (
    <Card style={styles.card}>
      <View style={styles.drawings}>
        {record.feet.map(foot => (
          <View key={foot.foot} style={styles.column}>
            <FootprintDrawing
              formKey={record.formKey}
              foot={foot.foot}
              {...calculateTypicalDimensions(foot)}
              pointsPerMm={pointsPerMm}
            />
          </View>
        ))}
      </View>
      <ScaleBar pointsPerMm={pointsPerMm} />
      <View style={[styles.figures, !isLargeText && styles.row]}>
        {record.feet.map(foot => (
          <View key={foot.foot} style={!isLargeText && styles.column}>
            <FootMeasurements record={record} foot={foot} />
          </View>
        ))}
      </View>
      <AppText>{form.description}</AppText>
      <Button
        variant="secondary"
        icon="arrow-expand"
        label="Life size"
        onPress={() => navigation.navigate('LifeSize', { speciesId })}
      />
      <View>
        {measurementText ? (
          <AppText variant="caption" color="secondaryText">
            {measurementText}
          </AppText>
        ) : null}
        {sourceUrl !== null && (
          <Touchable
            role="link"
            onPress={() => openLink(sourceUrl)}
            style={styles.sourceLink}
          >
            <AppText variant="detail" color="heading" style={styles.sourceText}>
              Source: {extractHostName(sourceUrl)}
            </AppText>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  drawings: { flexDirection: 'row', alignItems: 'flex-end' },
  figures: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  sourceLink: { justifyContent: 'center', marginBottom: -SPACING.cardGap },
  sourceText: { textDecorationLine: 'underline' },
});
