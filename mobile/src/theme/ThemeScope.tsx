import { mapKeys, mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { palettes } from './colors';
import { useScheme } from './useTheme';

const variables = mapValues(palettes, (palette) =>
  vars(mapKeys(palette, (_, token) => `--${token}`)),
);

/** Gives the colour classes their values. A Modal needs its own: browsers put it outside the app. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={variables[useScheme()]}>
      {children}
    </View>
  );
}
