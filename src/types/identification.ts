/** The identification contract shared by the app, the backend and vision/. */
import { z } from 'zod';

export const IDENTIFY_MODES = ['print', 'animal'] as const;
export const identifyModeSchema = z.enum(IDENTIFY_MODES);
export type IdentifyMode = z.infer<typeof identifyModeSchema>;

export const MAX_CANDIDATE_COUNT = 3;
export const LOW_CONFIDENCE_THRESHOLD = 0.4;

/** `scientificName` is a species, or a genus, family or order for a group result. */
export const identifierCandidateSchema = z.object({
  scientificName: z.string().min(1),
  name: z.string().min(1),
  confidence: z.number().min(0).max(1),
  reason: z.string(),
});
export type IdentifierCandidate = z.infer<typeof identifierCandidateSchema>;

export const identifyErrorCodeSchema = z.enum([
  'invalid_request',
  'invalid_image',
  'image_too_large',
  'upload_timeout',
  'rate_limited',
  'overloaded',
  'mode_unavailable',
  'internal_error',
]);
export type IdentifyErrorCode = z.infer<typeof identifyErrorCodeSchema>;

/** Body of every non-200 response from POST /api/v1/identify. */
export const identifyErrorResponseSchema = z.object({
  code: identifyErrorCodeSchema,
  message: z.string(),
});
