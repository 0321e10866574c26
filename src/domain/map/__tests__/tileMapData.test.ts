import { clampMercatorBounds, createPointFeatures } from '../tileMapData';

const coordinates = { lat: -24, lon: 31 };

describe('createPointFeatures', () => {
  it('assigns each point its kind', () => {
    const features = createPointFeatures({
      markers: [
        { id: 'first', coordinates },
        { id: 'second', coordinates },
      ],
      selectedMarkerId: 'second',
      userCoordinates: coordinates,
    });
    expect(features.map(feature => feature.properties.kind)).toEqual([
      'marker',
      'selectedMarker',
      'userPosition',
    ]);
  });

  it('orders a position as longitude, then latitude', () => {
    const [feature] = createPointFeatures({ userCoordinates: coordinates });
    expect(feature.geometry.coordinates).toEqual([31, -24]);
  });
});

describe('clampMercatorBounds', () => {
  it('limits only the latitudes', () => {
    expect(
      clampMercatorBounds({ west: 170, south: -90, east: 190, north: 90 }),
    ).toEqual({ west: 170, south: -85, east: 190, north: 85 });
  });
});
