/** One pass through the app under fixed conditions, with a callback at each screen. */
import { expect } from '@playwright/test';
import type { FakeScenario } from '../../../../dev/server/fakeScenarios';
import type { AppPage, LaunchOptions } from '../AppPage';
import type { PreviewServer } from '../previewServer';

export interface TourOptions
  extends Pick<LaunchOptions, 'settings' | 'preview'> {
  /** `stepName` is the screen's name, optionally followed by a space and its state. */
  onStep: (stepName: string) => Promise<void> | void;
}

/** Distinctive values, so that a test can search requests for them. */
export const USER_COORDINATES = { lat: 39.73917, lon: -104.98471 };
export const USER_ENTRY_TEXT = 'Fresh prints by the Quillfeather footbridge';

export class Tour {
  constructor(
    readonly app: AppPage,
    private readonly server: PreviewServer,
    private readonly options: TourOptions,
  ) {}

  get isOnline(): boolean {
    return !this.options.preview?.isOffline;
  }

  createLaunchOptions(overrides: LaunchOptions = {}): LaunchOptions {
    return {
      ...overrides,
      settings: { ...this.options.settings, ...overrides.settings },
      preview: {
        coordinates: USER_COORDINATES,
        ...this.options.preview,
        ...overrides.preview,
      },
    };
  }

  async launchApp(path: string, overrides?: LaunchOptions): Promise<void> {
    await this.app.launchApp(path, this.createLaunchOptions(overrides));
  }

  setScanScenario(scenario: FakeScenario): void {
    this.server.identifier.scenario = scenario;
  }

  /** Calls `onStep` once the current screen has finished loading. */
  async reportStep(stepName: string): Promise<void> {
    await expect(
      this.app.page.getByRole('progressbar', {
        name: /^(Loading|Identifying|Opening|Download)/,
      }),
    ).toHaveCount(0);
    await this.options.onStep(stepName);
  }

  /** Presses the first button named `buttonName` and reports the screen that it opens. */
  async openScreen(
    buttonName: string | RegExp,
    stepName: string,
  ): Promise<void> {
    await this.app.getButton(buttonName).first().click();
    await this.reportStep(stepName);
  }

  async visitScreen(
    buttonName: string | RegExp,
    stepName: string,
  ): Promise<void> {
    await this.openScreen(buttonName, stepName);
    await this.app.navigateBack();
  }

  async visitModal(
    buttonName: string | RegExp,
    stepName: string,
  ): Promise<void> {
    const modal = this.app.page.getByRole('dialog');
    await this.app.pressButton(buttonName);
    await modal.waitFor();
    await this.reportStep(stepName);
    await this.app.pressButton('Close');
    await modal.waitFor({ state: 'detached' });
  }
}
