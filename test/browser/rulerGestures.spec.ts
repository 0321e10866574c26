import { CARD_EDGE_REFERENCE } from '../../src/domain/ruler/references';
import { createScene } from '../support/rulerScenes';
import { expect, test as baseTest } from './support/fixtures';
import { RulerPage } from './support/RulerPage';

const SCENE = createScene(CARD_EDGE_REFERENCE);
const [TOE_PIXEL, HEEL_PIXEL] = SCENE.pixels.length;

/** `ruler` is calibrated, and has the first length mark set. */
const test = baseTest.extend<{ ruler: RulerPage }>({
  ruler: async ({ app }, provideFixture) => {
    const ruler = new RulerPage(app);
    await ruler.launchWithScene(SCENE, {
      settings: { rulerReferenceId: SCENE.reference.id },
    });
    await ruler.capturePhoto();
    await ruler.setMarks([...SCENE.pixels.reference, TOE_PIXEL]);
    await provideFixture(ruler);
  },
});

async function performPinchOut(ruler: RulerPage) {
  const { x, y } = await ruler.convertToScreen(TOE_PIXEL);
  const session = await ruler.page.context().newCDPSession(ruler.page);
  const createTouchPoints = (offset: number) => [
    { x: x - offset, y, id: 0 },
    { x: x + 60 + offset, y, id: 1 },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createTouchPoints(0),
  });
  for (let offset = 5; offset <= 80; offset += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: createTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function holdPixel(ruler: RulerPage, pixel) {
  const point = await ruler.convertToScreen(pixel);
  await expect(ruler.magnifier).toHaveCSS('opacity', '0');
  await ruler.page.mouse.move(point.x, point.y);
  await ruler.page.mouse.down();
  await expect(ruler.magnifier).toHaveCSS('opacity', '1');
  return point;
}

test.describe('a pinch that starts on a mark', () => {
  test.use({ hasTouch: true });

  test('enlarges the photo', async ({ ruler }) => {
    const { width } = await ruler.getPhotoBox();
    await performPinchOut(ruler);
    expect((await ruler.getPhotoBox()).width).toBeGreaterThan(1.5 * width);
  });

  test('leaves the reading unchanged', async ({ ruler }) => {
    await performPinchOut(ruler);
    await ruler.clickPixel(HEEL_PIXEL);
    expect(await ruler.readMillimeters('Length')).toBe(65);
  });
});

test('doubles the size of the photo on Zoom in', async ({ app, ruler }) => {
  const { width } = await ruler.getPhotoBox();
  await app.pressButton('Zoom in');
  await expect
    .poll(async () => (await ruler.getPhotoBox()).width)
    .toBeCloseTo(2 * width, 0);
});

test('pans the zoomed photo on a drag beside the marks', async ({
  app,
  ruler,
}) => {
  await app.pressButton('Zoom in');
  const { x } = await ruler.getPhotoBox();
  await ruler.dragMouse({ x: 350, y: 150 }, { x: 250, y: 150 });
  await expect
    .poll(async () => (await ruler.getPhotoBox()).x)
    .toBeLessThan(x - 40);
});

test('lengthens the reading when the heel mark is nudged down', async ({
  app,
  ruler,
}) => {
  await ruler.clickPixel(HEEL_PIXEL);
  await app.pressButton('Nudge the point down');
  await expect(ruler.getReading('Length')).toHaveAccessibleName(/66 mm/);
});

test('adds a mark where a long press is released', async ({ page, ruler }) => {
  const heelPoint = await ruler.convertToScreen(HEEL_PIXEL);
  await holdPixel(ruler, { x: HEEL_PIXEL.x, y: HEEL_PIXEL.y - 90 });
  await page.mouse.move(heelPoint.x, heelPoint.y, { steps: 4 });
  await page.mouse.up();
  expect(await ruler.readMillimeters('Length')).toBe(65);
});

test('moves the magnifier away from a finger in the top left corner', async ({
  ruler,
}) => {
  const fingerPoint = await holdPixel(ruler, { x: 200, y: 200 });
  expect((await ruler.magnifier.boundingBox())!.x).toBeGreaterThan(
    fingerPoint.x + 44,
  );
});
