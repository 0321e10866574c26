/** The fixed area above a list that holds its search box and filter chips. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';

interface ListToolbarProps {
  children: ReactNode;
}

export default function ListToolbar({
  children,
}: ListToolbarProps): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    ...CONTENT_COLUMN,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.cardGap,
    paddingBottom: 6,
  },
});
