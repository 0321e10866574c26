/** Colors of the drawn artwork: the emblem, habitat tints and landscape palettes. */
import type { Landscape, LandscapeColorRole } from '../types/drawing';
import type { ThemeName } from '../types/settings';
import type { Habitat } from '../types/species';

type HabitatColors = Record<
  Habitat | 'unknown',
  { background: string; accent: string }
>;

export const EMBLEM_COLORS = { background: '#2C4A33', foreground: '#E3CBA8' };

export const HABITAT_COLORS: Record<ThemeName, HabitatColors> = {
  dark: {
    forest: { background: '#24422F', accent: '#93BC8A' },
    grassland: { background: '#4B4523', accent: '#CDC071' },
    desert: { background: '#573A24', accent: '#E2A468' },
    mountain: { background: '#3B4049', accent: '#AAB4C6' },
    wetland: { background: '#214542', accent: '#84C0B2' },
    marine: { background: '#1F3B52', accent: '#84B4D6' },
    polar: { background: '#364C58', accent: '#BAD8E4' },
    farmland: { background: '#3D4A26', accent: '#B2C47A' },
    unknown: { background: '#3A4531', accent: '#A5B68F' },
  },
  daylight: {
    forest: { background: '#CFE0C3', accent: '#3F6B42' },
    grassland: { background: '#EBE0AE', accent: '#7A6A22' },
    desert: { background: '#F1D5B0', accent: '#9A5A26' },
    mountain: { background: '#D8DBE0', accent: '#56617A' },
    wetland: { background: '#C7E1D8', accent: '#2E6E64' },
    marine: { background: '#C6DDEB', accent: '#2F6489' },
    polar: { background: '#E0EDF1', accent: '#4C7588' },
    farmland: { background: '#DEE5B9', accent: '#5E7029' },
    unknown: { background: '#DDE0C8', accent: '#5A6B45' },
  },
};

const TRANSLUCENT_COLORS = { cloud: '#FFFBEF66', shadow: '#1B2A4438' };

/** Like photos, landscapes are the same in both themes. */
export const LANDSCAPE_COLORS: Record<
  Landscape,
  Record<LandscapeColorRole, string>
> = {
  savanna: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#C9773C',
    skyBottom: '#F4CF86',
    sun: '#FCEDC0',
    far: '#C58A58',
    middle: '#B07B3A',
    near: '#83582A',
    foreground: '#33240F',
    water: '#F1D193',
    highlight: '#FBE3AE',
  },
  rainforest: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#7FAFA0',
    skyBottom: '#E4EBC4',
    sun: '#FAF7DA',
    far: '#86B198',
    middle: '#508A66',
    near: '#2B6244',
    foreground: '#112F20',
    water: '#B9DACB',
    highlight: '#F0F6E2',
  },
  forest: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#8FB0A8',
    skyBottom: '#F0E2B6',
    sun: '#FCF4D6',
    far: '#93AB90',
    middle: '#62845F',
    near: '#3A5C3F',
    foreground: '#182D1F',
    water: '#BBD3C5',
    highlight: '#F8F1D8',
  },
  mountain: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#5F88A8',
    skyBottom: '#EBD7BB',
    sun: '#FCF1D5',
    far: '#73829C',
    middle: '#526B78',
    near: '#35524D',
    foreground: '#172A24',
    water: '#A3C2CB',
    highlight: '#F7F4EC',
  },
  desert: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#7BA3AE',
    skyBottom: '#F7DAA6',
    sun: '#FFF5D8',
    far: '#CB906C',
    middle: '#E0A560',
    near: '#C17C40',
    foreground: '#60321A',
    water: '#A9C9C4',
    highlight: '#FCEBC8',
  },
  wetland: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#7C9FA4',
    skyBottom: '#F3DDAE',
    sun: '#FDF3D0',
    far: '#8CA38B',
    middle: '#62825F',
    near: '#456646',
    foreground: '#1A2F23',
    water: '#92B6AE',
    highlight: '#F6EFD2',
  },
  coast: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#5F9BBB',
    skyBottom: '#F1E4C4',
    sun: '#FFF7DC',
    far: '#89A5AA',
    middle: '#948670',
    near: '#E2C896',
    foreground: '#3C5643',
    water: '#3B8498',
    highlight: '#F3F7EE',
  },
  grassland: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#6FA2C0',
    skyBottom: '#EDEBCB',
    sun: '#FFF9DE',
    far: '#A3B594',
    middle: '#B0B062',
    near: '#808F42',
    foreground: '#39481F',
    water: '#B5D2D2',
    highlight: '#FBFAEE',
  },
  tundra: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#7988A6',
    skyBottom: '#F0D4BC',
    sun: '#FDF0DA',
    far: '#8F93A8',
    middle: '#9A8A62',
    near: '#8D5C3C',
    foreground: '#3B2D27',
    water: '#C3CFD8',
    highlight: '#F6F1EC',
  },
  polar: {
    ...TRANSLUCENT_COLORS,
    skyTop: '#44678F',
    skyBottom: '#E6D8D6',
    sun: '#FFF3E0',
    far: '#A6BED4',
    middle: '#BBD7E4',
    near: '#DCEAF0',
    foreground: '#7FA7BF',
    water: '#2F5A78',
    highlight: '#F8FBFC',
  },
};
