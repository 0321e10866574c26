import { execFileSync, spawnSync } from 'node:child_process';
import sharp from 'sharp';
import { createTestEntry } from '../factories/journalEntry';
import { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

const EMPTY_STATE_TEXT = 'No notes yet – open an animal and add one';

async function createPhotoFile() {
  const buffer = await sharp({
    create: { width: 640, height: 480, channels: 3, background: 'olive' },
  })
    .withExif({ IFD2: { DateTimeOriginal: '2025:03:03 08:00:00' } })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

function getTextInput(app: AppPage) {
  return app.page.getByRole('textbox', { name: 'Note', exact: true });
}

async function openStoredEntry(app: AppPage) {
  await app.launchApp('/journal', { journalEntries: [createTestEntry()] });
  await app.pressButton(/^Red Fox, 10 Apr/);
}

test.describe('acceptance check 9: create, edit and delete a journal entry', () => {
  test('shows the empty state for an empty journal', async ({ app }) => {
    await app.launchApp('/journal');
    await expect(app.getVisibleText(EMPTY_STATE_TEXT)).toBeVisible();
  });

  test('lists a created entry after a restart', async ({ app, page }) => {
    await app.launchApp('/journal');
    await app.pressButton('Add note');
    await app.pressButton(/^Choose an animal/);
    await page.getByLabel('Search by name').fill('red fox');
    await app.pressButton(/^Red Fox, Mammal/);
    await getTextInput(app).fill('By the creek');
    await app.pressButton('Save');
    await app.getVisibleText('Saved').waitFor();
    await page.reload();
    await expect(app.getButton(/^Red Fox, .*By the creek$/)).toBeVisible();
  });

  test('lists the edited text', async ({ app }) => {
    await openStoredEntry(app);
    await getTextInput(app).fill('Edited text');
    await app.pressButton('Save');
    await expect(app.getButton(/Edited text$/)).toBeVisible();
  });

  test('shows the empty state after a confirmed deletion', async ({ app }) => {
    await openStoredEntry(app);
    await app.pressButton('Delete note');
    await app.pressButton('Delete');
    await expect(app.getVisibleText(EMPTY_STATE_TEXT)).toBeVisible();
  });
});

test.describe('an entry made at UTC-5 and read in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('keeps its date and time through an edit', async ({ app }) => {
    await openStoredEntry(app);
    await app.pressButton('Save');
    await expect(app.getVisibleText('10 Apr 2025, 23:30')).toBeVisible();
  });
});

test('offers the EXIF date of a gallery photo', async ({ app }) => {
  await app.launchApp('/journal');
  await app.pressButton('Add note');
  await app.chooseFiles('Gallery', await createPhotoFile());
  await app.pressButton('Use the photo’s date');
  await expect(app.getButton('Date, 3 Mar 2025')).toBeVisible();
});

test.describe('a backup made in the preview', () => {
  const text = 'Fox 🦊\nby the creek';

  async function downloadBackup(app: AppPage) {
    await openStoredEntry(app);
    await getTextInput(app).fill(text);
    await app.chooseFiles('Gallery', await createPhotoFile());
    await app.getButton('Open photo 1').waitFor();
    await app.pressButton('Save');
    const downloadPromise = app.page.waitForEvent('download');
    await app.pressButton('Back up');
    return (await downloadPromise).path();
  }

  test('passes the integrity test of unzip', async ({ app }) => {
    test.skip(spawnSync('unzip').error !== undefined, 'unzip is not on PATH');
    const output = execFileSync('unzip', ['-t', await downloadBackup(app)]);
    expect(output.toString()).toMatch(
      /photos\/\S+\.jpg\s+OK\nNo errors detected/,
    );
  });

  test('restores into an empty browser profile', async ({ app, browser }) => {
    const archivePath = await downloadBackup(app);
    const emptyContext = await browser.newContext();
    const emptyApp = new AppPage(await emptyContext.newPage());
    await emptyApp.launchApp('/journal');
    await emptyApp.pressButton('Restore a backup');
    await emptyApp.chooseFiles('Restore from a backup', archivePath);
    await emptyApp.getVisibleText('1 note added.').waitFor();
    await emptyApp.page.goto('/journal');
    await emptyApp.pressButton(/^Red Fox, 10 Apr/);

    await expect(getTextInput(emptyApp)).toHaveValue(text);
    await expect(
      emptyApp.getButton('Open photo 1').locator('img'),
    ).toHaveJSProperty('naturalWidth', 640);
    await emptyContext.close();
  });
});

test.describe('the full-screen photo', () => {
  test.use({ hasTouch: true });

  async function openPhoto(app: AppPage) {
    await openStoredEntry(app);
    await app.chooseFiles('Gallery', await createPhotoFile());
    await app.pressButton('Open photo 1');
  }

  function getPhotoBox({ page }: AppPage) {
    return page
      .getByRole('img', { name: 'Photo 1 of 1' })
      .locator('img')
      .boundingBox();
  }

  test('is enlarged by a pinch', async ({ app, page }) => {
    await openPhoto(app);
    const { x, y, width, height } = await getPhotoBox(app);
    const session = await page.context().newCDPSession(page);
    await session.send('Input.synthesizePinchGesture', {
      x: x + width / 2,
      y: y + height / 2,
      scaleFactor: 3,
      gestureSourceType: 'touch',
    });
    await expect
      .poll(async () => (await getPhotoBox(app)).width)
      .toBeGreaterThan(1.5 * width);
  });

  test('is moved by a drag after Zoom in', async ({ app, page }) => {
    await openPhoto(app);
    await app.pressButton('Zoom in');
    await expect.poll(async () => (await getPhotoBox(app)).x).toBeLessThan(0);
    const { x } = await getPhotoBox(app);
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(200, 400, { steps: 10 });
    await page.mouse.up();
    await expect
      .poll(async () => (await getPhotoBox(app)).x)
      .toBeLessThan(x - 40);
  });
});
