/** The Red List scale from Least Concern to Extinct, with a species' category highlighted. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IUCN_STATUS_LABELS } from '../../domain/labels';
import { getStatusSourceLabel } from '../../domain/species/sources';
import { IUCN_STATUS_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { IucnStatus } from '../../types/species';
import type { SourceId } from '../../types/speciesProfile';
import AppText from '../common/AppText';
import Card from '../common/Card';

interface StatusScaleProps {
  status: IucnStatus;
  source: SourceId | null;
}

const SCALE_STATUSES: IucnStatus[] = ['LC', 'NT', 'VU', 'EN', 'CR', 'EW', 'EX'];

export default function StatusScale({
  status,
  source,
}: StatusScaleProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <AppText variant="cardTitle">{IUCN_STATUS_LABELS[status]}</AppText>
      <View aria-hidden style={styles.scale}>
        {SCALE_STATUSES.map(scaleStatus => {
          const { fill, text } = IUCN_STATUS_COLORS[scaleStatus];
          const isCurrent = scaleStatus === status;
          return (
            <View
              key={scaleStatus}
              style={[
                styles.step,
                { borderColor: fill },
                isCurrent && { backgroundColor: fill },
              ]}
            >
              <AppText
                variant="label"
                color="secondaryText"
                style={isCurrent && { color: text }}
              >
                {scaleStatus}
              </AppText>
            </View>
          );
        })}
      </View>
      {source && (
        <AppText variant="caption" color="secondaryText">
          {getStatusSourceLabel(source)}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    scale: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
    step: {
      flexGrow: 1,
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      paddingTop: SPACING.sm,
      paddingBottom: 5,
      borderRadius: RADII.small,
      borderBottomWidth: 3,
      backgroundColor: colors.raised,
    },
  }),
);
