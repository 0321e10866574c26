/** A list card with a park's thumbnail, name, region and favorite toggle. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatParkRegion } from '../../domain/parks/parkLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { ParkSummary } from '../../types/park';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import FavoriteButton from './FavoriteButton';
import ParkThumbnail from './ParkThumbnail';

interface ParkRowProps {
  park: ParkSummary;
  /** Replaces the country and continent. */
  detail?: string;
}

export const PARK_ROW_HEIGHT = 88;

function ParkRow({
  park,
  detail = formatParkRegion(park),
}: ParkRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? undefined : 2;
  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        aria-label={`${park.name}, ${detail}`}
        onPress={() => navigation.push('ParkDetail', { parkId: park.id })}
        style={styles.link}
      >
        {!isLargeText && <ParkThumbnail park={park} />}
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={maxLineCount}>
            {park.name}
          </AppText>
          <AppText
            variant="detail"
            color="secondaryText"
            numberOfLines={maxLineCount}
          >
            {detail}
          </AppText>
        </View>
      </Touchable>
      <FavoriteButton park={park} />
    </View>
  );
}

export default memo(ParkRow);

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      minHeight: PARK_ROW_HEIGHT,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    link: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: 9,
      paddingVertical: SPACING.xs,
    },
    texts: { flex: 1 },
  }),
);
