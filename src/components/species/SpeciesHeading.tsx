/** A species' common, scientific and other names, with its status. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import type { SpeciesProfile } from '../../types/speciesProfile';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import StatusBadge from './StatusBadge';

interface SpeciesHeadingProps {
  species: SpeciesProfile;
}

const MAX_OTHER_NAMES = 4;

export default function SpeciesHeading({
  species,
}: SpeciesHeadingProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="title"
          color="heading"
          style={styles.title}
        >
          {species.commonName}
        </AppText>
        {species.iucnStatus && <StatusBadge status={species.iucnStatus} />}
        {species.isDomestic && (
          <View>
            <Badge label="Domestic" />
          </View>
        )}
      </View>
      <AppText variant="scientific">{species.scientificName}</AppText>
      {species.otherNames.length > 0 && (
        <AppText variant="detail" color="secondaryText">
          Also called {species.otherNames.slice(0, MAX_OTHER_NAMES).join(', ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.cardGap,
  },
  title: { flexShrink: 1 },
});
