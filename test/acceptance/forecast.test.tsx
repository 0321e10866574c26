/** Acceptance tests of the park forecast and its cache. */
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createCachedForecast,
  createForecastResponse,
} from '../factories/forecast';
import {
  createTestDevice,
  mockHttp,
  pressButton,
  pressControl,
  renderApp,
  TEST_CONFIG,
} from '../support/renderApp';

const PARK_ID = 'ke-samburu';
const PARK_PATH = `/parks/${PARK_ID}`;
const FORECAST_URL = `${TEST_CONFIG.openMeteoUrl}/v1/forecast`;
const DAY_LABEL = /, low .*, high /;

function listForecastRequests() {
  return mockHttp.history.get.filter(request => request.url === FORECAST_URL);
}

function createDeviceWithCache(ageHours, isOnline) {
  return createTestDevice({
    isOnline,
    forecasts: [createCachedForecast(PARK_ID, ageHours)],
  });
}

async function reopenParkOffline() {
  const device = await renderApp(PARK_PATH);
  await waitFor(() =>
    expect([...device.keyValueStorage.values.keys()].join()).toContain(PARK_ID),
  );
  screen.unmount();
  device.network.emitValue(false);
  mockHttp.reset();
  await renderApp(PARK_PATH, device);
}

beforeEach(() => {
  mockHttp.onGet(FORECAST_URL).reply(200, createForecastResponse());
});

describe('acceptance check 11: the forecast online, then offline', () => {
  it('shows seven days online', async () => {
    await renderApp(PARK_PATH);
    expect(await screen.findAllByLabelText(DAY_LABEL)).toHaveLength(7);
  });

  it('shows the cached days offline', async () => {
    await reopenParkOffline();
    expect(await screen.findAllByLabelText(DAY_LABEL)).toHaveLength(7);
  });

  it('shows the cache’s timestamp in the device’s time zone', async () => {
    const forecast = {
      ...createCachedForecast(PARK_ID, 0),
      fetchedAt: '2025-01-05T12:30:00Z',
    };
    await renderApp(
      PARK_PATH,
      createTestDevice({ isOnline: false, forecasts: [forecast] }),
    );
    expect(
      await screen.findByText('Updated 6 Jan 2025, 01:30'),
    ).toBeOnTheScreen();
  });

  it('sends no request offline', async () => {
    await reopenParkOffline();
    await screen.findAllByLabelText(DAY_LABEL);
    expect(listForecastRequests()).toEqual([]);
  });
});

describe('the forecast cache', () => {
  it('is not marked out of date within six hours', async () => {
    await renderApp(PARK_PATH, createDeviceWithCache(5.9, false));
    await screen.findAllByLabelText(DAY_LABEL);
    expect(screen.queryByText('Out of date')).toBeNull();
  });

  it('is marked out of date after six hours', async () => {
    await renderApp(PARK_PATH, createDeviceWithCache(6.1, false));
    expect(await screen.findByText('Out of date')).toBeOnTheScreen();
  });

  it('is shown while the request is pending', async () => {
    let sendResponse;
    mockHttp
      .onGet(FORECAST_URL)
      .reply(() => new Promise(resolve => (sendResponse = resolve)));
    await renderApp(PARK_PATH, createDeviceWithCache(1, true));
    await waitFor(() => expect(sendResponse).toBeDefined());
    expect(await screen.findAllByLabelText(DAY_LABEL)).toHaveLength(7);
    await act(async () => sendResponse([200, createForecastResponse()]));
  });

  it('is replaced when the park is opened online', async () => {
    mockHttp
      .onGet(FORECAST_URL)
      .reply(200, createForecastResponse({ temperature_2m_max: [44] }));
    await renderApp(PARK_PATH, createDeviceWithCache(1, true));
    expect(await screen.findByLabelText(/high 44°C/)).toBeOnTheScreen();
  });

  it.each([
    [
      'status 429',
      handler => handler.reply(429, { error: true, reason: 'Limit exceeded' }),
    ],
    ['a truncated body', handler => handler.reply(200, '{"daily":{"ti')],
    ['a network error', handler => handler.networkError()],
    ['a timeout', handler => handler.timeout()],
  ])('is kept after %s', async (_description, injectFailure) => {
    injectFailure(mockHttp.onGet(FORECAST_URL));
    await renderApp(PARK_PATH, createDeviceWithCache(1, true));
    await screen.findByRole('button', { name: 'Retry forecast' });
    expect(screen.getAllByLabelText(DAY_LABEL)).toHaveLength(7);
  });

  it('links to Open-Meteo', async () => {
    const device = await renderApp(PARK_PATH, createDeviceWithCache(1, false));
    await pressControl('link', 'Weather data by Open-Meteo.com');
    expect(device.linking.openUrl).toHaveBeenCalledWith(
      'https://open-meteo.com/',
    );
  });
});

describe('a forecast without a cache', () => {
  it('shows "Forecast unavailable" offline', async () => {
    await renderApp(PARK_PATH, createTestDevice({ isOnline: false }));
    expect(await screen.findByText('Forecast unavailable')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const device = await renderApp(
      PARK_PATH,
      createTestDevice({ isOnline: false }),
    );
    await screen.findByText('Forecast unavailable');
    act(() => device.network.emitValue(true));
    expect(await screen.findAllByLabelText(DAY_LABEL)).toHaveLength(7);
  });

  it('does not retry a failed request by itself', async () => {
    mockHttp.onGet(FORECAST_URL).reply(503);
    await renderApp(PARK_PATH);
    await screen.findByText('Forecast unavailable');
    expect(listForecastRequests()).toHaveLength(1);
  });

  it('loads after Retry', async () => {
    mockHttp.onGet(FORECAST_URL).reply(503);
    await renderApp(PARK_PATH);
    await screen.findByText('Forecast unavailable');
    mockHttp.onGet(FORECAST_URL).reply(200, createForecastResponse());
    await pressButton('Retry forecast');
    expect(await screen.findAllByLabelText(DAY_LABEL)).toHaveLength(7);
  });
});
