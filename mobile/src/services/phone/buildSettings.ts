import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { secureServerUrl } from '../secureServerUrl';

const settingsSchema = z.object({
  serverUrl: secureServerUrl,
  googleClient: z.object({
    clientId: z.string(`GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID was not set for this build`),
    redirectUri: z.string(),
  }),
});

/** What app.config.ts put into this build. */
export function readBuildSettings(): z.infer<typeof settingsSchema> {
  return settingsSchema.parse(Constants.expoConfig?.extra?.[Platform.OS]);
}
