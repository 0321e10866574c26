/** Installs the mocks that the UI libraries ship for Jest, on a phone-sized window. */
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
configure({ asyncUtilTimeout: 10000 });

// The tests run the whole app on real timers and wait with `findBy`, so updates occur outside `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The preset's mock components record every render, which would retain each test's tree.
afterEach(() => jest.clearAllMocks());
