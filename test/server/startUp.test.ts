import { join } from 'node:path';
import { createTestStorage } from '../support/database';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer, testEnvironment } from '../support/server';
import { runEntry } from '../support/serverProcess';
import { setScene } from './scene';

const { server } = setScene();

test('production names every missing setting, on one line', async () => {
  const unset = { DATABASE_URL: '', TOKEN_SECRET: '', GOOGLE_CLIENT_IDS: '' };
  expect(await runEntry('server/src/index.ts', unset).ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      /^DATABASE_URL is missing.*TOKEN_SECRET is missing.*GOOGLE_CLIENT_IDS is missing.*\n$/,
    ),
  });
});

test('a busy port is one line too, however many workers meet it', async () => {
  const PORT = new URL(server.url).port;
  const env = { ...testEnvironment(server.storage), PORT, WORKERS: '2' };
  expect(await runEntry('dev/server/worker.ts', env).ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(new RegExp(`^Port ${PORT} is in use.*\n$`)),
  });
});

test.each([
  [{ TOKEN_SECRET: 'short' }, 'TOKEN_SECRET must be 32 or more random characters'],
  [{ TOKEN_SECRET: 'a'.repeat(64) }, 'TOKEN_SECRET must be 32 or more random characters'],
  [{ PORT: 'eighty' }, 'PORT must be a port number'],
  [{ PORT: '70000' }, 'PORT must be a port number'],
  [{ WORKERS: '0' }, 'WORKERS must be a whole number'],
  [{ DATABASE_URL: 'localhost/linnet' }, 'DATABASE_URL must look like postgres://'],
  [{ MEDIA_DIR: join(import.meta.filename, 'media') }, 'MEDIA_DIR must be a folder'],
])('%j ends the start, naming the cause', async (env, cause) => {
  await expect(startTestServer({ storage: server.storage, env })).rejects.toThrow(cause);
});

test('a database that cannot be used ends the start, naming the cause', async () => {
  const env = { DATABASE_URL: server.storage.databaseUrl.replace('linnet_test', 'linnet_none') };
  await expect(startTestServer({ storage: server.storage, env })).rejects.toThrow(
    /linnet_none.*DATABASE_URL/,
  );
});

test('a database made by a newer release is refused, and left as it is', async () => {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  await storage.query(`create table migrations as select '999_future' as name`);
  await expect(startTestServer({ storage })).rejects.toThrow('newer release');
  expect(await storage.search([''])).toEqual(['migrations', 'the media folder']);
});
