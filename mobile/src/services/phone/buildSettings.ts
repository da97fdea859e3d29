import { invariant } from 'es-toolkit';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const settingsSchema = z.object({
  serverUrl: z.url(),
  googleClient: z.object({ clientId: z.string().min(1), redirectUri: z.string() }),
});

/** What app.config.ts put into this build. */
export function readBuildSettings(): z.infer<typeof settingsSchema> {
  const { data } = settingsSchema.safeParse(Constants.expoConfig?.extra?.[Platform.OS]);
  invariant(
    data,
    `Build it with SERVER_URL and GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID set.`,
  );
  return data;
}
