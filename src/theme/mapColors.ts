/** Colors and stroke sizes of every map: the tile map, the outline map and the status PDF. */
import type { ThemeName } from '../types/settings';

export const RANGE_FILL_OPACITY = 0.3;

/** Points. */
export const MAP_SIZES = {
  rangeOutlineWidth: 1.2,
  markerRadius: 5,
  selectedMarkerRadius: 8,
  userPositionRadius: 6,
  markerStrokeWidth: 1.5,
  boundsPadding: 16,
};

/** For the tile map too, whose outdoors style is light in both themes. */
export const LIGHT_MAP_COLORS = {
  water: '#DDEBEF',
  land: '#F8F4E6',
  border: '#B3A88F',
  graticule: '#5A53451F',
  graticuleLabel: '#5A5345',
  range: '#FF7A00',
  rangeOutline: '#B34A00',
  marker: '#3B5A32',
  selectedMarker: '#D2600F',
  userPosition: '#1D6FD0',
  markerStroke: '#FFFFFF',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

export const OUTLINE_MAP_COLORS: Record<ThemeName, MapColors> = {
  daylight: LIGHT_MAP_COLORS,
  dark: {
    water: '#1B2E36',
    land: '#49553D',
    border: '#6F7D5E',
    graticule: '#E8DFD014',
    graticuleLabel: '#C2B8AA',
    range: '#FFA83D',
    rangeOutline: '#F2AE5A',
    marker: '#A9C492',
    selectedMarker: '#FFA83D',
    userPosition: '#62ADFF',
    markerStroke: '#15190F',
  },
};
