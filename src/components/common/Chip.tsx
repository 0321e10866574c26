/** A pill that toggles a filter, selects an option or opens a page. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export default function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        <AppText variant="strong" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    target: {
      justifyContent: 'center',
      maxWidth: '100%',
      paddingVertical: SPACING.xs,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: SPACING.card,
      paddingVertical: 6,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
    },
    selectedPill: {
      backgroundColor: colors.primary,
      borderColor: colors.highlight,
    },
    label: { flexShrink: 1 },
  }),
);
