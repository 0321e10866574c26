/** Browser tests of Quick identify, the footprint key, Compare and Life size, with no network. */
import type { Locator } from '@playwright/test';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

const CARD_HEIGHT_MM = 53.98;
const BOZEMAN = {
  source: 'town',
  name: 'Bozeman',
  coordinates: { lat: 45.68, lon: -111.04 },
  parkId: null,
} as const;

async function launchAppOffline(app: AppPage, path: string) {
  await app.launchApp(path, { settings: { selectedLocation: BOZEMAN } });
  await app.disconnectNetwork();
}

async function readMatchCount(app: AppPage) {
  const text = await app.getVisibleText(/^[\d,]+ animals/).innerText();
  return Number(text.replace(/\D/g, ''));
}

async function measureElement(locator: Locator) {
  await locator.waitFor();
  return (await locator.boundingBox())!;
}

test.describe('acceptance check 7: Quick identify ranks full matches first', () => {
  const largeCarnivore = ['Mammal', /^Large/, /^Carnivore/];

  test.beforeEach(async ({ app }) => {
    await launchAppOffline(app, '/identify');
    await app.pressButton(/^Quick identify/);
  });

  test('lowers the match count with each answer', async ({ app }) => {
    for (const name of largeCarnivore) {
      const previousCount = await readMatchCount(app);
      await app.chooseOptions([name]);
      await expect.poll(() => readMatchCount(app)).toBeLessThan(previousCount);
    }
  });

  test('starts the list with a full match', async ({ app }) => {
    await app.chooseOptions(largeCarnivore);
    await app.pressButton('Show matches');
    await expect(app.getButton(/of 3 traits$/).first()).toHaveAccessibleName(
      /3 of 3 traits$/,
    );
  });

  test('lists the first partial match after the last full match', async ({
    app,
  }) => {
    await app.chooseOptions([...largeCarnivore, 'Africa', '4 toes']);
    const fullMatchCount = await readMatchCount(app);
    await app.pressButton('Show matches');
    const rows = app.getButton(/of 5 traits$/);
    await expect(rows.nth(fullMatchCount - 1)).toHaveAccessibleName(/5 of 5/);
    await expect(rows.nth(fullMatchCount)).toHaveAccessibleName(/4 of 5/);
  });
});

test.describe('footprint key to journal, through Compare and the species page', () => {
  test.beforeEach(async ({ app, page }) => {
    await launchAppOffline(app, '/identify');
    await app.pressButton(/^Print key/);
    await app.chooseOptions(['Oval paw', '4 toes', 'Claw marks']);
    await page.getByRole('textbox', { name: 'Length' }).fill('6,5 cm');
    await page.getByRole('textbox', { name: 'Width' }).fill('50');
    await app.pressButton('Compare');
  });

  test('shows the diagnostic trait of the leading species', async ({ app }) => {
    await expect(app.getVisibleText('Coyote or Red Fox?')).toBeVisible();
  });

  test('saves an entry with the species and the typed size', async ({
    app,
  }) => {
    await app.pressButton('Coyote, Open its page');
    await app.pressButton('Save to journal');
    await app.pressButton('Save');
    await app.pressButton(/^Coyote, \d/);
    await expect(
      app.page.getByRole('textbox', { name: 'Print length (mm)' }),
    ).toHaveValue('65');
  });
});

test.describe('Life size', () => {
  test('draws a footprint at the scale of the calibration card', async ({
    app,
    page,
  }) => {
    const lionFrontLengthMm = 146;
    await launchAppOffline(app, '/species/panthera-leo');
    await app.pressButton('Life size');
    await app.pressButton('Much smaller');
    const card = await measureElement(
      app.getVisibleText('Match a bank card').locator('..'),
    );
    await app.pressButton('Done');
    const drawing = await measureElement(
      page.getByRole('img', { name: /^Drawing of the front print/ }),
    );
    expect((drawing.height / card.height) * CARD_HEIGHT_MM).toBeCloseTo(
      lionFrontLengthMm,
      0,
    );
  });

  test('pans a footprint that is larger than the screen', async ({
    app,
    page,
  }) => {
    await launchAppOffline(app, '/species/loxodonta-africana');
    await app.pressButton('Life size');
    await app.pressButton('Done');
    await app.getVisibleText('Drag to see the rest').waitFor();
    const drawing = page.getByRole('img', {
      name: /^Drawing of the front print/,
    });
    const { x: initialX } = await measureElement(drawing);
    await page.mouse.move(60, 300);
    await page.mouse.down();
    await page.mouse.move(300, 400, { steps: 12 });
    await page.mouse.up();
    await expect
      .poll(async () => (await measureElement(drawing)).x - initialX)
      .toBeGreaterThan(150);
  });
});
