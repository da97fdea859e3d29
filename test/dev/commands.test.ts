import { createServer } from 'node:http';
import type { Chat } from '@linnet/protocol';
import { listen } from '@linnet/server/process/listen';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { signIn, signUp } from '../support/client';
import { createTestStorage } from '../support/database';
import { testEnvironment } from '../support/server';
import { runEntry } from '../support/serverProcess';

const storage = await createTestStorage();
afterAll(storage.remove);
vi.setConfig({ testTimeout: 120_000 });

async function startDevApi() {
  const api = runEntry('dev/commands/devServer.ts', testEnvironment(storage));
  const [, url, answerer] = await vi.waitUntil(
    () => /is at (\S+)\. .*@(\w+)/s.exec(api.output()),
    60_000,
  );
  return { ...api, url, answerer };
}

async function mayasChats(url: string): Promise<Chat[]> {
  return (await (await signIn(url, 'maya.okafor@example.com')).call('GET /chats')).chats;
}

test('the sample chats span several days, and a second start does not repeat them', async () => {
  const first = await startDevApi();
  const chats = await mayasChats(first.url);
  const days = new Set(chats.map(({ lastMessageAt }) => new Date(lastMessageAt).toDateString()));
  expect(days.size).toBeGreaterThan(2);
  expect(await first.stop('SIGINT')).toMatchObject({ exitCode: 0 });

  const second = await startDevApi();
  expect(await mayasChats(second.url)).toEqual(chats);
});

test('a newcomer has no chats, and the person named at start-up reads, types and answers', async () => {
  const { url, answerer } = await startDevApi();
  const ana = await (await signUp(url, 'Ana')).connect();
  expect((await ana.call('GET /chats')).chats).toEqual([]);

  const [robin] = (await ana.call(`GET /users/search?prefix=${answerer}`)).users;
  const { serverAt } = await ana.send(ana.chatWith(robin), 'hello');
  await ana.hear('receipt:update', ({ receipts }) =>
    receipts.some(({ uid, readUpTo }) => uid === robin.uid && readUpTo >= serverAt),
  );
  await ana.hear('typing', ({ uid }) => uid === robin.uid);
  const answer = await ana.hear('message:new', ({ senderId }) => senderId === robin.uid);
  expect(answer.text).toContain('Hello');
});

test('a busy WEB_PORT ends `npm run dev` with one line', async () => {
  const occupant = createServer();
  onTestFinished(() => void occupant.close());
  const { port } = new URL(await listen(occupant, '127.0.0.1', 0));

  const { ended } = runEntry('dev/commands/dev.ts', {
    ...testEnvironment(storage),
    WEB_PORT: port,
  });
  expect(await ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(new RegExp(`^Port ${port} is in use.*WEB_PORT.*\n$`)),
  });
});
