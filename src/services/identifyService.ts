/** Uploads a photo to the backend and validates the candidates that it returns. */
import { isAxiosError } from 'axios';
import { z } from 'zod';
import {
  identifierCandidateSchema,
  identifyErrorResponseSchema,
  MAX_CANDIDATE_COUNT,
  type IdentifierCandidate,
  type IdentifyErrorCode,
  type IdentifyMode,
} from '../types/identification';
import type { FileSystemAdapter } from '../types/storage';
import { formatCount } from '../domain/units/formatNumber';
import { RequestTimeoutError, sendRequest } from './httpClient';

interface IdentificationRequest {
  backendUrl: string;
  imagePath: string;
  mode: IdentifyMode;
}

const IDENTIFY_TIMEOUT_MS = 20000;

/** Invalid items are dropped. A response in which every item is invalid is an error. */
const identifyResponseSchema = z
  .array(identifierCandidateSchema.nullable().catch(null))
  .refine(items => items.length === 0 || items.some(item => item !== null))
  .transform(items =>
    items.filter(item => item !== null).slice(0, MAX_CANDIDATE_COUNT),
  );

const MESSAGES_BY_ERROR_CODE: Record<IdentifyErrorCode, string> = {
  invalid_request: 'The photo didn’t arrive whole.',
  invalid_image: 'The photo couldn’t be read. Try another one.',
  image_too_large: 'The photo is too large. Try a smaller frame.',
  upload_timeout:
    'The photo took too long to send. Try again where the signal is stronger.',
  rate_limited: 'That’s a lot of scans in a short time.',
  overloaded: 'The identification service is busy.',
  mode_unavailable:
    'This kind of photo can’t be identified at the moment. Quick identify and the print key still work.',
  internal_error: 'The identification service had a problem.',
};

export async function requestIdentification(
  fileSystem: FileSystemAdapter,
  { backendUrl, imagePath, mode }: IdentificationRequest,
): Promise<IdentifierCandidate[]> {
  const form = new FormData();
  form.append('mode', mode);
  await fileSystem.appendJpegToForm(form, 'image', imagePath);
  const response = await sendRequest(
    { method: 'post', url: `${backendUrl}/api/v1/identify`, data: form },
    IDENTIFY_TIMEOUT_MS,
  );
  return identifyResponseSchema.parse(response.data);
}

/** Returns the user-facing explanation of a failed identification. */
export function describeIdentifyError(error: unknown): string {
  if (error instanceof RequestTimeoutError) {
    return 'No answer came within 20 seconds. Try again where the signal is stronger.';
  }
  if (error instanceof z.ZodError) {
    return 'The answer couldn’t be read. If this Wi-Fi needs a sign-in, do that first.';
  }
  if (!isAxiosError(error)) {
    return 'The photo couldn’t be prepared. Check that the phone has free space.';
  }
  const errorCode = identifyErrorResponseSchema.safeParse(error.response?.data)
    .data?.code;
  if (!errorCode) {
    return 'The identification service couldn’t be reached.';
  }
  const retryAfterSeconds = Number(error.response?.headers['retry-after']);
  const retryAdvice =
    retryAfterSeconds > 0
      ? ` Try again in ${formatCount(retryAfterSeconds, 'second')}.`
      : '';
  return MESSAGES_BY_ERROR_CODE[errorCode] + retryAdvice;
}
