const lightColors = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F1ED',
  surfaceRaised: '#FFFFFF',
  border: '#3D28171A',
  inputBorder: '#3D281738',
  text: '#3D2817',
  textMuted: '#6B5D4F',
  primary: '#3D2817',
  primaryTint: '#3D281714',
  onPrimary: '#FFFFFF',
  link: '#A8501B',
  like: '#D6146E',
  danger: '#D4183D',
  success: '#0B7A55',
};

export type ColorName = keyof typeof lightColors;
export type ThemeName = 'light' | 'dark' | 'black';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Values of the boxShadow style. */
  shadows: { card?: string; raised: string };
}

const darkColors: Theme['colors'] = {
  background: '#1C1917',
  surface: '#292524',
  surfaceMuted: '#35302D',
  surfaceRaised: '#292524',
  border: '#44403C',
  inputBorder: '#5C5651',
  text: '#E7E5E4',
  textMuted: '#A8A29E',
  primary: '#EA9A65',
  primaryTint: '#EA9A651F',
  onPrimary: '#1C1917',
  link: '#EA9A65',
  like: '#FF6FAE',
  danger: '#FF7A8A',
  success: '#4ADE9F',
};

const blackColors: Theme['colors'] = {
  ...darkColors,
  background: '#000000',
  surface: '#000000',
  surfaceMuted: '#1C1917',
  surfaceRaised: '#110F0E',
  border: '#2A2420',
  inputBorder: '#4F463F',
  textMuted: '#C2B2A2',
};

const darkShadows = { raised: '0 4px 12px #00000066' };

export const themes: Record<ThemeName, Theme> = {
  light: {
    isDark: false,
    colors: lightColors,
    shadows: { card: '0 2px 6px #3D281714', raised: '0 4px 12px #3D281733' },
  },
  dark: { isDark: true, colors: darkColors, shadows: darkShadows },
  black: { isDark: true, colors: blackColors, shadows: darkShadows },
};

/** Colours over photos, video and artist art, which are the same in every theme. */
export const mediaColors = {
  text: '#FFFFFF',
  watermark: '#FFFFFF2E',
  scrim: '#00000080',
  strongScrim: '#000000CC',
  clearScrim: '#00000000',
  letterbox: '#000000',
};

export const brandColors = {
  star: '#E8843F',
  textSelection: '#E8843F59',
  espresso: '#3D2817',
  badge: '#D4183D',
  onBadge: '#FFFFFF',
  medals: ['#FFD700', '#C0C0C0', '#E0A066'],
  iconTileGradient: ['#8B7355', '#3D2817'],
} as const;

/** Backgrounds of small type badges. White keeps a contrast of 4.5:1 on each. */
export const accentColors = {
  rose: '#E11D48',
  blue: '#2563EB',
  green: '#15803D',
  amber: '#B45309',
  teal: '#0F766E',
  violet: '#7C3AED',
};
