/** An inline message with an icon and optional actions. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Card from './Card';
import Icon, { type IconName } from './Icon';

type NoticeTone = 'info' | 'success' | 'warning' | 'error';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  children?: ReactNode;
}

const TONES: Record<NoticeTone, { icon: IconName; color: ColorRole }> = {
  info: { icon: 'information-outline', color: 'heading' },
  success: { icon: 'check-circle-outline', color: 'successText' },
  warning: { icon: 'alert-outline', color: 'warningText' },
  error: { icon: 'alert-circle-outline', color: 'error' },
};

export default function Notice({
  message,
  title,
  tone = 'info',
  icon = TONES[tone].icon,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  return (
    <Card
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={tone !== 'info' && { borderColor: colors[color] }}
    >
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="strong" color={color}>
              {title}
            </AppText>
          ) : null}
          <AppText>{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.cardGap },
  texts: { flex: 1 },
});
