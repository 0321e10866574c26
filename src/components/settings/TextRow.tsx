/** A row that is not tappable: a title, optional detail text and an optional control. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';

interface TextRowProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export default function TextRow({
  title,
  detail,
  children,
}: TextRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        {detail ? (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  texts: { gap: 2 },
});
