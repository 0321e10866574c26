/** Acceptance tests of the Parks list, favorites and directions. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Touchable from '../../src/components/common/Touchable';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

jest.mock('../../src/components/common/Touchable', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../src/components/common/Touchable').default,
  ),
}));

const KRUGER_FAVORITE_LABEL = 'Favorite Kruger National Park';
const KRUGER_ROW = 'Kruger National Park, South Africa · Africa';

async function findRowLabels() {
  const rows = await screen.findAllByRole('button', { name: / · / });
  return rows.map(row => row.props.accessibilityLabel);
}

describe('acceptance check 10: a favorite survives a restart', () => {
  it('lists the park under the favorites filter', async () => {
    const device = await renderApp('/parks/za-kruger');
    await pressControl('checkbox', KRUGER_FAVORITE_LABEL);
    await waitFor(() =>
      expect([...device.keyValueStorage.values.keys()].join()).toContain(
        'za-kruger',
      ),
    );
    screen.unmount();

    await renderApp('/parks', device);
    await pressControl('checkbox', 'Favorites');
    expect(await findRowLabels()).toEqual([KRUGER_ROW]);
  });

  it('shows the empty state when the last favorite is removed', async () => {
    const favorites = [
      { parkId: 'za-kruger', addedAt: '2025-01-05T10:00:00Z' },
    ];
    await renderApp('/parks', createTestDevice({ favorites }));
    await pressControl('checkbox', 'Favorites');
    await pressControl('checkbox', KRUGER_FAVORITE_LABEL);
    expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: the continent filter and directions', () => {
  it('lists only African parks for Africa', async () => {
    await renderApp('/parks');
    await pressControl('radio', 'Africa');
    expect(
      (await findRowLabels()).filter(label => !label.endsWith(' · Africa')),
    ).toEqual([]);
  });

  it('opens the chosen map app at the park’s coordinates', async () => {
    const device = await renderApp('/parks/ke-samburu');
    await pressButton('Directions');
    await pressControl('link', 'Waze');
    expect(device.linking.openUrl).toHaveBeenCalledWith(
      'waze://?ll=0.62,37.53&navigate=yes',
    );
  });

  it('offers the platform’s own map link', async () => {
    await renderApp('/parks/ke-samburu');
    await pressButton('Directions');
    const name = Platform.select({
      ios: 'Apple Maps',
      android: 'Another map app',
    });
    expect(await screen.findByRole('link', { name })).toBeOnTheScreen();
  });

  it.each([
    ['is not installed', async () => false],
    ['cannot be probed', () => Promise.reject(new Error('undeclared scheme'))],
  ])('omits a map app that %s', async (_description, probeUrl) => {
    const device = await renderApp('/parks/ke-samburu');
    device.linking.canOpenUrl.mockImplementation(probeUrl);
    await pressButton('Directions');
    await screen.findByRole('link', { name: 'Google Maps' });
    expect(screen.queryByRole('link', { name: 'Waze' })).toBeNull();
  });
});

describe('the Parks list', () => {
  it('searches offline', async () => {
    await renderApp('/parks', createTestDevice({ isOnline: false }));
    fireEvent.changeText(
      screen.getByLabelText('Search parks or countries'),
      'kruger',
    );
    expect(await findRowLabels()).toEqual([KRUGER_ROW]);
  });

  it('restores the list with Clear filters', async () => {
    await renderApp('/parks');
    const [firstLabel] = await findRowLabels();
    fireEvent.changeText(
      screen.getByLabelText('Search parks or countries'),
      'qqqqqq',
    );
    await pressButton('Clear filters');
    expect((await findRowLabels())[0]).toBe(firstLabel);
  });
});

describe('field case: a favorite toggled in a list of thousands', () => {
  it('re-renders only that row’s control', async () => {
    await renderApp('/parks');
    const favoriteToggle = await screen.findByRole('checkbox', {
      name: 'Favorite Acadia National Park',
    });
    Touchable.mockClear();
    fireEvent.press(favoriteToggle);
    expect(Touchable.mock.calls.map(([props]) => props['aria-label'])).toEqual([
      'Favorite Acadia National Park',
    ]);
  });
});
