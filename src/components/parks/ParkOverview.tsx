/** A park's name, region, favorite toggle, permit notice, description and key figures. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatParkRegion } from '../../domain/parks/parkLabels';
import { formatMeasurement } from '../../domain/units/formatMeasurement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import type { Park } from '../../types/park';
import type { UnitSystem } from '../../types/settings';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import KeyFigurePanel, { type KeyFigure } from '../common/KeyFigurePanel';
import Notice from '../common/Notice';
import FavoriteButton from './FavoriteButton';

interface ParkOverviewProps {
  park: Park;
}

function listKeyFigures(
  { areaKm2, establishedYear }: Park,
  unitSystem: UnitSystem,
): KeyFigure[] {
  const figures: KeyFigure[] = [];
  if (areaKm2 !== null) {
    figures.push({
      label: 'Area',
      value: formatMeasurement(areaKm2, 'areaKm2', unitSystem),
    });
  }
  if (establishedYear !== null) {
    figures.push({ label: 'Established', value: String(establishedYear) });
  }
  return figures;
}

export default function ParkOverview({
  park,
}: ParkOverviewProps): ReactElement {
  const isLargeText = useIsLargeText();
  const figures = listKeyFigures(park, useSetting('unitSystem'));
  return (
    <>
      <View style={styles.titleRow}>
        <View style={styles.titleTexts}>
          <AppText role="heading" variant={isLargeText ? 'header' : 'title'}>
            {park.name}
          </AppText>
          <AppText color="secondaryText">{formatParkRegion(park)}</AppText>
        </View>
        <FavoriteButton park={park} />
      </View>
      {park.isWorldHeritageSite && (
        <Badge label="World Heritage" tone="positive" />
      )}
      <AppText>{park.description}</AppText>
      {park.isPermitRequired && (
        <Notice
          tone="warning"
          title="Entry needs a permit"
          message="Arrange it well before you travel."
        />
      )}
      {figures.length > 0 && <KeyFigurePanel figures={figures} />}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -SPACING.cardGap,
  },
  titleTexts: { flex: 1, paddingTop: 6 },
});
