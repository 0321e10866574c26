/** Tests the Nearby screen around the device, a park and a searched location. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  createTestDevice,
  pressButton,
  renderApp,
  renderRoute,
} from '../support/renderApp';

const DISTANCE_ROW = / (km|mi) · /;

function createLocatedDevice(result, records) {
  const device = createTestDevice(records);
  device.geolocation.getCurrentPosition.mockResolvedValue(result);
  return device;
}

function renderNearbyAt(coordinates, records) {
  return renderRoute(
    'NearbyParks',
    {},
    createLocatedDevice({ status: 'located', coordinates }, records),
  );
}

function createLocationSettings(source) {
  return {
    selectedLocation: {
      source,
      name: 'Hajnówka',
      coordinates: { lat: 52.74, lon: 23.75 },
      parkId: null,
    },
  };
}

async function findFirstRowLabel() {
  const [row] = await screen.findAllByRole('button', { name: DISTANCE_ROW });
  return row.props.accessibilityLabel;
}

async function searchForLocation(query, resultName) {
  await pressButton('Search for a place');
  fireEvent.changeText(
    await screen.findByLabelText('Search a town or park'),
    query,
  );
  await pressButton(resultName);
}

describe('Nearby parks', () => {
  it('lists the park nearest to the device first', async () => {
    await renderApp('/parks');
    await pressButton('Nearby');
    expect(await findFirstRowLabel()).toMatch(
      /^Rocky Mountain National Park, \d+ km/,
    );
  });

  it('omits the park that it is centered on', async () => {
    await renderRoute('NearbyParks', { parkId: 'us-yellowstone' });
    expect(await findFirstRowLabel()).toMatch(/^Grand Teton/);
  });

  it('does not request the position when a town is selected', async () => {
    const device = await renderRoute(
      'NearbyParks',
      {},
      createTestDevice({ settings: createLocationSettings('town') }),
    );
    await findFirstRowLabel();
    expect(device.geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('labels a stored position that could not be refreshed', async () => {
    await renderRoute(
      'NearbyParks',
      {},
      createLocatedDevice(
        { status: 'timeout' },
        { settings: createLocationSettings('device') },
      ),
    );
    expect(
      await screen.findByText('Showing your last known position'),
    ).toBeOnTheScreen();
  });

  it('keeps a searched location when the position arrives later', async () => {
    let resolvePosition;
    await renderRoute(
      'NearbyParks',
      {},
      createLocatedDevice(new Promise(resolve => (resolvePosition = resolve))),
    );
    await searchForLocation('kruger', /^Kruger National Park/);
    await act(async () =>
      resolvePosition({
        status: 'located',
        coordinates: { lat: 40, lon: -105 },
      }),
    );
    expect(await findFirstRowLabel()).toMatch(/^Kruger/);
  });

  it('names the nearest park when none is in range', async () => {
    await renderNearbyAt({ lat: -33, lon: -110 });
    await screen.findByText('No parks within 500 km');
    expect(await findFirstRowLabel()).toMatch(/^Rapa Nui National Park/);
  });

  it('uses miles for imperial units', async () => {
    await renderNearbyAt(
      { lat: 40, lon: -105 },
      { settings: { unitSystem: 'imperial' } },
    );
    expect(await screen.findByText(/parks within 311 mi$/)).toBeOnTheScreen();
  });

  it('opens a full-screen map that pans and zooms', async () => {
    await renderNearbyAt({ lat: 40, lon: -105 });
    await pressButton('Open full-screen map');
    const maps = await screen.findAllByLabelText('Tile map', {
      includeHiddenElements: true,
    });
    expect(maps.map(map => map.props.isInteractive)).toEqual([false, true]);
  });

  it('shows an information panel for a pressed marker', async () => {
    await renderNearbyAt({ lat: 40, lon: -105 });
    fireEvent(
      await screen.findByLabelText('Tile map', { includeHiddenElements: true }),
      'markerPress',
      'us-badlands',
    );
    expect(
      within(screen.getByLabelText('Selected park')).getByText(
        'Badlands National Park',
      ),
    ).toBeOnTheScreen();
  });
});

describe('field case: location permission is denied', () => {
  beforeEach(async () => {
    await renderRoute(
      'NearbyParks',
      {},
      createLocatedDevice({ status: 'denied' }),
    );
    await screen.findByText(/^Location access is off/);
  });

  it('shows no map', () => {
    expect(
      screen.queryByLabelText(/map/i, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('centers on a searched town', async () => {
    await searchForLocation('nairobi', /^Nairobi, /);
    expect(await findFirstRowLabel()).toMatch(/^Nairobi National Park/);
  });
});

describe('field case: a real latitude of 0', () => {
  it('is accepted as a position', async () => {
    await renderNearbyAt({ lat: 0, lon: 36.9 });
    expect(await findFirstRowLabel()).toMatch(/^Ol Pejeta Conservancy/);
  });
});
