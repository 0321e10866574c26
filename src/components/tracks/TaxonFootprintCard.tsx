/** The footprint that a species inherits from its genus, family or order, labeled as such. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOOT_LABELS } from '../../domain/labels';
import { formatToesAndClaws } from '../../domain/tracks/footprintLabels';
import { SPACING } from '../../theme/metrics';
import type { TaxonFootprint } from '../../types/footprint';
import { FEET } from '../../types/observation';
import type { SpeciesProfile } from '../../types/speciesProfile';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import FootprintDrawing from './FootprintDrawing';

interface TaxonFootprintCardProps {
  species: SpeciesProfile;
  taxonFootprint: TaxonFootprint;
}

const DRAWING_SIZE = 110;

function formatTaxon(taxon: string, species: SpeciesProfile): string {
  if (taxon === species.family) {
    return species.familyCommonName ?? `family ${taxon}`;
  }
  return taxon === species.order ? `order ${taxon}` : `genus ${taxon}`;
}

export default function TaxonFootprintCard({
  species,
  taxonFootprint,
}: TaxonFootprintCardProps): ReactElement {
  const { taxon, formKey, frontToeCount, hindToeCount, claws } = taxonFootprint;
  const toeCounts = { front: frontToeCount, hind: hindToeCount };
  return (
    <Card>
      <Badge label={taxon === species.order ? 'Group print' : 'Family print'} />
      <View style={styles.row}>
        {FEET.map(foot => {
          const toeCount = toeCounts[foot];
          return (
            toeCount !== null && (
              <View key={foot} style={styles.column}>
                <FootprintDrawing
                  formKey={formKey}
                  foot={foot}
                  width={DRAWING_SIZE}
                  height={DRAWING_SIZE}
                />
                <AppText
                  variant="cardTitle"
                  isCentered
                  style={styles.footLabel}
                >
                  {frontToeCount === null
                    ? 'Foot'
                    : `${FOOT_LABELS[foot]} foot`}
                </AppText>
                <AppText variant="caption" color="secondaryText" isCentered>
                  {formatToesAndClaws(toeCount, claws)}
                </AppText>
              </View>
            )
          );
        })}
      </View>
      <AppText variant="detail" color="secondaryText">
        A print typical of the {formatTaxon(taxon, species)}, not to scale. The
        guide has no record of this animal’s own print.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, alignItems: 'center' },
  footLabel: { marginTop: SPACING.sm },
});
