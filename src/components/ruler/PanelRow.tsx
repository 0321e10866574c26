/** A compact message in the ruler's panel, which is a button when it has an action. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import Touchable from '../common/Touchable';

interface PanelRowProps {
  icon: IconName;
  color: ColorRole;
  title: string;
  message: string;
  onPress?: () => void;
}

export default function PanelRow({
  icon,
  color,
  title,
  message,
  onPress,
}: PanelRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" color={color}>
          {title}
        </AppText>
        <AppText variant="detail">{message}</AppText>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-live="polite" style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      aria-label={`${title}: ${message}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.xs,
  },
  texts: { flex: 1 },
});
