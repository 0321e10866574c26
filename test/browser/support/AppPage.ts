/** The page object of the preview: launches the app and performs common user actions. */
import type { Locator, Page } from '@playwright/test';
import {
  PREVIEW_SETTINGS_KEY,
  type PreviewSettings,
} from '../../../dev/browser/previewSettings';
import {
  createStoredValues,
  type StoredRecords,
} from '../../factories/storedValues';

export interface LaunchOptions extends StoredRecords {
  preview?: Partial<PreviewSettings>;
}

type InputFiles = Parameters<Locator['setInputFiles']>[0];

/** Runs in the page. The names are those of BrowserKeyValueStorage. */
function writeStoredValues(values: Record<string, string>): Promise<void> {
  return new Promise(resolve => {
    const request = indexedDB.open('pugmark-values');
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    request.onsuccess = () => {
      const transaction = request.result.transaction('values', 'readwrite');
      for (const [key, value] of Object.entries(values)) {
        transaction.objectStore('values').put(value, key);
      }
      transaction.oncomplete = () => resolve();
    };
  });
}

export class AppPage {
  /** URLs that the app passed to other apps. */
  readonly openedUrls: string[] = [];

  constructor(readonly page: Page) {}

  /** Seeds storage, with onboarding completed by default, then opens the deep link. */
  async launchApp(
    path: string = '/animals',
    { preview = {}, ...records }: LaunchOptions = {},
  ): Promise<void> {
    const settings = { hasCompletedOnboarding: true, ...records.settings };
    await this.page.goto('/health');
    await this.page.evaluate(
      writeStoredValues,
      createStoredValues({ ...records, settings }),
    );
    await this.changePreviewSettings(preview);
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  async changePreviewSettings(
    changes: Partial<PreviewSettings>,
  ): Promise<void> {
    await this.page.evaluate(
      ({ key, values }) => {
        const storedSettings = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(
          key,
          JSON.stringify({ ...storedSettings, ...values }),
        );
        window.dispatchEvent(new Event('storage'));
        document.dispatchEvent(new Event('visibilitychange'));
      },
      { key: PREVIEW_SETTINGS_KEY, values: changes },
    );
  }

  /** Waits for the offline banner, which shifts the layout. */
  async disconnectNetwork(): Promise<void> {
    await this.page.context().setOffline(true);
    await this.getVisibleText(/^Offline\./).waitFor();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores screens that are mounted underneath the focused one. */
  getVisibleText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async chooseOptions(names: readonly (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.page.getByRole('radio', { name, exact: true }).click();
    }
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByLabel(`${name} tab`).click();
  }

  async navigateBack(): Promise<void> {
    await this.page.getByRole('link', { name: /back$/i }).click();
  }

  /** Presses a button that opens the file chooser, and chooses `files`. */
  async chooseFiles(
    buttonName: string | RegExp,
    files: InputFiles,
  ): Promise<void> {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooserPromise).setFiles(files);
  }
}
