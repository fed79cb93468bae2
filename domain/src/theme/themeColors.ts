export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0B1117',
  card: '#151D26',
  control: '#1F2A36',
  divider: '#2A3745',
  foreground: '#F3F8FB',
  foregroundMuted: '#9DB0C0',
  accent: '#5FE3FF',
  onAccent: '#06202A',
  link: '#5FE3FF',
  positive: '#35D07F',
  danger: '#FF8A80',
  dangerBackground: '#3D1B1A',
  noticeBackground: '#3A2F10',
  /** A control that floats over the map. */
  floating: '#1F2A36',
  chartBar: '#2F7F96',
  switchTrackOn: '#1596B8',
  switchTrackOff: '#3B4A5A',
  switchThumb: '#FFFFFF',
  star: '#FFB020',
  heart: '#FF6B5E',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorToken = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: '#FFFFFF',
  card: '#F1F5F8',
  control: '#E5ECF1',
  divider: '#D8E1E8',
  foreground: '#0E1A24',
  foregroundMuted: '#526575',
  link: '#00698A',
  positive: '#0B7A43',
  danger: '#A3231A',
  dangerBackground: '#FFE1DE',
  noticeBackground: '#FFF4D6',
  floating: '#FFFFFF',
  chartBar: '#7AD0E8',
  switchTrackOn: '#00698A',
  switchTrackOff: '#B7C3CD',
  star: '#E89B00',
  heart: '#F0483A',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
