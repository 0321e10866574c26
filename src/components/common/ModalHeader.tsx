/** A modal's title with its Close button. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

interface ModalHeaderProps {
  title: string;
  onClose: () => void;
}

export default function ModalHeader({
  title,
  onClose,
}: ModalHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="header"
        color="heading"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.gutter,
  },
  title: { flex: 1 },
});
