/** Starts the backend on a loopback port and builds identify requests, for Node tests. */
import type { TestContext } from 'node:test';
import sharp, { type Sharp } from 'sharp';
import { buildApp } from '../../backend/app';
import { loadConfig, type ServerConfig } from '../../backend/config';
import { FakeIdentifier } from '../../dev/server/FakeIdentifier';
import type { Identifier } from '../../src/types/identifier';

export const IDENTIFY_PATH = '/api/v1/identify';

/** Returns the base URL of a server that stops when the test ends. */
export async function startTestServer(
  context: TestContext,
  configOverrides: Partial<ServerConfig> = {},
  identifier: Identifier = new FakeIdentifier(),
): Promise<string> {
  const config = { ...loadConfig({ LOG_LEVEL: 'silent' }), ...configOverrides };
  const app = buildApp({ config, identifier });
  context.after(async () => {
    app.server.closeAllConnections();
    await app.close();
  });
  return app.listen({ host: '127.0.0.1', port: 0 });
}

export function createSolidImage(
  width = 64,
  height = 48,
  background = 'peru',
): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createIdentifyForm(fields: {
  image?: Uint8Array;
  mode?: string;
}): FormData {
  const form = new FormData();
  if (fields.image !== undefined) {
    form.append('image', new Blob([new Uint8Array(fields.image)]), 'photo.jpg');
  }
  if (fields.mode !== undefined) {
    form.append('mode', fields.mode);
  }
  return form;
}

/** Posts a valid print photo, unless `options` has a body. */
export async function postIdentify(
  baseUrl: string,
  options: RequestInit = {},
): Promise<Response> {
  const image = await createSolidImage().jpeg().toBuffer();
  return fetch(baseUrl + IDENTIFY_PATH, {
    method: 'POST',
    body: createIdentifyForm({ image, mode: 'print' }),
    ...options,
  });
}
