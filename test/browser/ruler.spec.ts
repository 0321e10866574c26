import sharp from 'sharp';
import {
  CARD_CORNERS_REFERENCE,
  DEFAULT_REFERENCE,
} from '../../src/domain/ruler/references';
import { renderRulerScene } from '../support/renderRulerScene';
import { createScene, listScenePixels } from '../support/rulerScenes';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { RulerPage } from './support/RulerPage';

const COIN_SCENE = createScene(DEFAULT_REFERENCE);
const CARD_SCENE = createScene(CARD_CORNERS_REFERENCE, 25);

async function measureWithCamera(
  app: AppPage,
  scene = COIN_SCENE,
  options = {},
) {
  const ruler = new RulerPage(app);
  await ruler.launchWithScene(scene, options);
  await app.disconnectNetwork();
  await ruler.capturePhoto();
  await ruler.chooseReference(scene.reference.name);
  await ruler.setMarks(listScenePixels(scene));
  return ruler;
}

async function getMaxErrorMm(ruler: RulerPage) {
  return Math.max(
    Math.abs(
      (await ruler.readMillimeters('Length')) - COIN_SCENE.sizeMm.length,
    ),
    Math.abs((await ruler.readMillimeters('Width')) - COIN_SCENE.sizeMm.width),
  );
}

async function submitEntryForm(app: AppPage) {
  await app.page.getByLabel('Print length (mm)').waitFor();
  await app.pressButton('Save');
  await app.getVisibleText(/^Saved/).waitFor();
}

test.describe('acceptance check 8: measuring a 65 × 50 mm footprint offline', () => {
  test('reads within 2 mm on a level photo with a coin', async ({ app }) => {
    const ruler = await measureWithCamera(app);
    expect(await getMaxErrorMm(ruler)).toBeLessThanOrEqual(2);
  });

  test('reads within 2 mm at a tilt of 25 degrees with a card', async ({
    app,
  }) => {
    const ruler = await measureWithCamera(app, CARD_SCENE);
    expect(await getMaxErrorMm(ruler)).toBeLessThanOrEqual(2);
  });

  test('reads within 2 mm at 320 points with text at 200%', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const ruler = await measureWithCamera(app, CARD_SCENE, {
      preview: { isLargeText: true },
    });
    expect(await getMaxErrorMm(ruler)).toBeLessThanOrEqual(2);
  });

  test('saves a journal entry with the values', async ({ app }) => {
    await measureWithCamera(app);
    await app.pressButton('Save');
    await submitEntryForm(app);
    await expect(
      app.getButton(/^Unidentified animal, .*65 × 50 mm/),
    ).toBeVisible();
  });
});

test('reads within 2 mm on a gallery photo with an EXIF orientation', async ({
  app,
}) => {
  const buffer = await sharp(await renderRulerScene(COIN_SCENE))
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const ruler = new RulerPage(app);
  await app.launchApp('/identify', { preview: { isCameraDenied: true } });
  await app.pressButton(/^AR ruler/);
  await app.chooseFiles('Choose from gallery', {
    name: 'rotated.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await ruler.setMarks(listScenePixels(COIN_SCENE));
  expect(await getMaxErrorMm(ruler)).toBeLessThanOrEqual(2);
});

test.describe('measuring a footprint too large for the coyote that the scan ranks first', () => {
  test.beforeEach(async ({ app }) => {
    const scene = createScene(DEFAULT_REFERENCE, 0, { length: 100, width: 85 });
    const ruler = new RulerPage(app);
    await ruler.launchWithScene(scene);
    await app.pressButton('Scan print');
    await app.pressButton('Take photo');
    await app.pressButton('Print');
    await app.getButton('Coyote, 80%').waitFor();
    await app.pressButton('Measure');
    await ruler.setMarks(listScenePixels(scene));
    await app.pressButton('Use this size');
  });

  test('ranks the dog first', async ({ app }) => {
    await expect(app.getButton(/, \d+%/).first()).toHaveAccessibleName(
      /^Domestic Dog/,
    );
  });

  test('saves the size with the chosen candidate', async ({ app }) => {
    await app.pressButton('Save to journal: Domestic Dog');
    await submitEntryForm(app);
    await expect(app.getButton(/^Domestic Dog, .*100 × 85 mm/)).toBeVisible();
  });
});

test('returns a size measured on a second photo to the scan', async ({
  app,
}) => {
  const ruler = new RulerPage(app);
  await ruler.launchWithScene(COIN_SCENE);
  for (const name of [
    'Scan print',
    'Take photo',
    'Print',
    'Measure',
    'New photo',
    'Take photo',
  ]) {
    await app.pressButton(name);
  }
  await ruler.setMarks(listScenePixels(COIN_SCENE));
  await app.pressButton('Use this size');
  await expect(app.getVisibleText('65 mm long, 50 mm wide')).toBeVisible();
});

test('adds a measured size to the answers of the footprint key', async ({
  app,
}) => {
  const ruler = new RulerPage(app);
  await ruler.launchWithScene(COIN_SCENE);
  await app.pressButton(/^Print key/);
  await app.chooseOptions(['Oval paw', '4 toes', 'Claw marks']);
  await app.pressButton('Measure with the AR ruler');
  await app.pressButton('Take photo');
  await ruler.setMarks(listScenePixels(COIN_SCENE));
  await app.pressButton('Use this size');
  await expect(
    app.getButton(/^Coyote.*Fits: shape, toes, claws, length, width/),
  ).toBeVisible();
});
