/** One step of the measurement with its value, keyed to the color of its marks. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { MARK_COLORS, MARK_OUTLINE_COLOR } from '../../theme/rulerColors';
import { createThemedStyles } from '../../theme/useTheme';
import type { MarkRole } from '../../types/ruler';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import { createCircleStyle } from './createCircleStyle';

interface StepTileProps {
  markRole: MarkRole;
  label: string;
  value: string;
  detail: string;
  isActive: boolean;
  icon?: IconName;
}

export default function StepTile({
  markRole,
  label,
  value,
  detail,
  isActive,
  icon,
}: StepTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isActive && styles.activeTile]}>
      <View style={styles.labelRow}>
        <View
          style={[styles.swatch, { backgroundColor: MARK_COLORS[markRole] }]}
        />
        <AppText variant="label" color="heading" style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} />}
      </View>
      <AppText variant="header">{value}</AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {detail}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    activeTile: {
      borderColor: colors.highlight,
      backgroundColor: colors.keyFigurePanel,
    },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    label: { flexGrow: 1 },
    swatch: {
      ...createCircleStyle(10),
      borderWidth: 1,
      borderColor: MARK_OUTLINE_COLOR,
    },
  }),
);
