/** The preview's map style: Natural Earth countries in colors close to Mapbox's outdoors style. */
import { buildWorldOutline } from '../../publisher/ranges/buildWorldOutline';
import { worldOutlineChunkSchema } from '../../src/domain/ranges/rangeChunks';

export function buildMockMapStyle(): object {
  return {
    version: 8,
    sources: {
      countries: {
        type: 'geojson',
        data: worldOutlineChunkSchema.parse(buildWorldOutline()),
        attribution: 'Sample map · Natural Earth',
      },
    },
    layers: [
      {
        id: 'water',
        type: 'background',
        paint: { 'background-color': '#A5D1EC' },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'countries',
        paint: { 'fill-color': '#DCE8C4' },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'countries',
        paint: { 'line-color': '#93A386', 'line-width': 0.5 },
      },
    ],
  };
}
