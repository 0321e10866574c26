/** A tappable row with an icon or picture, a title, a subtitle and a trailing icon. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

export interface ActionRowProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconName;
  picture?: ReactNode;
  /** Marks a row that opens another app. */
  isExternal?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function ActionRow({
  title,
  onPress,
  subtitle,
  icon,
  picture,
  isExternal = false,
  isDisabled,
  style,
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      role={isExternal ? 'link' : 'button'}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {icon && <Icon name={icon} size={26} />}
      {picture}
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={isExternal ? 'open-in-new' : 'chevron-right'}
        size={20}
        color="secondaryText"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1, gap: 2 },
});
