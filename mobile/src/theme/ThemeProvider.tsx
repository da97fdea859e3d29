import { noop } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import type { DeviceStore } from '@/services/services';
import { palettes, type Scheme } from './colors';
import { ThemeScope } from './ThemeScope';
import { ThemeContext, themeChoiceSchema, type ThemeChoice } from './useTheme';

const STORE_KEY = 'theme';

interface Props {
  store: DeviceStore;
  children: ReactNode;
}

/** Shows nothing until the stored choice is read, so the wrong scheme never flashes. */
export function ThemeProvider({ store, children }: Props): ReactElement | null {
  const [choice, setChoice] = useState<ThemeChoice>();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === undefined || choice === 'system' ? systemScheme : choice;

  useEffect(() => {
    void store
      .getItem(STORE_KEY)
      .catch(noop)
      .then((stored) => setChoice(themeChoiceSchema.parse(stored)));
  }, [store]);

  useEffect(() => {
    if (choice) themeSystemParts(choice, scheme);
  }, [choice, scheme]);

  const theme = useMemo(() => {
    const choose = (next: ThemeChoice): void => {
      setChoice(next);
      // With a full store the choice still holds until the app closes.
      store.setItem(STORE_KEY, next).catch(noop);
    };
    return choice && { scheme, choice, choose };
  }, [choice, scheme, store]);

  if (!theme) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}

/** What the app does not draw: the keyboard, pickers, scroll bars and the ground behind it. */
function themeSystemParts(choice: ThemeChoice, scheme: Scheme): void {
  void setBackgroundColorAsync(palettes[scheme].page);
  if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
