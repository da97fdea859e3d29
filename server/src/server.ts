import { signOutIdleDevices } from './actions/auth/signOut';
import { sweepPhotos } from './actions/media/discardPhotos';
import { createApp, createHttpServer } from './app';
import { openContext } from './context';
import type { GoogleVerifier } from './google';
import { createRateLimits } from './middleware/rateLimits';
import { listen, stopListening, type Running } from './process/listen';
import { repeat } from './process/repeat';
import type { Settings } from './settings';
import { openRealtime } from './socket/realtime';
import { requireBuilt, type WebApp } from './web/webApp';

const SWEEP_INTERVAL = 60 * 60 * 1000;

/** The server's outside world, handed in by an entry point. */
export interface ServerParts {
  settings: Settings;
  verifyGoogleToken: GoogleVerifier;
  /** Where the web app is served from, if not by this server. */
  appOrigins?: (string | RegExp)[];
  webApp?: WebApp;
}

export async function startServer(parts: ServerParts): Promise<Running> {
  const { settings, verifyGoogleToken, webApp } = parts;
  if (webApp) requireBuilt(webApp);

  const context = await openContext(settings);
  const spend = createRateLimits(settings.RATE_LIMIT_FACTOR);
  const http = createHttpServer(createApp(parts, { context, spend, verifyGoogleToken }));
  const realtime = await openRealtime(context, settings.DATABASE_URL, spend);
  realtime.attach(http);
  const stopSweeping = await repeat(SWEEP_INTERVAL, context.log, async () => {
    await sweepPhotos(context);
    await signOutIdleDevices(context);
  });

  async function close(): Promise<void> {
    await Promise.all([stopListening(http), realtime.close(), stopSweeping()]);
    await context.db.close();
  }

  try {
    const url = await listen(http, settings.HOST, settings.PORT);
    context.log.info(`Listening on ${url}`);
    return { url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
