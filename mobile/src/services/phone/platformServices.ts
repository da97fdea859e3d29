import { Platform } from 'react-native';
import type { DeviceStore, PlatformServices } from '../services';
import { watchVisibility } from '../visibility';
import { watchNetwork } from './network';
import { createNotifier } from './notifier';
import { photoFiles } from './photoFiles';
import { secrets } from './secrets';
import { sharing } from './sharing';

export function createPlatformServices(store: DeviceStore): PlatformServices {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    secrets,
    hasNetwork: watchNetwork(),
    visibility: watchVisibility('background'),
    photoFiles,
    notifier: createNotifier(store),
    sharing,
  };
}
