import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderApp,
  renderRoute,
} from '../support/renderApp';

const PDF_RESPONSE = { statusCode: 200, body: '%PDF-1.5\n%%EOF\n' };

function createOfflineDevice(settings = {}) {
  return createTestDevice({ isOnline: false, settings });
}

function renderGuide(guideId, device = createOfflineDevice()) {
  return renderRoute('GuideDetail', { guideId }, device);
}

describe('the Guides tab, offline', () => {
  beforeEach(() => renderApp('/guides', createOfflineDevice()));

  async function enterQuery(query) {
    await fireEventAsync.changeText(
      await screen.findByLabelText('Search guides'),
      query,
    );
  }

  it.each([
    ['Pocket guides', 'Australia'],
    ['Tracking anatomy', 'The parts of a print'],
    ['Tips', 'Finding prints'],
  ])('lists the %s section', async (sectionLabel, expectedTitle) => {
    await pressControl('radio', sectionLabel);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens the first beginner step', async () => {
    await fireEventAsync.press(
      await screen.findByLabelText('Your first print'),
    );
    expect(await screen.findByText(/^Step 1 of \d+/)).toBeOnTheScreen();
  });

  it('finds a guide by a word in its text', async () => {
    await enterQuery('musth');
    expect(await screen.findByText(/bull in musth/)).toBeOnTheScreen();
  });

  it('returns to the sections from an empty search result', async () => {
    await enterQuery('zzzz');
    await pressButton('Show all guides');
    expect(await screen.findByText('Start here')).toBeOnTheScreen();
  });
});

describe('the reader, offline', () => {
  it('shows the reading time', async () => {
    await renderGuide('snow');
    expect(
      await screen.findByText(/^How to track · \d+ min read$/),
    ).toBeOnTheScreen();
  });

  it('describes a diagram to screen readers', async () => {
    await renderGuide('foot-postures');
    expect(
      await screen.findByRole('img', { name: /three hind legs/ }),
    ).toBeOnTheScreen();
  });

  it('converts lengths to imperial units', async () => {
    await renderGuide(
      'elephant-safety',
      createOfflineDevice({ unitSystem: 'imperial' }),
    );
    expect(await screen.findByText(/at least 55\syd away/)).toBeOnTheScreen();
  });

  it('opens a species link in the app', async () => {
    await renderGuide('foot-postures');
    await pressControl('link', 'wolf');
    expect(await screen.findByText('Canis lupus')).toBeOnTheScreen();
  });

  it('opens a link to another guide', async () => {
    await renderGuide('parts-of-a-print');
    await pressControl('link', 'well up the leg');
    expect(await screen.findByText('On the sole')).toBeOnTheScreen();
  });

  it('opens a link to a tool', async () => {
    await renderGuide('first-print');
    await pressControl('link', 'Print key');
    expect(await screen.findByText('Oval paw')).toBeOnTheScreen();
  });

  it('opens an https link in another app', async () => {
    const device = await renderGuide('red-list');
    await pressControl('link', 'Red List website');
    expect(device.linking.openUrl).toHaveBeenCalledWith(
      'https://www.iucnredlist.org',
    );
  });

  it('continues to the next beginner step', async () => {
    await renderGuide('first-print');
    await pressButton(/^Where and when to look/);
    expect(await screen.findByText(/^Step 2 of \d+/)).toBeOnTheScreen();
  });

  it('explains that a guide is missing from the catalog', async () => {
    await renderGuide('absent');
    expect(
      await screen.findByText('This guide is no longer available'),
    ).toBeOnTheScreen();
  });
});

describe('a pocket guide', () => {
  async function downloadLetterPdf() {
    const device = createTestDevice();
    device.fileSystem.handleDownload = async () => PDF_RESPONSE;
    await renderGuide('australia', device);
    await pressControl('radio', 'Letter');
    await pressButton('Download PDF');
    await screen.findByLabelText('PDF document');
    return device;
  }

  it('shows its species in the gallery', async () => {
    await renderGuide('australia');
    expect(await screen.findByText('Common Wombat')).toBeOnTheScreen();
  });

  it.each([
    ['metric', 'A4'],
    ['imperial', 'Letter'],
  ])('with %s units, selects %s paper', async (unitSystem, expectedLabel) => {
    await renderGuide('australia', createOfflineDevice({ unitSystem }));
    expect(
      await screen.findByRole('radio', { name: expectedLabel }),
    ).toBeChecked();
  });

  it('downloads the PDF for the chosen paper size', async () => {
    const device = await downloadLetterPdf();
    expect(device.fileSystem.downloadRequests[0].url).toMatch(
      /\/guides\/australia-letter\.[0-9a-f]+\.pdf$/,
    );
  });

  it('opens the saved paper size offline after a restart', async () => {
    const device = await downloadLetterPdf();
    screen.unmount();
    device.network.emitValue(false);
    await renderGuide('australia', device);
    await pressButton('Open PDF');
    expect(await screen.findByLabelText('PDF document')).toBeOnTheScreen();
  });
});

describe('a species page', () => {
  it('lists a guide that mentions the species', async () => {
    await renderApp('/species/orcinus-orca', createOfflineDevice());
    expect(
      await screen.findByText('What the Red List categories mean'),
    ).toBeOnTheScreen();
  });
});
