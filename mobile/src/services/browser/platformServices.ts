import type { DeviceStore, PlatformServices } from '../services';
import { watchVisibility } from '../visibility';
import { watchNetwork } from './network';
import { createNotifier } from './notifier';
import { createPhotoFiles } from './photoFiles';
import { sharing } from './sharing';

export function createPlatformServices(store: DeviceStore): PlatformServices {
  return {
    platform: 'web',
    // A browser has no keychain. The Content-Security-Policy keeps other scripts out of the page.
    secrets: store,
    hasNetwork: watchNetwork(),
    visibility: watchVisibility('hidden'),
    photoFiles: createPhotoFiles('outbox'),
    notifier: createNotifier(store),
    sharing,
  };
}
