import { noop } from 'es-toolkit';
import type { Services } from './services';

/** There is no push vendor: the server is told of this device, and nothing is ever received. */
export const createPushGateway: Services['createPushGateway'] = (putDevice) => ({
  register: (token, platform) => putDevice({ token, platform }),
  onReceive: () => noop,
});
