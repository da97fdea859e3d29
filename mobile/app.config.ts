// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';
import { palettes } from './src/theme/colors';

const APP_ID = process.env.APP_ID ?? 'chat.linnet.app';

// A path that also holds from a sibling project which builds on this config.
const asset = (name: string): string => `../mobile/assets/${name}.png`;

const buildSettings = (clientId: string | undefined): object => ({
  serverUrl: process.env.SERVER_URL,
  googleClient: { clientId, redirectUri: `${APP_ID}:/oauthredirect` },
});

const config: ExpoConfig = {
  name: 'Linnet',
  slug: 'linnet',
  description: 'A private messenger for friends and family.',
  version,
  scheme: 'linnet',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon'),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Google returns from sign-in on this scheme. On iOS, Expo registers it unasked.
    scheme: APP_ID,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon'),
      monochromeImage: asset('adaptive-icon'),
      backgroundColor: palettes.light.accent,
    },
    // A backup would hand the cached chats to Google.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: asset('favicon'), lang: 'en' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: asset('splash'),
        imageWidth: 128,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Linnet uses the photos you choose for your profile, your groups and your messages.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: asset('notification-icon'), color: palettes.light.accent }],
  ],
  extra: {
    ios: buildSettings(process.env.GOOGLE_IOS_CLIENT_ID),
    android: buildSettings(process.env.GOOGLE_ANDROID_CLIENT_ID),
  },
};

// expo-notifications claims Apple's push service, which local notifications do not need.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
