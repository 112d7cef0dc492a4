import type { TextStyle } from 'react-native';
import type { ThemeName } from '../../store/preferencesStore';

const darkColors = {
  background: '#1a1a2e',
  surface: '#16213e',
  card: '#0f3460',
  border: '#2a2a4a',
  inputBorder: '#6b6b94',
  progressTrack: '#4d5180',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  accentText: '#a5a0ff',
  text: '#ffffff',
  secondaryText: '#aaaacc',
  success: '#22c55e',
  warning: '#f59e0b',
  danger: '#ef4444',
  /** Text on `success` and `warning` fills. */
  onStatus: '#0b0b1a',
  fault: '#b91c1c',
  onFault: '#ffffff',
  successText: '#4ade80',
  warningText: '#fbbf24',
  dangerText: '#ff8f8f',
  mapAccent: '#00f7ff',
  mapPanel: 'rgba(0,8,20,0.94)',
  backdrop: 'rgba(0,0,0,0.66)',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const PALETTES: Record<ThemeName, Colors> = {
  dark: darkColors,
  daylight: {
    ...darkColors,
    background: '#eef0f6',
    surface: '#ffffff',
    card: '#dfe4fb',
    border: '#b4b9cf',
    inputBorder: '#565b7a',
    progressTrack: '#b4b9cf',
    primary: '#3730a3',
    accentText: '#3730a3',
    text: '#0b0b1a',
    secondaryText: '#3d3d5c',
    successText: '#14602f',
    warningText: '#7a4300',
    dangerText: '#a31414',
    mapAccent: '#00566b',
    mapPanel: 'rgba(255,255,255,0.97)',
  },
};

/** Map content lies on satellite imagery or the grey grid, so both themes share it. */
export const MAP_COLORS = {
  background: '#3a3f47',
  grid: '#4d535d',
  boundary: '#f59e0b',
  obstacle: '#ef4444',
  activePass: '#00f7ff',
  pass: '#ffffff',
  connection: '#a5a0ff',
  coverage: '#22c55e',
  track: '#fde047',
  reverse: '#fb7dd0',
  device: '#3b9dff',
  marker: '#4f46e5',
  outline: '#0b0b1a',
} as const;

const TABLET_SCALE = 1.25;

const TYPE_SCALE = {
  title: [32, '700'],
  heading: [24, '700'],
  subheading: [18, '600'],
  body: [16, '400'],
  bodyStrong: [16, '600'],
  caption: [14, '400'],
  captionStrong: [14, '600'],
  label: [12, '600'],
  numeralSmall: [22, '800'],
  numeral: [36, '800'],
  numeralLarge: [64, '900'],
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

export interface Theme {
  name: ThemeName;
  colors: Colors;
  isTablet: boolean;
  isLandscape: boolean;
  /** A phone held in landscape. */
  isShort: boolean;
  /** Multiplier for any size that is not a token. */
  scale: number;
  spacing: Record<'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl', number>;
  radii: Record<'input' | 'card' | 'panel' | 'pill', number>;
  sizes: Record<'touchTarget' | 'driveControl' | 'formWidth', number>;
  typography: Record<TextVariant, TextStyle>;
}

function createTextStyle(variant: TextVariant, scale: number): TextStyle {
  const [size, fontWeight] = TYPE_SCALE[variant];
  const isNumeral = variant.startsWith('numeral');
  return {
    fontSize: size * scale,
    fontWeight,
    lineHeight: Math.round(size * scale * (isNumeral ? 1.15 : 1.35)),
    ...(isNumeral && { fontVariant: ['tabular-nums'] }),
    ...(variant === 'label' && {
      textTransform: 'uppercase',
      letterSpacing: 0.5,
    }),
  };
}

export function createTheme(
  name: ThemeName,
  isTablet: boolean,
  isLandscape: boolean,
): Theme {
  const scale = isTablet ? TABLET_SCALE : 1;
  const variants = Object.keys(TYPE_SCALE) as TextVariant[];
  return {
    name,
    colors: PALETTES[name],
    isTablet,
    isLandscape,
    isShort: isLandscape && !isTablet,
    scale,
    spacing: {
      xs: 4 * scale,
      sm: 8 * scale,
      md: 16 * scale,
      lg: 24 * scale,
      xl: 32 * scale,
      xxl: 48 * scale,
    },
    radii: { input: 6, card: 12, panel: 24, pill: 999 },
    sizes: {
      touchTarget: 48 * scale,
      driveControl: 64 * scale,
      formWidth: 600 * scale,
    },
    typography: Object.fromEntries(
      variants.map(variant => [variant, createTextStyle(variant, scale)]),
    ) as Theme['typography'],
  };
}
