import sharp from 'sharp';
import { FakeIdentifier } from '../../dev/server/FakeIdentifier';
import { createGeotaggedPhotoFile } from '../factories/geotaggedPhoto';
import { expect, test } from './support/fixtures';

test.describe('acceptance check 4: scanning a footprint with the camera', () => {
  test.use({ permissions: ['camera'] });

  test.beforeEach(async ({ app }) => {
    await app.launchApp('/identify');
    await app.pressButton('Scan print');
    await app.pressButton('Take photo');
    await app.pressButton('Print');
  });

  test('shows three candidates with percentages', async ({ app }) => {
    await expect(app.getButton(/, \d+%/)).toHaveCount(3);
  });

  test('opens the species page of a tapped candidate', async ({ app }) => {
    await app.pressButton('Red Fox, 12%');
    await expect(
      app.page.getByRole('heading', { name: 'Red Fox' }).first(),
    ).toBeVisible();
  });

  test('keeps the chosen candidate in the journal after a restart', async ({
    app,
    page,
  }) => {
    await app.pressButton('Save to journal: Red Fox');
    await app.pressButton('Save');
    await app.getVisibleText(/^Saved/).waitFor();
    await page.goto('/journal');
    await expect(app.getButton(/^Red Fox,/)).toBeVisible();
  });
});

test.describe('acceptance check 5: camera permission denied', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp('/identify');
    await app.pressButton('Scan print');
  });

  test('explains why the camera is needed', async ({ app }) => {
    await expect(app.getVisibleText('Camera access is off')).toBeVisible();
  });

  test('offers Settings', async ({ app }) => {
    await expect(app.getButton('Open Settings')).toBeVisible();
  });

  test('offers the gallery', async ({ app }) => {
    await expect(app.getButton('Choose from gallery')).toBeVisible();
  });
});

test.describe('acceptance check 6: gallery photo while offline', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp('/identify');
    await app.disconnectNetwork();
  });

  test('suggests Quick identify', async ({ app }) => {
    await app.pressButton('Photo from gallery');
    await expect(
      app.getVisibleText(
        'Identification needs a connection; try Quick identify',
      ),
    ).toBeVisible();
  });

  test('sends no request', async ({ app, page }) => {
    const requestedUrls = [];
    page.on('request', request => requestedUrls.push(request.url()));
    await app.pressButton('Photo from gallery');
    await app.getButton(/^Save a photo for later/).waitFor();
    expect(requestedUrls).toEqual([]);
  });
});

test.describe('uploading a 4000 x 3000 photo with EXIF orientation 6 and a GPS tag', () => {
  let uploadedMetadata;

  test.beforeEach(async ({ app, server }) => {
    const { realIdentifier } = server.identifier;
    server.identifier.scenario = 'real';
    server.identifier.realIdentifier = Object.assign(new FakeIdentifier(), {
      async identifyImage({ image }) {
        uploadedMetadata = await sharp(image).metadata();
        return [];
      },
    });
    await app.launchApp('/identify');
    await app.chooseFiles(
      'Photo from gallery',
      await createGeotaggedPhotoFile(4000, 3000),
    );
    await app.pressButton('Animal');
    await app.getButton('Adjust the frame').waitFor();
    server.identifier.realIdentifier = realIdentifier;
  });

  test('sends an upright 960 x 1280 JPEG', () => {
    expect(uploadedMetadata).toMatchObject({
      format: 'jpeg',
      width: 960,
      height: 1280,
    });
  });

  test('sends no EXIF data', () => {
    expect(uploadedMetadata.exif).toBeUndefined();
  });
});
