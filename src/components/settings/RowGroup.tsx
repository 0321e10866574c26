/** A card of rows separated by hairlines. */
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import Card from '../common/Card';

interface RowGroupProps {
  children: ReactNode;
}

export default function RowGroup({ children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <View style={[styles.row, index > 0 && styles.separatedRow]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: SPACING.xs },
    row: { paddingVertical: 6 },
    separatedRow: { borderTopWidth: 1, borderTopColor: colors.hairline },
  }),
);
