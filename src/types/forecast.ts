/** A park's cached daily forecast. */
import { z } from 'zod';

const forecastDaySchema = z.object({
  /** Calendar date at the park. */
  date: z.iso.date(),
  minC: z.number().nullable(),
  maxC: z.number().nullable(),
  rainPct: z.number().nullable(),
  /** WMO weather code. */
  code: z.number().nullable(),
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

export const forecastCacheSchema = z.object({
  parkId: z.string().min(1),
  fetchedAt: z.iso.datetime(),
  utcOffsetSeconds: z.number(),
  days: z.array(forecastDaySchema),
});
export type ForecastCache = z.infer<typeof forecastCacheSchema>;
