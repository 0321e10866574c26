import { screen, waitFor } from '@testing-library/react-native';
import { DAYLIGHT_COLORS } from '../../src/theme/colors';
import {
  createTestEntry,
  createTestEntryWithPhotos,
} from '../factories/journalEntry';
import { createStoredValues } from '../factories/storedValues';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderApp,
  renderRoute,
} from '../support/renderApp';
import { readPhotoTexts } from '../support/testStore';

/** The journal list stays mounted underneath Settings. */
const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function openSettings() {
  const journalEntries = [
    createTestEntry({ printLengthMm: 50.8, printWidthMm: 25.4 }),
  ];
  const device = await renderApp(
    '/journal',
    createTestDevice({ journalEntries }),
  );
  await pressButton('Settings');
  return device;
}

describe('Settings', () => {
  it('applies imperial units to other screens', async () => {
    await openSettings();
    await pressControl('radio', 'Imperial');
    expect(
      await screen.findByText('2 × 1 in', INCLUDING_HIDDEN),
    ).toBeOnTheScreen();
  });

  it('applies the daylight theme to other screens', async () => {
    await openSettings();
    await pressControl('radio', 'Daylight');
    expect(await screen.findByText('Red Fox', INCLUDING_HIDDEN)).toHaveStyle({
      color: DAYLIGHT_COLORS.text,
    });
  });

  it('shows the storage that the journal uses', async () => {
    await openSettings();
    expect(
      await screen.findByText('1 note · 0 photos · 1 KB'),
    ).toBeOnTheScreen();
  });

  it('shows the app and catalog versions', async () => {
    await openSettings();
    expect(
      await screen.findByText(/^Pugmark 1\.0\.0 · Catalog \d+$/),
    ).toBeOnTheScreen();
  });

  it('names each third-party recipient on the Privacy page', async () => {
    await openSettings();
    await pressButton(/^Privacy/);
    expect(
      await screen.findAllByText(
        /^(Mapbox|Open-Meteo|Xeno-canto|YouTube), when/,
      ),
    ).toHaveLength(4);
  });

  it('opens the URL of a credit', async () => {
    const device = await openSettings();
    await pressButton('Credits and licences');
    await pressControl('link', /^GeoNames/);
    expect(device.linking.openUrl).toHaveBeenCalledWith(
      'https://www.geonames.org/',
    );
  });
});

describe('Clear downloads', () => {
  async function renderWithDownloadedPdf(device = createTestDevice()) {
    const { fileSystem } = device;
    const pdfPath = `${fileSystem.documentDirectory}/pdfs/guide.pdf`;
    fileSystem.writeFile(pdfPath, '%PDF-');
    await renderRoute('Settings', undefined, device);
    await screen.findByText('1 PDF · 1 KB');
    return { ...device, pdfPath };
  }

  it('deletes the downloaded PDFs', async () => {
    const { fileSystem, pdfPath } = await renderWithDownloadedPdf();
    await pressButton('Clear downloads');
    await waitFor(() => expect(fileSystem.listPaths()).not.toContain(pdfPath));
  });

  it('updates the storage figures', async () => {
    await renderWithDownloadedPdf();
    await pressButton('Clear downloads');
    expect(await screen.findByText('0 PDFs · 0 KB')).toBeOnTheScreen();
  });

  it('keeps the PDFs when the confirmation is declined', async () => {
    const { dialog, fileSystem, pdfPath } = await renderWithDownloadedPdf();
    dialog.requestConfirmation.mockResolvedValue(false);
    await pressButton('Clear downloads');
    expect(fileSystem.listPaths()).toContain(pdfPath);
  });

  it('keeps the journal photos', async () => {
    const device = createTestDevice();
    const entry = createTestEntryWithPhotos(device.fileSystem, [
      'photo content',
    ]);
    await device.keyValueStorage.setMany(
      createStoredValues({ journalEntries: [entry] }),
    );
    await renderWithDownloadedPdf(device);
    await pressButton('Clear downloads');
    await screen.findByText('0 PDFs · 0 KB');
    expect(readPhotoTexts(device.fileSystem, entry.photoUris)).toEqual([
      'photo content',
    ]);
  });
});
