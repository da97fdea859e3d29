import Constants from 'expo-constants';
import { Platform } from 'react-native';

function apiOn(host: string): string {
  // socket.io-client ignores the browser going offline when the host is "localhost".
  const address = host === 'localhost' ? '127.0.0.1' : host;
  return `http://${address}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}

/** The dev API runs on the machine that served the app, unless a test points its tab elsewhere. */
export function findDevServer(): string {
  return Platform.OS === 'web'
    ? (sessionStorage.getItem('dev/serverUrl') ?? apiOn(location.hostname))
    : apiOn(new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname);
}
