import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
// Paper's Babel plugin does not know these two, so from the package's root they would bring every control with them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

// Text colours keep the iOS hue, with the lightness shifted to a contrast of 4.5 on `background`, `card` and `tint`.
// The `…Fill` colours are the unshifted ones, for bars, dots and other marks.
export const PALETTES = {
  light: {
    dark: false,
    background: '#FFFFFF',
    card: '#F2F2F7',
    raised: '#FFFFFF',
    border: '#C6C6C8',
    text: '#000000',
    secondary: '#66666B',
    primary: '#0062CC',
    primaryFill: '#007AFF',
    button: '#0071EB',
    onButton: '#FFFFFF',
    tint: '#E3EFFF',
    good: '#1A7533',
    goodFill: '#34C759',
    warning: '#9E5200',
    warningFill: '#FF9500',
    error: '#CC0F03',
    errorFill: '#FF3B30',
    pressed: 'rgba(0, 0, 0, 0.12)',
    scrim: 'rgba(0, 0, 0, 0.4)',
  },
  dark: {
    dark: true,
    background: '#000000',
    card: '#1C1C1E',
    raised: '#2C2C2E',
    border: '#38383A',
    text: '#FFFFFF',
    secondary: '#9D9DA3',
    primary: '#4DA2FF',
    primaryFill: '#007AFF',
    button: '#0071EB',
    onButton: '#FFFFFF',
    tint: '#0B2440',
    good: '#30D158',
    goodFill: '#30D158',
    warning: '#FF9500',
    warningFill: '#FF9500',
    error: '#FF6B62',
    errorFill: '#FF453A',
    pressed: 'rgba(255, 255, 255, 0.18)',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

export const RADIUS = { button: 8, group: 10, card: 12 };
export const GUTTER = 16;
export const TOUCH = 44;
/** A tap this soon after another, within a square this wide around it, is the second of a double tap. */
export const MOMENT_MS = 350;
export const TAP_SPOT = 56;
export const HEADER_HEIGHT = 48;

export const Palette = createContext(PALETTES.light);
export const useColors = () => useContext(Palette);

export function paperTheme(colors) {
  const base = colors.dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primaryFill,
      onPrimary: colors.onButton,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.border,
      error: colors.error,
      inverseSurface: PALETTES.dark.raised,
      inverseOnSurface: PALETTES.dark.text,
      inversePrimary: PALETTES.dark.primary,
    },
  };
}

export function navigationTheme({ dark, primary, background, card, text, border, error }) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: { primary, background, card, text, border, notification: error },
  };
}
