/** `npm run dev`: builds the catalog, then runs the backend and the preview in this one process. */
import { createServer } from 'vite';
import { loadConfig, type ServerConfig } from '../backend/config';
import {
  CONTENT_DIRECTORY,
  writeBundledCatalog,
} from '../publisher/buildCatalog';
import { createContentSource } from '../publisher/content/contentSource';
import { downloadModels } from '../vision/pretrained/downloadModels';
import { createVisionIdentifier } from '../vision/serving/createVisionIdentifier';
import { buildPreviewBackend } from './server/buildPreviewBackend';
import { SwitchableIdentifier } from './server/SwitchableIdentifier';
import { createProxyOptions, createViteConfig } from './server/viteConfig';

const DEFAULT_PREVIEW_PORT = 5173;
const BACKEND_DEFAULTS = {
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  WORKER_COUNT: '1',
};

async function enableAnimalMode(
  identifier: SwitchableIdentifier,
  config: ServerConfig,
): Promise<void> {
  function reportStatus(message: string): void {
    identifier.statusMessage = message;
    console.log(message);
  }
  try {
    if (!identifier.realIdentifier.modes.includes('animal')) {
      await downloadModels({
        modelDirectory: config.modelDirectory,
        baseUrl: process.env.MODEL_BASE_URL || undefined,
        reportProgress: reportStatus,
      });
      identifier.realIdentifier = await createVisionIdentifier(config);
    }
    reportStatus('The print and animal models are loaded.');
  } catch (error) {
    reportStatus(
      `Print scans use the real model. Animal scans are unavailable: ${
        (error as Error).message
      }`,
    );
  }
}

async function startDevelopment(): Promise<void> {
  const config = loadConfig({ ...BACKEND_DEFAULTS, ...process.env });
  const backendUrl = `http://127.0.0.1:${config.port}`;
  console.log('Building the catalog');
  const source = createContentSource(CONTENT_DIRECTORY);
  const bundledCatalog = writeBundledCatalog(source);
  const initialIdentifier = await createVisionIdentifier(config);
  const identifier = new SwitchableIdentifier(initialIdentifier);
  const backend = buildPreviewBackend(config, source, {
    identifier,
    bundledCatalog,
  });
  await backend.listen({ host: config.host, port: config.port });

  const port = Number(process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT);
  const preview = await createServer({
    ...createViteConfig('development'),
    server: {
      host: config.host,
      port,
      strictPort: true,
      proxy: createProxyOptions(backendUrl),
    },
  });
  await preview.listen();
  console.log(
    `\n  Pugmark  http://localhost:${port}\n  Backend  ${backendUrl}\n`,
  );
  await enableAnimalMode(identifier, config);
  if (identifier.realIdentifier !== initialIdentifier) {
    await initialIdentifier.close();
  }
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
