import { Platform } from 'react-native';
import { prepareGoogleSignIn } from './browser/googleSignIn';
import { createDeviceServices } from './deviceServices';
import { readBuildSettings } from './phone/buildSettings';
import { signInWithGoogle } from './phone/googleSignIn';
import { createPushGateway } from './pushGateway';
import { secureServerUrl } from './secureServerUrl';
import type { Services } from './services';

/** A phone is built for one server and Google client; a browser learns both from where it loaded. */
function findServerAndGoogle(): Pick<Services, 'serverUrl' | 'signInWithGoogle'> {
  if (Platform.OS === 'web') {
    return {
      serverUrl: secureServerUrl(location.origin),
      signInWithGoogle: prepareGoogleSignIn(),
    };
  }
  const { serverUrl, googleClient } = readBuildSettings();
  return {
    serverUrl: secureServerUrl(serverUrl),
    signInWithGoogle: () => signInWithGoogle(googleClient),
  };
}

export function createProductionServices(): Services {
  return { ...findServerAndGoogle(), ...createDeviceServices(), createPushGateway };
}
