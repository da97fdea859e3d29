import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { fonts } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Shown in place of the whole app, so it brings its own fonts and theme. */
export function NoticeScreen(notice: ComponentProps<typeof EmptyState>): ReactElement {
  useFonts(fonts);
  return (
    <ThemeProvider store={AsyncStorage}>
      <View role="main" className="flex-1 bg-page" onLayout={hideSplash}>
        <EmptyState {...notice} />
      </View>
    </ThemeProvider>
  );
}
