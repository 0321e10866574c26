import '../../../test/nativeMocks/installNativeMocks';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import { DEVICE_CONTRACTS } from '../../../test/contracts/deviceContracts';
import {
  mockPhone,
  writeTemporaryFile,
} from '../../../test/nativeMocks/mockPhone';
import { createNativeAdapters } from '../createNativeAdapters';

const EXISTING_URL = 'https://backend.test/health';
let pendingRender;

function createEnvironment() {
  const openedUrls = [];
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  Linking.openURL.mockImplementation(async url => openedUrls.push(url));
  Linking.canOpenURL.mockRejectedValue(new Error('undeclared scheme'));
  mockPhone.disk.downloadResponses.set(EXISTING_URL, {
    statusCode: 200,
    body: '{"status":"ok"}',
  });
  return {
    existingUrl: EXISTING_URL,
    missingUrl: 'https://backend.test/missing',
    openedUrls,
    sharedFileNames: mockPhone.sharedFileNames,
    setConditions: conditions => Object.assign(mockPhone, conditions),
    setPickedFileCount: pickedFileCount =>
      Object.assign(mockPhone, { pickedFileCount }),
    createPhotoFile: async (width, height) =>
      writeTemporaryFile(JSON.stringify({ width, height })),
    renderView: element => (pendingRender = renderAsync(element)),
    async pressButton(label) {
      const alertButtons = alertSpy.mock.lastCall?.[2];
      if (alertButtons) {
        alertButtons.find(button => button.text === label).onPress();
      } else {
        fireEvent.press(screen.getByRole('button', { name: label }));
      }
    },
  };
}

it('has a contract for every adapter', () => {
  expect(Object.keys(DEVICE_CONTRACTS).sort()).toEqual(
    Object.keys(createNativeAdapters('token')).sort(),
  );
});

describe.each(Object.entries(DEVICE_CONTRACTS))(
  'native %s',
  (_adapterName, contractCases) => {
    it.each(contractCases)('$title', async ({ runCase, expected }) => {
      const actual = await runCase(
        createNativeAdapters('token'),
        createEnvironment(),
      );
      await pendingRender;
      expect(actual).toEqual(expected);
    });
  },
);
