import { randomUUID } from 'expo-crypto';
import { createPhotoFiles } from '@/services/browser/photoFiles';
import { createSignal } from '@/services/createSignal';
import { createDeviceServices } from '@/services/deviceServices';
import type { DeviceServices, PhotoLibrary, Signal } from '@/services/services';
import { supplyRandomUuid } from './insecureOrigin';
import { rememberSwitches, useSwitches } from './switches';
import { tabStore } from './tabStore';

const TAB_ID_KEY = 'dev/tabId';

function tabId(): string {
  const id = sessionStorage.getItem(TAB_ID_KEY) ?? randomUUID();
  sessionStorage.setItem(TAB_ID_KEY, id);
  return id;
}

function withAirplaneMode(realNetwork: Signal<boolean>): Signal<boolean> {
  const isConnected = (): boolean => realNetwork.current() && !useSwitches.getState().airplaneMode;
  const hasNetwork = createSignal(isConnected());
  realNetwork.subscribe(() => hasNetwork.set(isConnected()));
  useSwitches.subscribe(() => hasNetwork.set(isConnected()));
  return hasNetwork;
}

function withRefusal(library: PhotoLibrary): PhotoLibrary {
  return {
    ...library,
    pick: async () => (useSwitches.getState().refusePhotos ? 'refused' : library.pick()),
    // Stands in for going to Settings and allowing access there.
    openSettings: () => Promise.resolve(useSwitches.setState({ refusePhotos: false })),
  };
}

/** Makes this browser tab a device of its own, with the switches that a browser lacks. */
export function createTabServices(): DeviceServices {
  supplyRandomUuid();
  rememberSwitches();
  const browser = createDeviceServices(tabStore);
  return {
    ...browser,
    hasNetwork: withAirplaneMode(browser.hasNetwork),
    photoLibrary: withRefusal(browser.photoLibrary),
    photoFiles: createPhotoFiles(`outbox-${tabId()}`),
  };
}
