/** Routes that only the preview uses: the bundled catalog and the identifier switch. */
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { SerializedCatalog } from '../../src/types/catalog';
import { FAKE_SCENARIOS } from './fakeScenarios';
import type { SwitchableIdentifier } from './SwitchableIdentifier';

export interface PreviewRouteOptions {
  identifier: SwitchableIdentifier;
  bundledCatalog: SerializedCatalog;
}

const scenarioRequestSchema = z.object({
  scenario: z.enum(['real', ...FAKE_SCENARIOS]),
});

export async function registerPreviewRoutes(
  app: FastifyInstance,
  { identifier, bundledCatalog }: PreviewRouteOptions,
): Promise<void> {
  const catalogBytes = Buffer.from(JSON.stringify(bundledCatalog));

  function getIdentifierStatus(): { scenario: string; message: string } {
    return { scenario: identifier.scenario, message: identifier.statusMessage };
  }

  app.get('/bundled-catalog', async () => catalogBytes);
  app.get('/identifier', async () => getIdentifierStatus());
  app.put('/identifier', async request => {
    identifier.scenario = scenarioRequestSchema.parse(request.body).scenario;
    return getIdentifierStatus();
  });
}
