/** Playwright fixtures: one server per worker, and a page object that fails on an uncaught error. */
import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { startPreviewServer, type PreviewServer } from './previewServer';

export const test = baseTest.extend<
  { app: AppPage },
  { server: PreviewServer }
>({
  server: [
    async ({}, provideFixture) => {
      const server = await startPreviewServer();
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provideFixture) => provideFixture(server.url),
  app: async ({ page, server }, provideFixture) => {
    server.identifier.scenario = 'fixed';
    const app = new AppPage(page);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await page.exposeFunction('open', (url: string) =>
      app.openedUrls.push(url),
    );
    await provideFixture(app);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
