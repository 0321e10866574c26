/** The production entry point: injects the model-backed Identifier and drains on SIGTERM. */
import closeWithGrace from 'close-with-grace';
import { runCommand } from '../vision/commands/runCommand';
import { createVisionIdentifier } from '../vision/serving/createVisionIdentifier';
import { buildApp } from './app';
import { loadConfig } from './config';

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const identifier = await createVisionIdentifier(config);
  const app = buildApp({ config, identifier });
  if (!identifier.modes.includes('animal')) {
    app.log.warn(
      `animal mode is unavailable: MODEL_DIRECTORY must contain valid model files, received "${config.modelDirectory}"; run "npm run model" and restart`,
    );
  }
  closeWithGrace(
    { delay: config.shutdownTimeoutMs, logger: app.log },
    async ({ signal, err: error }) => {
      if (error) {
        app.log.error(error);
      }
      app.log.info({ signal }, 'draining');
      await app.close();
      await identifier.close();
    },
  );
  await app.listen({ host: config.host, port: config.port });
}

runCommand(startServer);
