import { screen } from '@testing-library/react-native';
import {
  CARD_CORNERS_REFERENCE,
  createCustomReference,
  DEFAULT_REFERENCE,
} from '../../src/domain/ruler/references';
import { UNIDENTIFIED_SPECIES_ID } from '../../src/types/journal';
import {
  enterText,
  openStoredEntry,
  readStoredEntries,
  submitEntryForm,
} from '../support/journalActions';
import {
  createTestDevice,
  pressButton,
  pressControl,
} from '../support/renderApp';
import {
  dragMark,
  layOutCanvas,
  openRulerEditor,
  queryReading,
  tapPixels,
} from '../support/rulerActions';
import { createScene, listScenePixels } from '../support/rulerScenes';

const COIN_PIXELS = listScenePixels(createScene(DEFAULT_REFERENCE));
const selectedLocation = {
  source: 'town',
  name: 'Estes Park',
  coordinates: { lat: 40.377, lon: -105.522 },
  parkId: null,
};

async function enterCustomLength(text) {
  await pressButton(/^Change the scale/);
  await enterText('Known length', text);
  await pressButton('Use this length');
}

describe('acceptance check 8: measuring a footprint with a coin, offline', () => {
  let device;

  beforeEach(async () => {
    device = await openRulerEditor(
      createTestDevice({ isOnline: false, settings: { selectedLocation } }),
    );
    await tapPixels(COIN_PIXELS);
  });

  it.each(['Length 65 mm ±', 'Width 50 mm ±'])('shows %s', text => {
    expect(queryReading(text)).toBeOnTheScreen();
  });

  it('saves a journal entry with the values and the photo', async () => {
    await pressButton('Save');
    await screen.findByLabelText('Note');
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      {
        speciesId: UNIDENTIFIED_SPECIES_ID,
        source: 'ruler',
        printLengthMm: 65,
        printWidthMm: 50,
        photoUris: [expect.any(String)],
      },
    ]);
  });

  it('saves the species chosen from the ranking', async () => {
    await pressButton(/^Animals that fit/);
    await pressButton('Save as Coyote');
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      { speciesId: 'canis-latrans', printLengthMm: 65 },
    ]);
  });

  it('passes the size to the footprint key', async () => {
    await pressButton(/^Animals that fit/);
    await pressButton(/^Refine in the print key/);
    expect(await screen.findByText(/65 mm × 50 mm/)).toBeOnTheScreen();
  });

  it('removes the last mark on Undo', async () => {
    await pressButton('Undo');
    expect(screen.getByText('Tap the other side')).toBeOnTheScreen();
  });

  it('returns to the calibration on Clear', async () => {
    await pressButton('Clear');
    expect(screen.getByText('Tap one edge of the coin')).toBeOnTheScreen();
  });

  it('rescales the same marks for another coin', async () => {
    await pressButton(/^Change the scale/);
    await pressControl('radio', 'US penny');
    expect(queryReading('Length 52 mm')).toBeOnTheScreen();
  });
});

describe('dragging the heel mark 10 mm back', () => {
  const [, heelPixel] = createScene(DEFAULT_REFERENCE).pixels.length;
  const [, targetPixel] = createScene(DEFAULT_REFERENCE, 0, {
    length: 85,
    width: 50,
  }).pixels.length;

  beforeEach(async () => {
    await openRulerEditor();
    await tapPixels(COIN_PIXELS);
  });

  it('updates the length on release', async () => {
    await dragMark(heelPixel, targetPixel);
    expect(queryReading('Length 75 mm')).toBeOnTheScreen();
  });

  it('keeps the length when the system cancels the gesture', async () => {
    await dragMark(heelPixel, targetPixel, 'cancel');
    expect(queryReading('Length 65 mm')).toBeOnTheScreen();
  });
});

describe('calibration', () => {
  it('disables Save until every mark is set', async () => {
    await openRulerEditor();
    await tapPixels(COIN_PIXELS.slice(0, -1));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('shows a message for coincident marks', async () => {
    await openRulerEditor();
    await tapPixels([COIN_PIXELS[0], ...COIN_PIXELS]);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /scale points are too close/,
    );
  });

  it('corrects a tilt of 25 degrees with the corners of a card', async () => {
    await openRulerEditor();
    await pressButton(/^Change the scale/);
    await pressControl('radio', 'Card corners');
    await tapPixels(listScenePixels(createScene(CARD_CORNERS_REFERENCE, 25)));
    expect(queryReading('Length 65 mm')).toBeOnTheScreen();
  });

  it('measures with a custom length', async () => {
    await openRulerEditor();
    await enterCustomLength('10 cm');
    await tapPixels(listScenePixels(createScene(createCustomReference(100))));
    expect(queryReading('Length 65 mm')).toBeOnTheScreen();
  });

  it.each(['', '0', 'ten'])('rejects the custom length "%s"', async text => {
    await openRulerEditor();
    await enterCustomLength(text);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter/);
  });

  it('remembers the reference after a restart', async () => {
    const device = await openRulerEditor();
    await enterCustomLength('4 in');
    await readStoredEntries(device);
    screen.unmount();
    await openRulerEditor(device);
    expect(
      screen.getByRole('button', {
        name: 'Change the scale, Known length, 101.6 mm',
      }),
    ).toBeOnTheScreen();
  });

  it('shows readings in inches with imperial units', async () => {
    await openRulerEditor(
      createTestDevice({ settings: { unitSystem: 'imperial' } }),
    );
    await tapPixels(COIN_PIXELS);
    expect(queryReading('Length 2.56 in')).toBeOnTheScreen();
  });
});

describe('a reading above 400 mm', () => {
  beforeEach(async () => {
    await openRulerEditor();
    await enterCustomLength('160');
    await tapPixels(COIN_PIXELS);
  });

  it('shows "Check calibration"', () => {
    expect(screen.getByText('Check calibration')).toBeOnTheScreen();
  });

  it('can be saved', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

it('updates the journal entry whose photo is measured', async () => {
  const device = await openStoredEntry();
  await pressButton('Open photo 1');
  await pressButton(/^Measure/);
  await layOutCanvas();
  await tapPixels(COIN_PIXELS);
  await pressButton('Save');
  await screen.findByLabelText('Note');
  await submitEntryForm();
  expect(await readStoredEntries(device)).toMatchObject([
    {
      speciesId: 'vulpes-vulpes',
      printLengthMm: 65,
      photoUris: [expect.any(String)],
    },
  ]);
});
