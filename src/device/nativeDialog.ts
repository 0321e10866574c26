/** DialogAdapter over the system alert. */
import { Alert } from 'react-native';
import type { DialogAdapter } from '../types/device';

export const nativeDialog: DialogAdapter = {
  requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
  }) {
    return new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },

  showMessage(title, message) {
    return new Promise(resolve => {
      Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }], {
        cancelable: true,
        onDismiss: resolve,
      });
    });
  },
};
