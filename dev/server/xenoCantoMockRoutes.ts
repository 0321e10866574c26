/** A mock of Xeno-canto's v3 API with sample data. PUT /failure makes it fail as the real service does. */
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { formatDuration } from '../../src/domain/sounds/recordingLabels';
import { registerFailureRoute } from './failureRoute';
import { synthesizeClip } from './synthesizeClip';

const SAMPLE_CLIPS = [
  {
    id: '1',
    type: 'call',
    quality: 'A',
    durationSeconds: 14,
    pitchHz: 900,
    periodSeconds: 0.9,
  },
  {
    id: '2',
    type: 'alarm call',
    quality: 'B',
    durationSeconds: 9,
    pitchHz: 2200,
    periodSeconds: 0.25,
  },
  {
    id: '3',
    type: 'uncertain',
    quality: 'no score',
    durationSeconds: 4,
    pitchHz: 500,
    periodSeconds: 0.6,
  },
];

/** Space-separated known tags; a value with spaces or comparison signs needs double quotes. */
const QUERY_PATTERN =
  /^((gen|sp|en|fam|grp|type|lic|q|len):("[^"]*"|[^\s"<>=]+)( |$))+$/;

const searchQuerySchema = z.object({
  query: z
    .string()
    .regex(QUERY_PATTERN, 'Only queries with known tags are supported.'),
  per_page: z.coerce.number().min(50).max(500).optional(),
  page: z.literal('1').optional(),
});

const FAILURES = [
  'noMatches',
  'restrictedSpecies',
  'keyRevoked',
  'rateLimited',
  'botCheck',
] as const;
type InjectedFailure = (typeof FAILURES)[number] | 'none';

function createErrorBody(message: string): object {
  return { error: 'client_error', message };
}

function createSearchBody(
  serviceUrl: string,
  failure: InjectedFailure,
): object {
  const isRestricted = failure === 'restrictedSpecies';
  const recordings = (failure === 'noMatches' ? [] : SAMPLE_CLIPS).map(
    clip => ({
      id: clip.id,
      en: 'Sample data',
      rec: 'Sample data, synthesised',
      cnt: '',
      type: clip.type,
      url: `${serviceUrl}/${clip.id}`,
      file: isRestricted ? '' : `${serviceUrl}/${clip.id}/download`,
      'file-name': isRestricted ? '' : `XC${clip.id}-sample.WAV`,
      lic: '//creativecommons.org/publicdomain/zero/1.0/',
      q: clip.quality,
      length: formatDuration(clip.durationSeconds),
    }),
  );
  return {
    numRecordings: String(recordings.length),
    numSpecies: recordings.length > 0 ? '1' : '0',
    page: 1,
    numPages: 1,
    recordings,
  };
}

export async function registerXenoCantoMockRoutes(
  app: FastifyInstance,
): Promise<void> {
  const getInjectedFailure = registerFailureRoute(app, FAILURES);

  app.get<{ Querystring: { key?: string } }>(
    '/api/3/recordings',
    async (request, response) => {
      if (!request.query.key || getInjectedFailure() === 'keyRevoked') {
        return response
          .code(401)
          .send(createErrorBody('The key parameter is missing or invalid.'));
      }
      if (getInjectedFailure() === 'rateLimited') {
        return response
          .code(429)
          .type('text/html')
          .send('<h1>Too Many Requests</h1>');
      }
      const result = searchQuerySchema.safeParse(request.query);
      if (!result.success) {
        return response
          .code(400)
          .send(createErrorBody(result.error.issues[0].message));
      }
      return createSearchBody(
        `${request.protocol}://${request.host}${app.prefix}`,
        getInjectedFailure(),
      );
    },
  );

  for (const { id, durationSeconds, pitchHz, periodSeconds } of SAMPLE_CLIPS) {
    app.get(
      `/${id}`,
      async () =>
        `XC${id} is a synthesised sample, not a recording of an animal.`,
    );
    app.get(`/${id}/download`, async (_request, response) =>
      getInjectedFailure() === 'botCheck'
        ? response
            .type('text/html')
            .send('<!doctype html><h1>Checking your browser</h1>')
        : response
            .type('audio/wav')
            .send(synthesizeClip(durationSeconds, pitchHz, periodSeconds)),
    );
  }
}
