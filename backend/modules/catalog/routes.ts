/** Serves the published catalog and its media files. */
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { VERSION_FILE_KEY } from '../../../src/domain/catalog/bundleFormat';
import { mediaKeySchema } from '../../../src/types/media';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

export async function registerCatalogRoutes(
  app: FastifyInstance,
  { mediaDirectory }: { mediaDirectory: string },
): Promise<void> {
  const versionFilePath = path.join(mediaDirectory, VERSION_FILE_KEY);
  await app.register(fastifyStatic, {
    root: mediaDirectory,
    // The plugin's own route lists the file's directory on every request, and status/ is large.
    serve: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    // The directory does not exist before the first publish.
    suppressWarning: true,
    setHeaders: (response, filePath) =>
      response.header(
        'cache-control',
        filePath === versionFilePath ? 'no-store' : IMMUTABLE_CACHE_CONTROL,
      ),
  });

  app.get<{ Params: { '*': string } }>('/*', (request, response) => {
    const { data: mediaKey } = mediaKeySchema.safeParse(request.params['*']);
    return mediaKey ? response.sendFile(mediaKey) : response.callNotFound();
  });
}
