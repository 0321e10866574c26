import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createTestDevice,
  pressButton,
  renderApp,
  renderRoute,
} from '../support/renderApp';

async function renderRangeMap(device = createTestDevice()) {
  await renderRoute(
    'RangeMap',
    { speciesId: 'lemur-catta', commonName: 'Ring-tailed Lemur' },
    device,
  );
  const map = await screen.findByRole('img', { name: /^Range map/ });
  fireEvent(map, 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  return device;
}

function queryTileMap() {
  return screen.queryByLabelText('Tile map', { includeHiddenElements: true });
}

/** Only the outline map has zoom buttons. */
function queryOutlineMapControl() {
  return screen.queryByRole('button', { name: 'Zoom in' });
}

describe('the range map', () => {
  it('passes the range to the tile map', async () => {
    await renderRangeMap();
    expect(queryTileMap().props.rangeGeometry.coordinates).not.toHaveLength(0);
  });

  it('shows the outline map while tiles load', async () => {
    await renderRangeMap();
    expect(queryOutlineMapControl()).toBeOnTheScreen();
  });

  it('removes the outline map once tiles have loaded', async () => {
    await renderRangeMap();
    fireEvent(queryTileMap(), 'load');
    expect(queryOutlineMapControl()).toBeNull();
  });

  it('shows "Needs connection" when tiles are rejected', async () => {
    await renderRangeMap();
    fireEvent(queryTileMap(), 'error');
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('ignores a tile error after loading', async () => {
    await renderRangeMap();
    fireEvent(queryTileMap(), 'load');
    fireEvent(queryTileMap(), 'error');
    expect(screen.queryByText('Needs connection')).toBeNull();
  });

  it('shows "Needs connection" in a build without a Mapbox token', async () => {
    await renderRangeMap({ ...createTestDevice(), MapView: null });
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('mounts no tile map offline', async () => {
    await renderRangeMap(createTestDevice({ isOnline: false }));
    expect(queryTileMap()).toBeNull();
  });

  it('mounts the tile map when the connection returns', async () => {
    const device = await renderRangeMap(createTestDevice({ isOnline: false }));
    await act(async () => device.network.emitValue(true));
    expect(queryTileMap()).not.toBeNull();
  });

  it('opens an interactive map from the species page', async () => {
    await renderApp('/species/lemur-catta');
    await pressButton('Open full-screen map');
    await screen.findByRole('img', { name: /^Range map/ });
    const tileMaps = screen.getAllByLabelText('Tile map', {
      includeHiddenElements: true,
    });
    expect(tileMaps.map(map => map.props.isInteractive)).toEqual([false, true]);
  });

  it('is absent for a domestic animal', async () => {
    await renderApp('/species/canis-familiaris');
    await screen.findByRole('button', { name: 'Status PDF' });
    expect(screen.queryByRole('heading', { name: 'Range' })).toBeNull();
  });
});
