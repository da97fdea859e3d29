import { fakeVerifier } from '@linnet/dev/server/fakeVerifier';
import { startServer, type ServerParts } from '@linnet/server/server';
import { parseSettings, serverSettings } from '@linnet/server/settings';
import { createTestStorage, type TestStorage } from './database';

export const TEST_TOKEN_SECRET = 'a secret for tests, and for nothing else at all';

export interface TestServer {
  url: string;
  storage: TestStorage;
  close(): Promise<void>;
}

export interface TestServerOptions extends Partial<Omit<ServerParts, 'settings'>> {
  /** Another server's storage, to share. Otherwise this one makes, and removes, its own. */
  storage?: TestStorage;
  env?: Record<string, string>;
}

export function testEnvironment({ databaseUrl, mediaDir }: TestStorage): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
    TOKEN_SECRET: TEST_TOKEN_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    WORKERS: '1',
    RATE_LIMIT_FACTOR: '100000',
    LOG_LEVEL: 'error',
  };
}

/** The real server, in this process, on a free port and with its rate limits lifted. */
export async function startTestServer({
  storage: shared,
  env,
  ...parts
}: TestServerOptions = {}): Promise<TestServer> {
  const storage = shared ?? (await createTestStorage());
  const settings = parseSettings(serverSettings, { ...testEnvironment(storage), ...env });
  const server = await startServer({ settings, verifyGoogleToken: fakeVerifier, ...parts });
  return {
    url: server.url,
    storage,
    async close() {
      await server.close();
      if (!shared) await storage.remove();
    },
  };
}
