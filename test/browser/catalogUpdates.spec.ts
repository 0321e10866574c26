/** Edits a copy of content/, publishes it, and follows the change into the app. */
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCatalog, CONTENT_DIRECTORY } from '../../publisher/buildCatalog';
import { createContentSource } from '../../publisher/content/contentSource';
import { importPhotos } from '../../publisher/photos/importPhotos';
import { listPhotoAssets } from '../../publisher/photos/loadImportedPhotos';
import { publishCatalog } from '../../publisher/publishing/publishCatalog';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createSolidImage } from '../support/testServer';
import { expect, test } from './support/fixtures';

const EDITED_NAME = 'Common Red Fox';
const PHOTO_TABLE = `subject,kind,image,author,license,sourcePage
Vulpes vulpes,animal,first.jpg,Ann Author,CC BY 4.0,
Vulpes vulpes,animal,second.jpg,Bob Author,CC0,`;

let source;
let chunks;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const directory = path.join(createTemporaryDirectory(), 'content');
  cpSync(CONTENT_DIRECTORY, directory, { recursive: true });
  const speciesPath = path.join(directory, 'species.csv');
  writeFileSync(
    speciesPath,
    readFileSync(speciesPath, 'utf8').replace(
      'vulpes-vulpes,Red Fox,',
      `vulpes-vulpes,${EDITED_NAME},`,
    ),
  );
  writeFileSync(path.join(directory, 'photos.csv'), PHOTO_TABLE);
  await createSolidImage().toFile(path.join(directory, 'first.jpg'));
  await createSolidImage().toFile(path.join(directory, 'second.jpg'));
  source = createContentSource(directory);
  await importPhotos(source, { requestIntervalMs: 0 });
  chunks = buildCatalog(source);
});

test.describe('after a species is edited and published, a relaunched app', () => {
  test.beforeEach(async ({ app, page, server }) => {
    await app.launchApp('/species/vulpes-vulpes');
    await app.getVisibleText('Red Fox').first().waitFor();
    // The status PDFs are left out, because rendering them takes minutes.
    await publishCatalog({
      chunks,
      assets: listPhotoAssets(source),
      contentDirectory: source.directory,
      outputDirectory: server.mediaDirectory,
    });
    await page.reload();
  });

  // The server is shared with the worker's other test files.
  test.afterEach(({ server }) =>
    rmSync(path.join(server.mediaDirectory, 'catalog'), {
      recursive: true,
      force: true,
    }),
  );

  test('displays the change', async ({ app }) => {
    await expect(app.getVisibleText(EDITED_NAME).first()).toBeVisible();
  });

  test('displays the change after another relaunch offline', async ({
    app,
    page,
  }) => {
    await app.getVisibleText(EDITED_NAME).first().waitFor();
    await app.changePreviewSettings({ isOffline: true });
    await page.route('**/api/**', route => route.abort());
    await page.reload();
    await app.getVisibleText('Needs connection').first().waitFor();
    await expect(app.getVisibleText(EDITED_NAME).first()).toBeVisible();
  });

  test('displays the new hero photo with its credit', async ({ app }) => {
    await expect(app.getVisibleText('Ann Author · CC BY 4.0')).toBeVisible();
  });

  test("displays the next photo's credit after a swipe", async ({
    app,
    page,
  }) => {
    await app.getButton('Next photo').scrollIntoViewIfNeeded();
    const firstSlide = page.getByLabel(`Photo: ${EDITED_NAME}`).nth(1);
    await firstSlide.hover({ position: { x: 330, y: 100 } });
    const { x, y } = await firstSlide.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + 100, { steps: 10 });
    await page.mouse.up();
    await expect(app.getVisibleText('Photo: Bob Author · CC0')).toBeVisible();
  });

  test("displays the next photo's credit after Next photo is pressed", async ({
    app,
  }) => {
    await app.pressButton('Next photo');
    await expect(app.getVisibleText('Photo: Bob Author · CC0')).toBeVisible();
  });
});
