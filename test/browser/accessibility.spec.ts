/** Runs axe on every screen in both themes, and checks the layout on a small phone with large text. */
import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listOverflowingElements } from './support/listOverflowingElements';
import { Tour } from './support/tour/Tour';
import { TOUR_AREAS } from './support/tour/tourAreas';

const LARGE_TEXT = { preview: { isLargeText: true } };

async function listSeriousViolations(page: Page) {
  // Legacy mode runs the same rules without opening a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Scrolls with the wheel, because `scrollIntoView` also moves views that a user cannot scroll. */
async function expectReachable(control: Locator) {
  const { mouse } = control.page();
  await control.waitFor();
  await mouse.move(160, 450);
  await mouse.wheel(0, 2000);
  await expect(control).toBeInViewport({ ratio: 1 });
}

// Without it, axe can measure the contrast of a sheet that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const themeName of ['dark', 'daylight'] as const) {
  test.describe(`the ${themeName} theme`, () => {
    for (const [areaName, visitArea] of Object.entries(TOUR_AREAS)) {
      test(`has no serious axe violation on the ${areaName} screens`, async ({
        app,
        page,
        server,
      }) => {
        async function checkViolations(stepName: string) {
          expect.soft(await listSeriousViolations(page), stepName).toEqual([]);
        }
        await visitArea(
          new Tour(app, server, {
            settings: { themeName },
            onStep: checkViolations,
          }),
        );
      });
    }
  });
}

test.describe('field case: 320 points wide with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [areaName, visitArea] of Object.entries(TOUR_AREAS)) {
    test(`has no horizontal overflow on the ${areaName} screens`, async ({
      app,
      page,
      server,
    }) => {
      async function checkOverflow(stepName: string) {
        expect
          .soft(await page.evaluate(listOverflowingElements), stepName)
          .toEqual([]);
      }
      await visitArea(
        new Tour(app, server, { ...LARGE_TEXT, onStep: checkOverflow }),
      );
    });
  }

  test('wraps a long name instead of truncating it', async ({ app, page }) => {
    const commonName = 'Western Diamondback Rattlesnake';
    await app.launchApp('/animals', LARGE_TEXT);
    await page.getByLabel('Search animals').fill(commonName);
    const hiddenSize = await app
      .getVisibleText(commonName)
      .evaluate(element => ({
        width: element.scrollWidth - element.clientWidth,
        lineCount: Math.round(
          (element.scrollHeight - element.clientHeight) /
            parseFloat(getComputedStyle(element).lineHeight),
        ),
      }));
    expect(hiddenSize).toEqual({ width: 0, lineCount: 0 });
  });

  test('keeps Save reachable', async ({ app }) => {
    await app.launchApp('/journal', LARGE_TEXT);
    await app.pressButton('Add note');
    await expectReachable(app.getButton('Save'));
  });

  test('keeps Retry reachable', async ({ app }) => {
    await app.launchApp('/species/vulpes-vulpes', LARGE_TEXT);
    await app.disconnectNetwork();
    await app.pressButton('Status PDF');
    await expectReachable(app.getButton('Retry'));
  });

  test('keeps Clear filters reachable', async ({ app, page }) => {
    await app.launchApp('/animals', LARGE_TEXT);
    await page.getByLabel('Search animals').fill('qqqq');
    await expectReachable(app.getButton('Clear filters'));
  });

  test('keeps the focused field visible when the window shrinks by the height of a keyboard', async ({
    app,
    page,
  }) => {
    const textInput = page.getByLabel('Note', { exact: true });
    await app.launchApp('/journal', LARGE_TEXT);
    await app.pressButton('Add note');
    await textInput.click();
    await page.setViewportSize({ width: 320, height: 315 });
    await expect(textInput).toBeInViewport({ ratio: 1 });
  });

  test('names the EN badge "Endangered"', async ({ app, page }) => {
    await app.launchApp('/species/panthera-tigris', LARGE_TEXT);
    await expect(
      page.getByRole('img').filter({ hasText: /^EN$/ }),
    ).toHaveAccessibleName('Endangered');
  });
});
