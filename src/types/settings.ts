/** User preferences that persist between launches. */
import { z } from 'zod';
import { selectedLocationSchema } from './geography';

const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

const themeNameSchema = z.enum(['dark', 'daylight']);
export type ThemeName = z.infer<typeof themeNameSchema>;

export const settingsSchema = z.object({
  unitSystem: unitSystemSchema.default('metric'),
  themeName: themeNameSchema.default('dark'),
  hasCompletedOnboarding: z.boolean().default(false),
  selectedLocation: selectedLocationSchema.nullable().default(null),
  screenPointsPerMm: z.number().positive().nullable().default(null),
  rulerReferenceId: z.string().nullable().default(null),
  rulerCustomLengthMm: z.number().positive().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
