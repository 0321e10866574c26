/** An app-wide banner for a failed load, a failed write or an unreadable record, with Retry. */
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  acknowledgeQuarantine,
  retryStorage,
  selectStorageError,
  type StorageErrorKind,
} from '../../store/storageStatusSlice';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

const MESSAGES: Record<StorageErrorKind, string> = {
  loadFailed:
    'Your saved data didn’t load. Nothing was erased, but changes can’t be saved yet.',
  writeFailed:
    'Your latest changes aren’t saved. The phone’s storage may be full.',
  quarantined:
    'Some saved data couldn’t be read. It is kept on this phone, untouched.',
};

export default function StorageErrorBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const errorKind = useAppSelector(selectStorageError);
  const retryMutation = useMutation({
    mutationFn: () => dispatch(retryStorage()),
  });
  if (errorKind === null) {
    return null;
  }
  return (
    <View style={[styles.banner, { paddingTop: insets.top }]}>
      <AppText
        role="alert"
        variant="detail"
        color="error"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {MESSAGES[errorKind]}
      </AppText>
      <Button
        label="Retry"
        variant="text"
        isBusy={retryMutation.isPending}
        onPress={retryMutation.mutate}
      />
      {errorKind === 'quarantined' && (
        <IconButton
          icon="close"
          label="Dismiss warning"
          onPress={() => dispatch(acknowledgeQuarantine())}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.sm,
      borderBottomWidth: 2,
      borderBottomColor: colors.error,
      backgroundColor: colors.page,
    },
    message: { flex: 1, paddingVertical: SPACING.sm },
  }),
);
