/** Mock routes for sounds, the map style, and media files that are not published yet. */
import type { FastifyInstance } from 'fastify';
import type { ContentSource } from '../../publisher/content/contentSource';
import { listMediaAssets } from '../../publisher/media/listMediaAssets';
import type { MediaAsset } from '../../publisher/media/mediaAsset';
import { VERSION_FILE_KEY } from '../../src/domain/catalog/bundleFormat';
import { removeContentHash } from '../../src/domain/media/mediaKey';
import { CATALOG_SCHEMA_VERSION } from '../../src/types/catalog';
import { buildMockMapStyle } from './mockMapStyle';
import { registerXenoCantoMockRoutes } from './xenoCantoMockRoutes';

const VERSION_FILE_URL = `/api/v1/media/${VERSION_FILE_KEY}`;
/** No bundled catalog is older than this, so the app finds no update. */
const INITIAL_MANIFEST = { schemaVersion: CATALOG_SCHEMA_VERSION, version: 1 };
const PDF_URL_PATTERN = /^\/api\/v1\/media\/(.+\.pdf)$/;

/** Keys omit the hash, so a PDF still opens when content/ has changed since the catalog was built. */
function indexMediaAssets(source: ContentSource): Map<string, MediaAsset> {
  return new Map(
    listMediaAssets(source).map(asset => [removeContentHash(asset.key), asset]),
  );
}

export async function registerMediaMockRoutes(
  app: FastifyInstance,
  { source }: { source: ContentSource },
): Promise<void> {
  app.register(registerXenoCantoMockRoutes, { prefix: '/mock/xeno-canto' });
  app.get('/mock/map/style.json', async () =>
    source.loadOnce(buildMockMapStyle),
  );

  // The backend serves published files itself, so only unpublished ones reach this handler.
  app.setNotFoundHandler(async (request, response) => {
    if (request.url === VERSION_FILE_URL) {
      return response.code(200).send(INITIAL_MANIFEST);
    }
    const mediaKey = PDF_URL_PATTERN.exec(request.url)?.[1];
    const asset =
      mediaKey &&
      source.loadOnce(indexMediaAssets).get(removeContentHash(mediaKey));
    if (!asset) {
      return response
        .code(404)
        .send({ code: 'not_found', message: 'Not found' });
    }
    return response
      .code(200)
      .type('application/pdf')
      .send(await asset.render());
  });
}
