/** A mock of Open-Meteo's GET /v1/forecast. PUT /failure makes it fail as the real service does. */
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { getDateAtOffset } from '../../src/domain/forecast/forecastTime';
import {
  DAILY_VARIABLES,
  FORECAST_DAY_COUNT,
} from '../../src/domain/forecast/parseForecastResponse';
import { registerFailureRoute } from './failureRoute';
import { generateDailyWeather, type DailyVariable } from './mockWeather';

const MS_PER_DAY = 86_400_000;
const DEGREES_PER_TIME_ZONE = 15;

const DAILY_UNITS: Record<DailyVariable, string> = {
  temperature_2m_min: '°C',
  temperature_2m_max: '°C',
  precipitation_probability_max: '%',
  weather_code: 'wmo code',
};

function createDegreesSchema(
  name: string,
  maxDegrees: number,
): z.ZodType<number> {
  return z.coerce.number().refine(degrees => Math.abs(degrees) <= maxDegrees, {
    error: ({ input }) =>
      `${name} must be in range of -${maxDegrees} to ${maxDegrees}°. Given: ${input}.`,
  });
}

const forecastQuerySchema = z.object({
  latitude: createDegreesSchema('Latitude', 90),
  longitude: createDegreesSchema('Longitude', 180),
  daily: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(z.enum(DAILY_VARIABLES))),
  timezone: z.enum(['auto', 'GMT']).default('GMT'),
});

const FAILURES = [
  'rateLimited',
  'overloaded',
  'truncatedBody',
  'nullRainProbability',
] as const;

function formatGmtOffset(hours: number): string {
  return hours === 0 ? 'GMT' : `GMT${hours > 0 ? '+' : ''}${hours}`;
}

function buildForecastBody(
  query: z.infer<typeof forecastQuerySchema>,
  nullVariable: DailyVariable | null,
): object {
  const { latitude: lat, longitude: lon } = query;
  const offsetHours =
    query.timezone === 'auto' ? Math.round(lon / DEGREES_PER_TIME_ZONE) : 0;
  const utcOffsetSeconds = offsetHours * 3600;
  const dates = Array.from({ length: FORECAST_DAY_COUNT }, (_item, index) =>
    getDateAtOffset(Date.now() + index * MS_PER_DAY, utcOffsetSeconds),
  );
  const days = dates.map(date =>
    generateDailyWeather({ lat, lon }, new Date(date)),
  );
  return {
    // The real service returns the coordinates of its grid cell, not those requested.
    latitude: Number(lat.toFixed(1)),
    longitude: Number(lon.toFixed(1)),
    generationtime_ms: 0.1,
    utc_offset_seconds: utcOffsetSeconds,
    // IANA's Etc zones invert the sign.
    timezone: `Etc/${formatGmtOffset(-offsetHours)}`,
    timezone_abbreviation: formatGmtOffset(offsetHours),
    daily_units: {
      time: 'iso8601',
      ...Object.fromEntries(query.daily.map(name => [name, DAILY_UNITS[name]])),
    },
    daily: {
      time: dates,
      ...Object.fromEntries(
        query.daily.map(name => [
          name,
          days.map(day => (name === nullVariable ? null : day[name])),
        ]),
      ),
    },
  };
}

export async function registerOpenMeteoMockRoutes(
  app: FastifyInstance,
): Promise<void> {
  const getInjectedFailure = registerFailureRoute(app, FAILURES);

  app.get('/v1/forecast', async (request, response) => {
    const injectedFailure = getInjectedFailure();
    if (injectedFailure === 'rateLimited') {
      return response
        .code(429)
        .send({ error: true, reason: 'Minutely API request limit exceeded.' });
    }
    if (injectedFailure === 'overloaded') {
      return response
        .code(503)
        .send({ error: true, reason: 'The service is overloaded.' });
    }
    const result = forecastQuerySchema.safeParse(request.query);
    if (!result.success) {
      return response
        .code(400)
        .send({ error: true, reason: result.error.issues[0].message });
    }
    const body = JSON.stringify(
      buildForecastBody(
        result.data,
        injectedFailure === 'nullRainProbability'
          ? 'precipitation_probability_max'
          : null,
      ),
    );
    return response
      .type('application/json')
      .send(
        injectedFailure === 'truncatedBody'
          ? body.slice(0, body.length / 2)
          : body,
      );
  });
}
