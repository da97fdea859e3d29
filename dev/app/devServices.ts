import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { chooseAccount } from './accountChoice';
import { findDevServer } from './devServerUrl';
import { createFakePush } from './fakePush';
import { createTabServices } from './tabServices';

export function createDevServices(): Services {
  const fakePush = createFakePush();
  // For the debugger's console: `fakePush.receive(message)`.
  Object.assign(globalThis, { fakePush });

  return {
    ...(Platform.OS === 'web' ? createTabServices() : createDeviceServices()),
    serverUrl: findDevServer(),
    createPushGateway: fakePush.createGateway,
    async signInWithGoogle() {
      const email = await chooseAccount();
      return email === null ? null : `test:${email}`;
    },
  };
}
