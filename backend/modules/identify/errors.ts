/** The errors of the identify route and their HTTP responses. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { IdentifyErrorCode } from '../../../src/types/identification';
import { ImageDecodeError } from '../../../src/types/identifier';

const OVERLOAD_RETRY_AFTER_SECONDS = 5;

const STATUS_CODES: Record<IdentifyErrorCode, number> = {
  invalid_request: 400,
  invalid_image: 400,
  upload_timeout: 408,
  image_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  // Not 503: a retry cannot succeed, and a proxy must not mark the replica as down.
  mode_unavailable: 501,
  overloaded: 503,
};

/** An error whose message is sent to the client. */
export class IdentifyError extends Error {
  override name = 'IdentifyError';

  constructor(readonly code: IdentifyErrorCode, message: string) {
    super(message);
  }
}

function convertError(error: FastifyError): IdentifyError {
  if (error instanceof IdentifyError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new IdentifyError(
      'invalid_request',
      `body must be multipart/form-data: ${error.message}`,
    );
  }
  if (error instanceof ImageDecodeError) {
    return new IdentifyError('invalid_image', error.message);
  }
  return new IdentifyError('internal_error', 'identification failed');
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = convertError(error);
  if (code === 'internal_error') {
    request.log.error(error);
  }
  if (code === 'overloaded') {
    reply.header('retry-after', OVERLOAD_RETRY_AFTER_SECONDS);
  }
  if (code === 'upload_timeout') {
    reply.header('connection', 'close');
  }
  // Discard the unread body, so that a client that is still writing can read the response.
  request.raw.unpipe().resume();
  reply.code(STATUS_CODES[code]).send({ code, message });
}
