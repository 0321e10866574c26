/** Reads the multipart body of an identify request into memory. */
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import pTimeout from 'p-timeout';
import {
  IDENTIFY_MODES,
  identifyModeSchema,
} from '../../../src/types/identification';
import type { IdentifyRequest } from '../../../src/types/identifier';
import type { ServerConfig } from '../../config';
import { IdentifyError } from './errors';

/** Allowance for part headers, boundaries and the mode field. */
export const MULTIPART_OVERHEAD_BYTES = 16_384;

interface FormFields {
  image?: Buffer;
  mode?: unknown;
}

function createSizeError(maxImageBytes: number): IdentifyError {
  return new IdentifyError(
    'image_too_large',
    `image must be at most ${maxImageBytes} bytes`,
  );
}

async function readImagePart(
  part: MultipartFile,
  maxImageBytes: number,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of part.file) {
    byteCount += chunk.length;
    if (byteCount > maxImageBytes) {
      throw createSizeError(maxImageBytes);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function readFormFields(
  request: FastifyRequest,
  maxImageBytes: number,
): Promise<FormFields> {
  const fields: FormFields = {};
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file' && part.fieldname === 'image') {
        fields.image = await readImagePart(part, maxImageBytes);
      } else if (part.type === 'file') {
        part.file.resume();
      } else if (part.fieldname === 'mode') {
        fields.mode = part.value;
      }
    }
  } catch (error) {
    if (error instanceof IdentifyError) {
      throw error;
    }
    throw new IdentifyError(
      'invalid_request',
      'body must be complete multipart/form-data with one image file and a mode field',
    );
  }
  return fields;
}

export async function readUpload(
  request: FastifyRequest,
  { maxImageBytes, uploadTimeoutMs }: ServerConfig,
): Promise<IdentifyRequest> {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > maxImageBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createSizeError(maxImageBytes);
  }
  const fields = await pTimeout(readFormFields(request, maxImageBytes), {
    milliseconds: uploadTimeoutMs,
    message: false,
  });
  if (fields === undefined) {
    throw new IdentifyError(
      'upload_timeout',
      `upload must complete within ${uploadTimeoutMs} ms`,
    );
  }
  if (fields.image === undefined) {
    throw new IdentifyError('invalid_request', 'image file is required');
  }
  const { data: mode } = identifyModeSchema.safeParse(fields.mode);
  if (mode === undefined) {
    const received = JSON.stringify(fields.mode) ?? 'no value';
    throw new IdentifyError(
      'invalid_request',
      `mode must be ${IDENTIFY_MODES.join(' or ')}, received ${received}`,
    );
  }
  return { image: fields.image, mode };
}
