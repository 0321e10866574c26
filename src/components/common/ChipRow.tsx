/** One row of chips that scrolls horizontally across the full screen width. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/metrics';

type ChipRowProps = Pick<ViewProps, 'role' | 'aria-label' | 'children'>;

export default function ChipRow(props: ChipRowProps): ReactElement {
  return (
    <ScrollView
      {...props}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
});
