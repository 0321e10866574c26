/** Validates a Xeno-canto v3 response. Fields that the app does not use are not checked. */
import { decodeHTML } from 'entities';
import { z } from 'zod';
import type { SoundRecording } from '../../types/media';

const responseSchema = z.object({ recordings: z.array(z.unknown()) });

const textSchema = z.string().transform(text => decodeHTML(text).trim());
const urlSchema = z
  .string()
  .transform(url => (url.startsWith('//') ? `https:${url}` : url));

/** `m:ss` or `h:mm:ss`. */
const durationSchema = z
  .string()
  .regex(/^\d+(:\d\d){1,2}$/)
  .transform(text =>
    text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0),
  );

const fileExtensionSchema = z
  .string()
  .transform(fileName => fileName.toLowerCase().split('.').pop())
  .pipe(z.enum(['mp3', 'wav', 'flac']));

const recordingSchema = z
  .object({
    id: z.string().regex(/^\d+$/),
    type: textSchema.catch(''),
    rec: textSchema,
    cnt: textSchema.catch(''),
    q: textSchema.catch(''),
    length: durationSchema,
    url: urlSchema,
    file: urlSchema,
    'file-name': fileExtensionSchema,
    lic: urlSchema,
  })
  .transform(
    (record): SoundRecording => ({
      id: record.id,
      soundType: record.type,
      recordist: record.rec,
      country: record.cnt,
      quality: record.q,
      durationSeconds: record.length,
      pageUrl: record.url,
      audioUrl: record.file,
      fileExtension: record['file-name'],
      licenseUrl: record.lic,
    }),
  );

/**
 * Drops each record that is malformed or has no audio, as restricted species do.
 * Its URLs must use https, or lie under `serviceUrl`, which the build itself configures.
 */
export function parseRecordingsResponse(
  body: unknown,
  serviceUrl: string,
): SoundRecording[] {
  function isTrustedUrl(url: string): boolean {
    return url.startsWith('https://') || url.startsWith(`${serviceUrl}/`);
  }
  return responseSchema
    .parse(body)
    .recordings.flatMap(record => recordingSchema.safeParse(record).data ?? [])
    .filter(({ pageUrl, audioUrl, licenseUrl }) =>
      [pageUrl, audioUrl, licenseUrl].every(isTrustedUrl),
    );
}
