/** Tests the request that the forecast service sends. */
import MockAdapter from 'axios-mock-adapter';
import { createForecastResponse } from '../../../test/factories/forecast';
import { createTestPark } from '../../../test/factories/park';
import { fetchForecast } from '../forecastService';
import { axiosInstance } from '../httpClient';

const CONFIG = {
  openMeteoUrl: 'https://open-meteo.test',
  openMeteoApiKey: null,
};
const mockHttp = new MockAdapter(axiosInstance);

beforeEach(() => {
  mockHttp.reset();
  mockHttp.onGet().reply(200, createForecastResponse());
});

describe('fetchForecast', () => {
  it('requests the four daily variables at the park’s coordinates', async () => {
    await fetchForecast(CONFIG, createTestPark());
    expect(axiosInstance.getUri(mockHttp.history.get[0])).toBe(
      'https://open-meteo.test/v1/forecast?latitude=-24.01&longitude=31.49&daily=temperature_2m_min,temperature_2m_max,precipitation_probability_max,weather_code&timezone=auto',
    );
  });

  it('sends the API key when one is configured', async () => {
    await fetchForecast(
      { ...CONFIG, openMeteoApiKey: 'test-key' },
      createTestPark(),
    );
    expect(mockHttp.history.get[0].params.apikey).toBe('test-key');
  });

  it('keys the forecast by park id', async () => {
    expect((await fetchForecast(CONFIG, createTestPark())).parkId).toBe(
      'za-kruger',
    );
  });
});
