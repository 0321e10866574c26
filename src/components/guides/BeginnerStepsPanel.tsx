/** The "Start here" panel: the guides that a beginner reads first, in order. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { GuideSummary } from '../../types/guide';
import ActionRow from '../common/ActionRow';
import AppText from '../common/AppText';
import NumberBadge from './NumberBadge';

interface BeginnerStepsPanelProps {
  guides: readonly GuideSummary[];
}

export default function BeginnerStepsPanel({
  guides,
}: BeginnerStepsPanelProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.panel}>
      <AppText role="heading" variant="header">
        Start here
      </AppText>
      <AppText color="secondaryText" style={styles.hint}>
        From your first print to reading a trail.
      </AppText>
      {guides.map(({ id, title }, stepIndex) => (
        <ActionRow
          key={id}
          title={title}
          picture={<NumberBadge value={stepIndex + 1} />}
          onPress={() => navigation.push('GuideDetail', { guideId: id })}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      padding: SPACING.card,
      paddingBottom: SPACING.xs,
      borderRadius: RADII.large,
      backgroundColor: colors.keyFigurePanel,
    },
    hint: { marginBottom: SPACING.xs },
  }),
);
