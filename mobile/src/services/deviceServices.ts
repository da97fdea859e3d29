/* eslint-disable @typescript-eslint/no-require-imports -- an import would load both sides */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { photoLibrary } from './photoLibrary';
import type { DeviceServices, DeviceStore } from './services';

const { createPlatformServices } =
  Platform.OS === 'web'
    ? (require('./browser/platformServices') as typeof import('./browser/platformServices'))
    : (require('./phone/platformServices') as typeof import('./phone/platformServices'));

export function createDeviceServices(store: DeviceStore = AsyncStorage): DeviceServices {
  return { ...createPlatformServices(store), store, photoLibrary, randomUuid: randomUUID };
}
