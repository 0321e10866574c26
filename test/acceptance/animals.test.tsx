import { fireEvent, screen } from '@testing-library/react-native';
import { loadSpeciesIndex } from '../../src/services/speciesService';
import { openBundledCatalog } from '../support/bundledCatalog';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

const SPECIES_ROW_NAME = /, (Mammal|Bird|Reptile|Amphibian|Fish|Insect|Other)/;

async function applyFilters(...labels) {
  await renderApp();
  await pressButton('Filters');
  for (const label of labels) {
    await pressControl('checkbox', label);
  }
  await pressButton('Show animals');
}

async function listRowLabels() {
  const rows = await screen.findAllByRole('button', { name: SPECIES_ROW_NAME });
  return rows.map(row => row.props.accessibilityLabel);
}

describe('acceptance check 2: filtering by carnivore and Endangered', () => {
  beforeEach(() => applyFilters('Carnivore', 'Endangered'));

  it('labels every row Endangered', async () => {
    const statusLabels = (await listRowLabels()).map(label =>
      label.split(', ').at(-1),
    );
    expect(new Set(statusLabels)).toEqual(new Set(['Endangered']));
  });

  it('lists only carnivores', async () => {
    const { species } = await loadSpeciesIndex(openBundledCatalog());
    const diets = (await listRowLabels()).map(
      label =>
        species.find(({ commonName }) => label.startsWith(`${commonName},`))
          .diet,
    );
    expect(new Set(diets)).toEqual(new Set(['carnivore']));
  });
});

describe('acceptance check 3: filters that match nothing', () => {
  beforeEach(() => applyFilters('Insect', 'Extinct'));

  it('shows "No animals match"', async () => {
    expect(await screen.findByText('No animals match')).toBeOnTheScreen();
  });

  it('restores the full list on Clear filters', async () => {
    await pressButton('Clear filters');
    expect(
      await screen.findByRole('button', { name: /^Aardvark,/ }),
    ).toBeOnTheScreen();
  });
});

describe('Near me', () => {
  it('omits a species whose range is on another continent', async () => {
    await renderApp();
    await pressControl('checkbox', 'Near me');
    await pressButton('Use my position');
    fireEvent.changeText(
      await screen.findByLabelText('Search animals'),
      'aardvark',
    );
    expect(await screen.findByText('No animals match')).toBeOnTheScreen();
  });

  it('suggests the search when location permission is denied', async () => {
    const device = await renderApp();
    device.geolocation.getCurrentPosition.mockResolvedValue({
      status: 'denied',
    });
    await pressControl('checkbox', 'Near me');
    await pressButton('Use my position');
    expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
  });
});

describe('first launch', () => {
  it('opens the Animals list on Start exploring', async () => {
    await renderApp(
      '/animals',
      createTestDevice({ settings: { hasCompletedOnboarding: false } }),
    );
    await pressButton('Start exploring');
    expect(await screen.findByLabelText('Search animals')).toBeOnTheScreen();
  });
});
