import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/browserServices';
import { createPhoneServices } from './phone/phoneServices';
import { photoLibrary } from './photoLibrary';
import type { DeviceServices } from './services';

export function createDeviceServices(): DeviceServices {
  const createPlatformServices =
    Platform.OS === 'web' ? createBrowserServices : createPhoneServices;
  return {
    ...createPlatformServices(AsyncStorage),
    store: AsyncStorage,
    photoLibrary,
    randomUuid: randomUUID,
  };
}
