import { once } from 'node:events';
import { withConnection } from '@linnet/server/db/connection';
import { expect, onTestFinished, test } from 'vitest';
import { setScene, texts } from '../server/scene';
import { startTestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { startTraffic } from './traffic';

const KILLS = Number(process.env.KILLS ?? 2);
const { server, pair } = setScene();

test(
  `every acked message survives ${KILLS} kills in mid-traffic`,
  { timeout: (KILLS + 1) * 30_000 },
  async () => {
    let victim = await startServerProcess(server.storage);
    const traffic = await startTraffic(victim.url);
    for (let kill = 0; kill < KILLS; kill++) {
      await traffic.flows();
      await victim.stop('SIGKILL');
      victim = await startServerProcess(server.storage);
      for (const person of traffic.people) person.serverUrl = victim.url;
    }
    await traffic.flows();
    await traffic.expectEveryAckedMessageOnceAndInOrder();
  },
);

test('someone who was online when their server was killed shows as last seen at about that time', async () => {
  const victim = await startServerProcess(server.storage);
  const { ana, ben, chatId } = await pair();
  await ana.send(chatId, 'hi');
  const bensPresence = () => ana.call(`GET /users/${ben.uid}`);
  ben.socket.close();
  await expect.poll(bensPresence).toMatchObject({ online: false });
  await (await ben.otherDevice(victim.url)).connect();
  await expect.poll(bensPresence).toMatchObject({ online: true });
  await victim.stop('SIGKILL');

  // Half a minute passes, and then any server takes its next look.
  const killedAt = Date.now() - 30_000;
  await server.storage.query(
    `with earlier as (update presence set last_online_at = last_online_at - 30000 where uid = $1)
     update processes set heartbeat_at = heartbeat_at - interval '30 seconds'
     where id in (select process_id from connections where uid = $1)`,
    [ben.uid],
  );
  onTestFinished((await startTestServer({ storage: server.storage })).close);

  await expect.poll(bensPresence).toMatchObject({ online: false });
  expect(Math.abs((await bensPresence()).lastOnlineAt - killedAt)).toBeLessThan(10_000);
});

test('SIGTERM finishes the work in hand', async () => {
  const closing = await startServerProcess(server.storage);
  const { ana, ben, chatId } = await pair();
  const { path } = await ana.send(chatId, 'first');
  const tablet = await (await ana.otherDevice(closing.url)).connect();

  const work = await withConnection(server.storage.databaseUrl, async (db) => {
    await db.query('begin');
    await db.query('select from chats where id = $1 for update', [chatId]);
    const inHand = [
      tablet.send(chatId, 'in hand'),
      tablet.call(`PATCH ${path}`, { text: 'edited' }),
    ];
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => server.storage.query(waiting)).toHaveLength(2);

    void closing.stop('SIGTERM');
    await expect.poll(() => tablet.emit('typing', {})).toMatchObject({ code: 'unavailable' });
    inHand.push(once(tablet.socket, 'disconnect'));
    await db.query('commit');
    return inHand;
  });

  await Promise.all(work);
  expect((await closing.ended).exitCode).toBe(0);
  expect(texts(await ben.history(chatId))).toEqual(['edited', 'in hand']);
});
