/** The page object of the ruler: sets marks with real clicks and drags, at pixels of the photo. */
import type { Locator, Page } from '@playwright/test';
import { IMAGE_SIZE, type Point } from '../../support/pinholeCamera';
import { renderRulerScene } from '../../support/renderRulerScene';
import type { RulerScene } from '../../support/rulerScenes';
import type { AppPage } from './AppPage';

type ReadingLabel = 'Length' | 'Width';

/** How far, in points, the click before a drag misses its target. */
const CLICK_OFFSET = { x: 9, y: 12 };

export class RulerPage {
  readonly page: Page;
  readonly canvas: Locator;
  readonly magnifier: Locator;

  constructor(
    readonly app: AppPage,
    readonly photoWidthPx: number = IMAGE_SIZE.width,
  ) {
    this.page = app.page;
    this.canvas = this.page.getByRole('img', { name: 'The photo to measure' });
    this.magnifier = this.page.getByTestId('ruler-magnifier');
  }

  /** Launches the app with `scene` in front of the camera, on the Identify tab. */
  async launchWithScene(
    scene: RulerScene,
    options: Parameters<AppPage['launchApp']>[1] = {},
  ): Promise<void> {
    const photo = await renderRulerScene(scene);
    await this.app.launchApp('/identify', {
      ...options,
      preview: {
        cameraPhotoUrl: `data:image/jpeg;base64,${photo.toString('base64')}`,
        tiltDegrees: scene.camera.tiltDegrees,
        ...options.preview,
      },
    });
  }

  async capturePhoto(): Promise<void> {
    await this.app.pressButton(/^AR ruler/);
    await this.page.getByRole('img', { name: 'Bubble level' }).waitFor();
    await this.app.pressButton('Take photo');
  }

  async chooseReference(name: string): Promise<void> {
    await this.app.pressButton(/^Change the scale/);
    await this.page.getByRole('radio', { name }).click();
    await this.app.getButton('Dismiss').waitFor({ state: 'detached' });
  }

  async getPhotoBox(): Promise<Point & { width: number; height: number }> {
    const photo = this.canvas.locator('img').first();
    await (await photo.elementHandle())!.waitForElementState('stable');
    return (await photo.boundingBox())!;
  }

  async convertToScreen({ x, y }: Point): Promise<Point> {
    const box = await this.getPhotoBox();
    const scale = box.width / this.photoWidthPx;
    return { x: box.x + x * scale, y: box.y + y * scale };
  }

  async clickPixel(pixel: Point): Promise<void> {
    const { x, y } = await this.convertToScreen(pixel);
    await this.page.mouse.click(x, y);
  }

  async dragMouse(start: Point, end: Point): Promise<void> {
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(end.x, end.y, { steps: 4 });
    await this.page.mouse.up();
  }

  /** For each pixel, clicks beside it as a thumb would, then drags the mark onto it. */
  async setMarks(pixels: readonly Point[]): Promise<void> {
    for (const pixel of pixels) {
      const { x, y } = await this.convertToScreen(pixel);
      const start = { x: x + CLICK_OFFSET.x, y: y + CLICK_OFFSET.y };
      await this.page.mouse.click(start.x, start.y);
      await this.dragMouse(start, await this.convertToScreen(pixel));
    }
  }

  getReading(label: ReadingLabel): Locator {
    return this.page.getByRole('status', { name: new RegExp(`^${label} \\d`) });
  }

  async readMillimeters(label: ReadingLabel): Promise<number> {
    const text = await this.getReading(label).getAttribute('aria-label');
    return Number(/(\d+) mm/.exec(text!)![1]);
  }
}
