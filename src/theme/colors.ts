/** Color roles of the dark woodland theme and its daylight counterpart. */
import type { IucnStatus } from '../types/species';

export const DARK_COLORS = {
  page: '#1A1E16',
  card: '#2A2F22',
  raised: '#343A2C',
  hairline: '#3D3428',
  keyFigurePanel: '#1E3A2B',
  primary: '#4A6741',
  onPrimary: '#FFFFFF',
  highlight: '#9AB085',
  heading: '#C4A882',
  artwork: '#D4B896',
  controlBorder: '#7A5C3E',
  text: '#E8DFD0',
  secondaryText: '#B0A596',
  error: '#E88F86',
  warningText: '#DFA052',
  warningFill: '#D4913D',
  onWarningFill: '#1A1E16',
  successText: '#86B877',
  scrim: '#000000A6',
  translucentPanel: '#1A1E16EB',
  viewfinder: '#000000',
  onViewfinder: '#FFFFFF',
};

export type ColorRole = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorRole, string>;

export const DAYLIGHT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  page: '#F4EFE3',
  card: '#FFFCF5',
  raised: '#EAE3D1',
  hairline: '#D6CBB4',
  keyFigurePanel: '#DFE9D3',
  highlight: '#3B5A32',
  heading: '#65471F',
  artwork: '#4D3A24',
  controlBorder: '#977A55',
  text: '#1F241A',
  secondaryText: '#5A5345',
  error: '#A1281D',
  warningText: '#80490A',
  successText: '#2F6420',
  translucentPanel: '#F4EFE3F2',
};

/** The Red List's category colors, with a text color that keeps 4.5:1 contrast. */
export const IUCN_STATUS_COLORS: Record<
  IucnStatus,
  { fill: string; text: string }
> = {
  LC: { fill: '#60C659', text: '#1A1E16' },
  NT: { fill: '#CCE226', text: '#1A1E16' },
  VU: { fill: '#F9E814', text: '#1A1E16' },
  EN: { fill: '#FC7F3F', text: '#1A1E16' },
  CR: { fill: '#D81E05', text: '#FFFFFF' },
  EW: { fill: '#542344', text: '#FFFFFF' },
  EX: { fill: '#000000', text: '#FFFFFF' },
  DD: { fill: '#D1D1C6', text: '#1A1E16' },
  NE: { fill: '#FFFFFF', text: '#1A1E16' },
};
