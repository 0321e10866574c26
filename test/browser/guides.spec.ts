/** Browser tests of the Guides tab: reading offline, links, search and pocket guide PDFs. */
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

/** Waits for the banner, because it shifts the layout and a click during the shift is lost. */
test.describe('guides offline', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp('/guides');
    await app.disconnectNetwork();
  });

  test('shows the text of an article', async ({ app }) => {
    await app.pressButton('Dog or cat?');
    await expect(
      app.getVisibleText(/^This is the best single clue/),
    ).toBeVisible();
  });

  test('draws the footprints of a diagram', async ({ app, page }) => {
    await app.pressButton('Your first print');
    const diagram = page.getByRole('img', { name: /^Six prints/ });
    await expect(diagram.locator('svg:has(path)')).toHaveCount(6);
  });

  test('follows a species link', async ({ app, page }) => {
    await app.pressButton('Dog or cat?');
    await page.getByRole('link', { name: 'cougar' }).click();
    await expect(app.getVisibleText('Puma concolor')).toBeVisible();
  });

  test('opens a guide from a search of its text', async ({ app, page }) => {
    await page.getByLabel('Search guides').fill('tourniquet');
    await app.pressButton(/^Safety round snakes, .*tourniquet/);
    await expect(
      page.getByRole('heading', { name: 'If someone is bitten' }),
    ).toBeVisible();
  });
});

test.describe('pocket guide PDF', () => {
  test.beforeAll(({ server }) => server.preloadMediaAssets());

  async function openPocketGuide(app: AppPage) {
    await app.page.getByRole('radio', { name: 'Pocket guides' }).click();
    await app.pressButton(/^African predators/);
  }

  function getFirstPdfPage(app: AppPage) {
    return app.page.getByRole('img', { name: /^Page 1:.*African predators/ });
  }

  async function downloadPdf(app: AppPage) {
    await app.pressButton('Download PDF');
    await getFirstPdfPage(app).waitFor();
  }

  test.beforeEach(async ({ app }) => {
    await app.launchApp('/guides');
    await openPocketGuide(app);
  });

  test('opens offline after a restart, once it has been downloaded', async ({
    app,
    page,
  }) => {
    await downloadPdf(app);
    await page.goto('/guides', { waitUntil: 'networkidle' });
    await app.disconnectNetwork();
    await openPocketGuide(app);
    await app.pressButton('Open PDF');
    await expect(getFirstPdfPage(app)).toBeVisible();
  });

  test('is marked as saved in the list after the download', async ({ app }) => {
    await downloadPdf(app);
    await app.navigateBack();
    await app.navigateBack();
    await expect(app.getButton(/^African predators.*PDF saved$/)).toBeVisible();
  });

  test('needs a connection before the first download', async ({ app }) => {
    await app.disconnectNetwork();
    await app.pressButton('Download PDF');
    await expect(app.getVisibleText('Needs connection')).toBeVisible();
  });
});
