export const THEME_NAMES = ['light', 'dark', 'red'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

const dark = {
  background: '#0A0A0A',
  surface: '#171717',
  control: '#262626',
  controlOutline: '#262626',
  field: '#000000',
  border: '#2A2A2A',
  /** Outlines a filled surface that has too little contrast without it. */
  surfaceOutline: '#171717',
  text: '#FAFAFA',
  muted: '#A3A3A3',
  /** Ticks and rules; never text. */
  faint: '#5C5C5C',
  accent: '#22C55E',
  accentDim: '#1F5C36',
  primary: '#166534',
  primaryOutline: '#166534',
  danger: '#991B1B',
  dangerOutline: '#991B1B',
  /** Labels on primary and danger. */
  onFill: '#FFFFFF',
  warning: '#F59E0B',
  error: '#F87171',
  ripple: '#FFFFFF24',
  selection: '#22C55E55',
  backdrop: '#000000B8',
  toast: '#333333',
  onToast: '#FAFAFA',
};

export type Palette = typeof dark;
export type ColorToken = keyof Palette;

const light: Palette = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  control: '#E5E5E5',
  controlOutline: '#E5E5E5',
  field: '#FFFFFF',
  border: '#D9D9D9',
  surfaceOutline: '#FFFFFF',
  text: '#0A0A0A',
  muted: '#595959',
  faint: '#A3A3A3',
  accent: '#15803D',
  accentDim: '#9CCBAD',
  primary: '#166534',
  primaryOutline: '#166534',
  danger: '#B91C1C',
  dangerOutline: '#B91C1C',
  onFill: '#FFFFFF',
  warning: '#B45309',
  error: '#B91C1C',
  ripple: '#0000001F',
  selection: '#15803D44',
  backdrop: '#00000080',
  toast: '#262626',
  onToast: '#FAFAFA',
};

/** Green and blue are 0 in every value. */
const red: Palette = {
  background: '#000000',
  surface: '#0D0000',
  control: '#160000',
  controlOutline: '#5C0000',
  field: '#000000',
  border: '#420000',
  surfaceOutline: '#420000',
  text: '#FF0000',
  muted: '#F00000',
  faint: '#700000',
  accent: '#FF0000',
  accentDim: '#7A0000',
  primary: '#2A0000',
  primaryOutline: '#FF0000',
  danger: '#330000',
  dangerOutline: '#FF0000',
  onFill: '#FF0000',
  warning: '#FF0000',
  error: '#FF0000',
  ripple: '#FF000033',
  selection: '#FF000055',
  backdrop: '#000000CC',
  toast: '#260000',
  onToast: '#FF0000',
};

export const PALETTES: Record<ThemeName, Palette> = { light, dark, red };
