/** Browser tests of favorites, the forecast, the continent filter, directions and Nearby. */
import type { Locator, Page } from '@playwright/test';
import { createForecastResponse } from '../factories/forecast';
import { expect, test } from './support/fixtures';

function getForecastDays(page: Page): Locator {
  return page.getByRole('group', { name: /, low .*, high / });
}

function getParkRows(page: Page): Locator {
  return page.getByRole('button', { name: / · / });
}

test.describe('acceptance check 10: a favorite survives a restart', () => {
  test('lists the park under the favorites filter', async ({ app, page }) => {
    await app.launchApp('/parks/za-kruger');
    await page
      .getByRole('checkbox', { name: 'Favorite Kruger National Park' })
      .check();
    await app.navigateBack();
    await page.reload();
    await page.getByRole('checkbox', { name: 'Favorites' }).check();
    await expect(getParkRows(page)).toHaveText([/^Kruger National Park/]);
  });
});

test.describe('acceptance check 11: the forecast online, then offline', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchApp('/parks/us-acadia');
    await getForecastDays(page).first().waitFor();
  });

  test('shows seven days online', async ({ page }) => {
    await expect(getForecastDays(page)).toHaveCount(7);
  });

  test.describe('after an offline restart', () => {
    test.beforeEach(async ({ app, page }) => {
      await app.navigateBack();
      await app.changePreviewSettings({ isOffline: true });
      await page.route('**/v1/forecast*', route => route.abort());
      await page.reload();
      await app.pressButton(/^Acadia National Park/);
    });

    test('shows the cached days', async ({ page }) => {
      await expect(getForecastDays(page)).toHaveCount(7);
    });

    test('shows the timestamp', async ({ app }) => {
      await expect(
        app.getVisibleText(/^Updated \d+ \w+ \d{4}, \d\d:\d\d$/),
      ).toBeVisible();
    });
  });
});

test.describe('acceptance check 12: the continent filter and directions', () => {
  test('lists only African parks for Africa', async ({ app, page }) => {
    await app.launchApp('/parks');
    await page.getByRole('radio', { name: 'Africa' }).check();
    await app.getButton(/^Amboseli/).waitFor();
    await expect(
      getParkRows(page).filter({ hasNotText: '· Africa' }),
    ).toHaveCount(0);
  });

  test('opens the chosen map app at the park’s coordinates', async ({
    app,
    page,
  }) => {
    await app.launchApp('/parks/ke-samburu');
    await app.pressButton('Directions');
    await page.getByRole('link', { name: 'Google Maps' }).click();
    await expect
      .poll(() => app.openedUrls)
      .toEqual([
        'https://www.google.com/maps/dir/?api=1&destination=0.62,37.53',
      ]);
  });
});

for (const timezoneId of [
  'Pacific/Pago_Pago',
  'America/Denver',
  'Pacific/Kiritimati',
]) {
  test.describe(`field case: a forecast day read in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('shows 2025-01-05 as Sunday', async ({ app, page }) => {
      await page.route('**/v1/forecast*', route =>
        route.fulfill({ json: createForecastResponse() }),
      );
      await app.launchApp('/parks/ke-samburu');
      await expect(getForecastDays(page).first()).toHaveAccessibleName(
        /^Sunday 5,/,
      );
    });
  });
}

test.describe('Nearby parks without Mapbox', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp('/parks', {
      preview: { isOffline: true, coordinates: { lat: 40.38, lon: -105.52 } },
    });
    await app.pressButton('Nearby');
  });

  test('lists the nearest park first', async ({ page }) => {
    await expect(
      page.getByRole('button', { name: / km · / }).first(),
    ).toHaveAccessibleName(/^Rocky Mountain National Park/);
  });

  test('opens the map full screen', async ({ app, page }) => {
    await app.pressButton('Open full-screen map');
    await page.getByRole('heading', { name: 'Map', exact: true }).waitFor();
    await expect(page.getByRole('img', { name: /^Map of/ })).toBeVisible();
  });

  test('shows an information panel for a marker on the outline map', async ({
    page,
  }) => {
    await page
      .getByRole('img', { name: /^Map of \d+ nearby parks/ })
      .click({ force: true });
    await expect(
      page.getByRole('group', { name: 'Selected park' }),
    ).toContainText('Rocky Mountain National Park');
  });
});
