/** Renders the real app under Jest, with fake device adapters and a mock HTTP adapter. */
import { NavigationContainer } from '@react-navigation/native';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import App from '../../src/App';
import AppProviders from '../../src/context/AppProviders';
import TabNavigator from '../../src/navigation/TabNavigator';
import { axiosInstance } from '../../src/services/httpClient';
import { createStoredValues } from '../factories/storedValues';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { bundledCatalog } from './bundledCatalog';

export const TEST_CONFIG = {
  appVersion: '1.0.0',
  backendUrl: 'https://backend.test',
  mediaUrl: 'https://media.test',
  openMeteoUrl: 'https://open-meteo.test',
  openMeteoApiKey: null,
  xenoCantoUrl: 'https://xeno-canto.test',
  xenoCantoApiKey: 'test-key',
};

/** Responds 404 unless a test adds a handler. `history` lists every request. */
export const mockHttp = new MockAdapter(axiosInstance);
afterEach(() => mockHttp.reset());

/** `records` are those of `createStoredValues`; onboarding is completed by default. */
export function createTestDevice({ isOnline = true, ...records } = {}) {
  const settings = { hasCompletedOnboarding: true, ...records.settings };
  return createFakeDevice({
    isOnline,
    storedValues: createStoredValues({ ...records, settings }),
  });
}

/** Pass the same `device` again after `screen.unmount()` to simulate a restart. */
export async function renderApp(
  path = '/animals',
  device = createTestDevice(),
  configOverrides = {},
) {
  Linking.getInitialURL.mockResolvedValue(`pugmark:/${path}`);
  render(
    <App
      device={device}
      config={{ ...TEST_CONFIG, ...configOverrides }}
      bundledCatalog={bundledCatalog}
    />,
  );
  await screen.findAllByRole('button');
  return device;
}

/** Opens a route that has no deep link, on top of the Animals list. */
export async function renderRoute(
  name,
  params,
  device = createTestDevice(),
  configOverrides = {},
) {
  const stackState = {
    index: 1,
    routes: [{ name: 'Animals' }, { name, params }],
  };
  render(
    <AppProviders
      device={device}
      config={{ ...TEST_CONFIG, ...configOverrides }}
      bundledCatalog={bundledCatalog}
    >
      <GestureHandlerRootView>
        <NavigationContainer
          initialState={{ routes: [{ name: 'AnimalsTab', state: stackState }] }}
        >
          <TabNavigator />
        </NavigationContainer>
      </GestureHandlerRootView>
    </AppProviders>,
  );
  await screen.findAllByRole('button', { includeHiddenElements: true });
  return device;
}

export async function pressControl(role, name) {
  await fireEventAsync.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export function pressButton(name) {
  return pressControl('button', name);
}
