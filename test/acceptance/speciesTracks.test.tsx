/** Acceptance tests of the Tracks section, Life size and the footprint gallery, offline. */
import { screen } from '@testing-library/react-native';
import { createPhotoFileName } from '../../src/services/journalPhotoService';
import { createTestEntry } from '../factories/journalEntry';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/renderApp';

function openRoute(name, params, records = {}) {
  return renderRoute(
    name,
    params,
    createTestDevice({ isOnline: false, ...records }),
  );
}

function createEntryWithPhoto(overrides) {
  const entry = createTestEntry(overrides);
  return { ...entry, photoUris: [createPhotoFileName(entry.id)] };
}

describe('Tracks section', () => {
  const redFox = { speciesId: 'vulpes-vulpes' };

  it('draws both feet', async () => {
    await openRoute('SpeciesDetail', redFox);
    expect(
      await screen.findAllByLabelText(/^Drawing of the (front|hind) print/),
    ).toHaveLength(2);
  });

  it('marks only the uncited size as approximate', async () => {
    await openRoute('SpeciesDetail', redFox);
    expect(await screen.findByText('50–70 mm long')).toBeOnTheScreen();
    expect(screen.getByText('approx. 42–58 mm long')).toBeOnTheScreen();
  });

  it('shows sizes in imperial units', async () => {
    await openRoute('SpeciesDetail', redFox, {
      settings: { unitSystem: 'imperial' },
    });
    expect(await screen.findByText('2–2.8 in long')).toBeOnTheScreen();
  });

  it('links to the cited source', async () => {
    await openRoute('SpeciesDetail', redFox);
    expect(
      await screen.findByRole('link', { name: 'Source: lauraswildworld.blog' }),
    ).toBeOnTheScreen();
  });

  it('opens Compare for a similar species', async () => {
    await openRoute('SpeciesDetail', redFox);
    await pressButton('Compare with Coyote');
    expect(await screen.findByText('Red Fox or Coyote?')).toBeOnTheScreen();
  });

  it('labels an inherited footprint as that of the family', async () => {
    await openRoute('SpeciesDetail', { speciesId: 'canis-simensis' });
    expect(
      await screen.findByText(/^A print typical of the dog family/i),
    ).toBeOnTheScreen();
  });

  it('describes a two-legged gait for a bird', async () => {
    await openRoute('SpeciesDetail', { speciesId: 'ardea-cinerea' });
    expect(
      await screen.findByText(/^Left and right prints alternate/),
    ).toBeOnTheScreen();
  });

  it('is absent for a whale', async () => {
    await openRoute('SpeciesDetail', { speciesId: 'balaenoptera-musculus' });
    await screen.findByRole('heading', { name: 'Conservation status' });
    expect(screen.queryByRole('heading', { name: 'Tracks' })).toBeNull();
  });
});

describe('Life size', () => {
  const coyote = { speciesId: 'canis-latrans' };

  it('asks for a calibration on first use', async () => {
    await openRoute('LifeSize', coyote);
    expect(
      screen.getByRole('heading', { name: 'Match a bank card' }),
    ).toBeOnTheScreen();
  });

  it('skips the calibration after a restart', async () => {
    const device = await openRoute('LifeSize', coyote);
    await pressButton('Done');
    await screen.findByLabelText(/^Drawing of the front print/);
    screen.unmount();
    await renderRoute('LifeSize', coyote, device);
    expect(
      await screen.findByLabelText(/^Drawing of the front print/),
    ).toBeOnTheScreen();
  });

  it('switches to the hind foot', async () => {
    await openRoute('LifeSize', coyote, { settings: { screenPointsPerMm: 6 } });
    await pressControl('radio', 'Hind');
    expect(
      await screen.findByLabelText(/^Drawing of the hind print/),
    ).toBeOnTheScreen();
  });
});

describe('footprint gallery', () => {
  const foxAndMallard = { speciesIds: ['vulpes-vulpes', 'anas-platyrhynchos'] };

  function findTiles() {
    return screen.findAllByRole('button', { name: /, .*(mm|photo)$/i });
  }

  it('shows only the listed species', async () => {
    await openRoute('FootprintGallery', foxAndMallard);
    expect(await findTiles()).toHaveLength(2);
  });

  it('filters by type', async () => {
    await openRoute('FootprintGallery', foxAndMallard);
    await pressControl('checkbox', 'Bird');
    expect(screen.getByRole('button', { name: /mm$/ })).toHaveAccessibleName(
      /^Mallard/,
    );
  });

  it('opens the species page from a drawing', async () => {
    await openRoute('FootprintGallery', foxAndMallard);
    await pressButton(/^Mallard, /);
    expect(await screen.findByText('Anas platyrhynchos')).toBeOnTheScreen();
  });

  it('includes a journal photo', async () => {
    await openRoute(
      'FootprintGallery',
      {},
      { journalEntries: [createEntryWithPhoto()] },
    );
    expect(
      await screen.findByRole('button', { name: 'Red Fox, Your photo' }),
    ).toBeOnTheScreen();
  });

  it('omits the journal photo of an animal without a footprint', async () => {
    const journalEntries = [
      createEntryWithPhoto(),
      createEntryWithPhoto({ speciesId: 'orcinus-orca' }),
    ];
    await openRoute('FootprintGallery', {}, { journalEntries });
    expect(
      await screen.findAllByRole('button', { name: /, Your photo$/ }),
    ).toHaveLength(1);
  });

  it('offers the full gallery when no listed species has a record', async () => {
    await openRoute('FootprintGallery', { speciesIds: ['orcinus-orca'] });
    await pressButton('Show all prints');
    expect((await findTiles()).length).toBeGreaterThan(2);
  });
});
