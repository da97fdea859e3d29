import { noop } from 'es-toolkit';
import { createContext, use } from 'react';
import { z } from 'zod';
import { palettes, type Palette, type Scheme } from './colors';

export const themeChoiceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type ThemeChoice = z.infer<typeof themeChoiceSchema>;

interface Theme {
  scheme: Scheme;
  choice: ThemeChoice;
  choose: (choice: ThemeChoice) => void;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  choice: 'system',
  choose: noop,
});

export function useThemeChoice(): Pick<Theme, 'choice' | 'choose'> {
  return use(ThemeContext);
}

export function useScheme(): Scheme {
  return use(ThemeContext).scheme;
}

/** For props that take a colour value. Styles use the same tokens as classes. */
export function useColors(): Palette {
  return palettes[useScheme()];
}
