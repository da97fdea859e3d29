import { expect, test } from 'vitest';
import { request } from '../support/client';
import { testEnvironment } from '../support/server';
import { runEntry } from '../support/serverProcess';
import { setScene } from './scene';

const { server, pair } = setScene({
  env: { OPERATOR_NAME: 'Finch & <Co>', OPERATOR_CONTACT: 'help@example.com' },
});
const operator = (...args) =>
  runEntry('server/src/operator.ts', testEnvironment(server.storage), args).ended;

test('the operator reads a report as plain text, and removes the account', async () => {
  const { ana, ben, chatId } = await pair();
  const { id } = await ben.send(chatId, 'Buy now\u001B[2J\u009B');
  await ana.call('POST /reports', { uid: ben.uid, messageId: id, reason: 'Spam' });

  const { output } = await operator('reports');
  expect(output).toMatch(
    new RegExp(`@${ana.me.username} reported @${ben.me.username}.*"Spam".*"Buy now`, 's'),
  );
  expect(output.replaceAll('\n', '')).not.toMatch(/\p{Cc}/u);

  expect((await operator('remove', `@${ben.me.username}`)).exitCode).toBe(0);
  await ana.hear('chat:update', ({ chat }) => chat.title === 'Deleted user');
  await expect.poll(() => ben.socket.connected).toBe(false);
  expect(await operator('remove', ben.uid)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('no account'),
  });
});

test('after a restore, a device that holds any earlier clock is told to start again', async () => {
  const { ana, ben, chatId } = await pair();
  await ana.send(chatId, 'in the backup');
  const lost = await ana.send(chatId, 'after the backup');
  await server.storage.query('delete from messages where id = $1', [lost.id]);

  expect((await operator('restored')).exitCode).toBe(0);
  await ana.send(chatId, 'after the restore');
  expect(await ben.call(`GET /chats/${chatId}/changes?after=${lost.serverAt}`)).toEqual({
    reset: true,
  });
});

test.each(['/privacy', '/terms', '/delete-account'])(
  "%s gives the operator's contact, and their name as text",
  async (path) => {
    const page = String((await request(server.url, `GET ${path}`)).body);
    expect(page).toContain('help@example.com');
    expect(page).not.toContain('<Co>');
  },
);
