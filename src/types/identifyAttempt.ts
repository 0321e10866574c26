/** The stored record of one identification request. */
import { z } from 'zod';
import {
  identifierCandidateSchema,
  identifyModeSchema,
} from './identification';

export const identifyAttemptSchema = z.object({
  id: z.string().min(1),
  createdAt: z.iso.datetime(),
  mode: identifyModeSchema,
  /** Relative file name, because the container path changes between launches. */
  imageUri: z.string(),
  status: z.enum(['pending', 'done', 'failed']),
  candidates: z.array(
    identifierCandidateSchema.extend({ speciesId: z.string().nullable() }),
  ),
  error: z.string().nullable(),
});
export type IdentifyAttempt = z.infer<typeof identifyAttemptSchema>;
