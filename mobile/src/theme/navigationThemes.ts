import { DefaultTheme, type Theme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { palettes } from './colors';

export const navigationThemes = mapValues(palettes, (palette, scheme): Theme => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    primary: palette.accentText,
    background: palette.page,
    card: palette.bar,
    text: palette.ink,
    border: palette.line,
    notification: palette.danger,
  },
}));
