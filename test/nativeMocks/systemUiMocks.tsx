/** Mocks of the picker and share libraries. */
import { Button, Platform } from 'react-native';
import { mockPhone, writeTemporaryFile } from './mockPhone';

function createPickedUri() {
  return `file://${encodeURI(writeTemporaryFile('picked'))}`;
}

export const imagePickerMock = {
  launchImageLibrary: jest.fn(async () =>
    mockPhone.pickedFileCount === 0
      ? { didCancel: true }
      : {
          assets: Array.from({ length: mockPhone.pickedFileCount }, () => ({
            uri: createPickedUri(),
          })),
        },
  ),
};

export const documentPickerMock = {
  types: { zip: 'application/zip' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: async () => [
    { status: 'success', localUri: createPickedUri() },
  ],
  async pick() {
    if (mockPhone.pickedFileCount === 0) {
      throw Object.assign(new Error('canceled'), {
        code: 'OPERATION_CANCELED',
      });
    }
    return [{ uri: 'content://documents/1' }];
  },
};

export const shareMock = {
  open: jest.fn(async options => {
    const shareableUrls = (options.urls ?? [options.url]).filter(
      url =>
        Platform.OS === 'ios' ||
        url.startsWith(`file://${mockPhone.disk.cacheDirectory}/`),
    );
    mockPhone.sharedFileNames.push(
      ...shareableUrls.map(url => url.split('/').at(-1)),
    );
    return { success: true };
  }),
};

/** Android's dialog has its own confirm button. The iOS spinner has none. */
export function DateTimePickerMock({ value, onValueChange }) {
  return (
    Platform.OS === 'android' && (
      <Button
        title="Done"
        accessibilityLabel="Done"
        onPress={() => onValueChange({}, value)}
      />
    )
  );
}
