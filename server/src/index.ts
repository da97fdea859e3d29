import { fileURLToPath } from 'node:url';
import { createGoogleVerifier } from './google';
import { launch } from './process/launch';
import { runUntilStopped } from './process/runUntilStopped';
import { parseSettings, productionSettings, readEnvironment } from './settings';

runUntilStopped(async () => {
  const settings = parseSettings(productionSettings, readEnvironment());
  return launch(import.meta.filename, {
    settings,
    verifyGoogleToken: createGoogleVerifier(settings.GOOGLE_CLIENT_IDS),
    webApp: {
      folder: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
      googleClientId: settings.GOOGLE_CLIENT_IDS[0]!,
    },
  });
});
