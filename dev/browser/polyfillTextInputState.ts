/** Adds `TextInput.State.currentlyFocusedInput`, which react-native-web has only under its old name. */
import { TextInput } from 'react-native';

export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
}
