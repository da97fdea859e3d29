import '@/theme/global.css';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Column } from '@/components/app/Column';
import { Toast } from '@/components/ui/Toast';
import { EngineProvider } from '@/hooks/EngineProvider';
import { Navigation } from '@/navigation/Navigation';
import { CrashScreen } from '@/screens/CrashScreen';
import type { Services } from '@/services/services';
import { fonts } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [fontsLoaded, fontError] = useFonts(fonts);

  // The engine is outside the error boundary, so the outbox keeps sending after a render error.
  return (
    <EngineProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider store={services.store}>
              <Column>
                <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
                  {(fontsLoaded || fontError) && <Navigation onReady={SplashScreen.hide} />}
                </ErrorBoundary>
                <Toast />
              </Column>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </EngineProvider>
  );
}
