import { cp, readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { Client, request } from '../support/client';
import { createTestStorage } from '../support/database';
import { startTestServer } from '../support/server';

// Each folder is what a release stored: never regenerate one. A change of format adds another.
const fixtures = new URL('../fixtures/', import.meta.url);
const releases = (await readdir(fixtures)).filter((name) => name.startsWith('server-'));

test.each(releases)('what %s stored opens whole after every migration', async (release) => {
  const file = (name) => new URL(`${release}/${name}`, fixtures);
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  await storage.query(await readFile(file('database.sql'), 'utf8'));
  await cp(file('media'), storage.mediaDir, { recursive: true });
  // However old the fixture is by now, its device has been in use.
  await storage.query('update sessions set refreshed_at = $1', [Date.now()]);
  const server = await startTestServer({ storage });
  onTestFinished(server.close);

  const { refreshToken, photoUrl, replies } = JSON.parse(await readFile(file('seen.json'), 'utf8'));
  const { body: tokens } = await request(server.url, 'POST /auth/refresh', { refreshToken });
  const ana = new Client(server.url, { ...tokens, user: replies['GET /me'] });
  for (const [route, reply] of Object.entries(replies)) {
    expect(await ana.call(route), route).toMatchObject(reply);
  }
  expect(await sharp(await ana.call(`GET ${photoUrl}`)).metadata()).toMatchObject({ width: 40 });
});
