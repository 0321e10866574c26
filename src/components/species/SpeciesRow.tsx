/** A list card with a species' thumbnail, name, type and status. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IUCN_STATUS_LABELS, SPECIES_TYPE_LABELS } from '../../domain/labels';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import type { SpeciesSummary } from '../../types/species';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import SpeciesThumbnail from './SpeciesThumbnail';
import StatusBadge from './StatusBadge';

interface SpeciesRowProps {
  species: SpeciesSummary;
  /** Must be a stable reference, or every row renders again. */
  onPress: (species: SpeciesSummary) => void;
  /** Replaces the scientific name. */
  detail?: string;
}

export const SPECIES_ROW_HEIGHT = 76;

function SpeciesRow({
  species,
  onPress,
  detail,
}: SpeciesRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const typeLabel = SPECIES_TYPE_LABELS[species.type];
  const statusLabel =
    species.iucnStatus && IUCN_STATUS_LABELS[species.iucnStatus];
  const statusBadge = species.iucnStatus && (
    <StatusBadge status={species.iucnStatus} />
  );
  return (
    <Touchable
      role="button"
      aria-label={[species.commonName, typeLabel, statusLabel, detail]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(species)}
      style={styles.row}
    >
      <SpeciesThumbnail species={species} />
      <View style={styles.texts}>
        <AppText
          variant="cardTitle"
          numberOfLines={isLargeText ? undefined : 2}
        >
          {species.commonName}
        </AppText>
        <AppText
          variant="detail"
          color="secondaryText"
          numberOfLines={isLargeText ? undefined : 1}
        >
          {typeLabel} ·{' '}
          {detail ?? (
            <AppText
              variant="detail"
              color="secondaryText"
              style={styles.scientificName}
            >
              {species.scientificName}
            </AppText>
          )}
        </AppText>
        {isLargeText && statusBadge}
      </View>
      {!isLargeText && statusBadge}
    </Touchable>
  );
}

export default memo(SpeciesRow);

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: SPECIES_ROW_HEIGHT,
      paddingLeft: 9,
      paddingRight: SPACING.card,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    texts: { flex: 1, gap: 2 },
    scientificName: { fontFamily: FONTS.italic },
  }),
);
