/** Acceptance check 1, and the species page's map, PDF, sounds and videos. */
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

function getSection(page: Page, title: string) {
  return page.getByRole('heading', { name: title, exact: true }).locator('..');
}

test.describe('acceptance check 1: fresh install in airplane mode', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.goto('/');
    await app.getButton('Start exploring').waitFor();
    await app.disconnectNetwork();
    await app.pressButton('Start exploring');
  });

  test('lists the animals', async ({ app }) => {
    await expect(app.getButton(/^Aardvark/)).toBeVisible();
  });

  test('shows the description, size and weight of a species', async ({
    app,
    page,
  }) => {
    await app.pressButton(/^Aardvark/);
    await expect(getSection(page, 'About').getByText('termites')).toBeVisible();
    await expect(app.getVisibleText(/^\d+–\d+\scm$/)).toBeVisible();
    await expect(app.getVisibleText(/^\d+–\d+\skg$/)).toBeVisible();
  });

  for (const title of ['Sounds', 'Videos', 'Range']) {
    test(`shows "Needs connection" under ${title}`, async ({ app, page }) => {
      await app.pressButton(/^Aardvark/);
      await expect(
        getSection(page, title).getByText('Needs connection'),
      ).toBeVisible();
    });
  }
});

test.describe('range map', () => {
  test('shows the tile map online', async ({ app, page }) => {
    await app.launchApp('/species/lemur-catta');
    await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
  });

  test('shows the outline map when the style is rejected', async ({
    app,
    page,
  }) => {
    await page.route('**/mock/map/**', route => route.fulfill({ status: 401 }));
    await app.launchApp('/species/lemur-catta');
    await expect(getSection(page, 'Range')).toContainText(
      /45°E.*Needs connection/,
    );
  });

  test('redraws the full-screen outline map after a drag', async ({
    app,
    page,
  }) => {
    await app.launchApp('/species/lemur-catta', {
      preview: { isOffline: true },
    });
    await app.pressButton('Open full-screen map');
    await app.getButton('Zoom in').waitFor();
    await page.mouse.move(200, 200);
    await page.mouse.down();
    await page.mouse.move(200, 700, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByText('5°S', { exact: true })).toBeInViewport();
  });
});

test.describe('status PDF', () => {
  test.beforeAll(({ server }) => server.preloadMediaAssets());

  function getFirstPdfPage(page: Page) {
    return page.getByRole('img', { name: /^Page 1:.*Red Fox.*Least Concern/ });
  }

  test.beforeEach(({ app }) => app.launchApp('/species/vulpes-vulpes'));

  test('opens offline after a restart, once it has been downloaded', async ({
    app,
    page,
  }) => {
    await app.pressButton('Status PDF');
    await getFirstPdfPage(page).waitFor();
    await page.goto('/species/vulpes-vulpes', { waitUntil: 'networkidle' });
    await app.disconnectNetwork();
    await app.pressButton('Status PDF');
    await expect(getFirstPdfPage(page)).toBeVisible();
  });

  test('opens on Retry after a captive portal page', async ({ app, page }) => {
    await page.route(
      '**/*.pdf',
      route => route.fulfill({ body: '<html>Sign in</html>' }),
      { times: 1 },
    );
    await app.pressButton('Status PDF');
    await app.pressButton('Retry');
    await expect(getFirstPdfPage(page)).toBeVisible();
  });
});

test('plays one sound at a time', async ({ app }) => {
  await app.launchApp('/species/lemur-catta');
  await app.pressButton(/^Play Call/);
  await app.getButton(/^Pause Call/).waitFor();
  await app.pressButton(/^Play Alarm call/);
  await expect(app.getButton(/^Pause/)).toHaveAccessibleName(/Alarm call/);
});

test('offers the browser for a removed video', async ({ app }) => {
  await app.launchApp('/species/acinonyx-jubatus');
  await app.pressButton(/^Cheetah \| Amazing Animals/);
  await app.pressButton('Simulate a removed video');
  await app.pressButton('Open in browser');
  await expect
    .poll(() => app.openedUrls)
    .toEqual(['https://www.youtube.com/watch?v=J20eXhZTHEo']);
});
