import { screen } from '@testing-library/react-native';
import { DAYLIGHT_COLORS } from '../../src/theme/colors';
import { createTestEntry } from '../factories/journalEntry';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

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
