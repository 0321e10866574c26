/** A park that the user marked as a favorite. */
import { z } from 'zod';

export const favoriteSchema = z.object({
  parkId: z.string().min(1).max(200),
  addedAt: z.iso.datetime(),
});
export type Favorite = z.infer<typeof favoriteSchema>;
