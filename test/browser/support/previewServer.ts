/** Serves the built preview and its backend on free loopback ports. */
import { mergeConfig, preview } from 'vite';
import { loadConfig } from '../../../backend/config';
import { buildPreviewBackend } from '../../../dev/server/buildPreviewBackend';
import { SwitchableIdentifier } from '../../../dev/server/SwitchableIdentifier';
import {
  createProxyOptions,
  createViteConfig,
} from '../../../dev/server/viteConfig';
import { CONTENT_DIRECTORY } from '../../../publisher/buildCatalog';
import { createContentSource } from '../../../publisher/content/contentSource';
import { listMediaAssets } from '../../../publisher/media/listMediaAssets';
import { createVisionIdentifier } from '../../../vision/serving/createVisionIdentifier';
import { bundledCatalog } from '../../support/bundledCatalog';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

export interface PreviewServer {
  url: string;
  identifier: SwitchableIdentifier;
  mediaDirectory: string;
  /** Reads content/ now, which would otherwise delay the first PDF request by seconds. */
  preloadMediaAssets(): void;
  close(): Promise<void>;
}

export async function startPreviewServer(): Promise<PreviewServer> {
  const config = loadConfig({
    LOG_LEVEL: 'silent',
    WORKER_COUNT: '1',
    RATE_LIMIT_PER_MINUTE: '10000',
    MEDIA_DIRECTORY: createTemporaryDirectory(),
    MODEL_DIRECTORY: createTemporaryDirectory(),
  });
  const visionIdentifier = await createVisionIdentifier(config);
  const identifier = new SwitchableIdentifier(visionIdentifier);
  const source = createContentSource(CONTENT_DIRECTORY);
  const backend = buildPreviewBackend(config, source, {
    identifier,
    bundledCatalog,
  });
  const backendUrl = await backend.listen({ host: '127.0.0.1', port: 0 });
  const frontend = await preview(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
      preview: {
        host: '127.0.0.1',
        port: 0,
        proxy: createProxyOptions(backendUrl),
      },
    }),
  );
  return {
    url: frontend.resolvedUrls!.local[0],
    identifier,
    mediaDirectory: config.mediaDirectory,
    preloadMediaAssets() {
      listMediaAssets(source);
    },
    async close() {
      await frontend.close();
      backend.server.closeAllConnections();
      await backend.close();
      await visionIdentifier.close();
    },
  };
}
