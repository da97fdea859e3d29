import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { countBy, noop, range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { jpeg } from '../support/pictures';
import { startTestServer } from '../support/server';
import { setScene } from './scene';

const { server, people, pair } = setScene({ env: { RATE_LIMIT_FACTOR: '1' } });

async function serverWith(env) {
  const other = await startTestServer({ storage: server.storage, env });
  onTestFinished(other.close);
  return other;
}

test('an outbox of 500 goes out whole; a flood after it is slowed, and only for that person', async () => {
  const { ana, ben, chatId } = await pair();
  await Promise.all(range(500).map(() => ana.send(chatId, 'queued')));

  const flood = await Promise.all(
    range(300).map(() =>
      ana.send(chatId, 'flood').then(
        () => 'ok',
        ({ code }) => code,
      ),
    ),
  );
  const { ok = 0, too_fast: refused } = countBy(flood, String);
  expect(refused).toBeGreaterThan(100);
  expect(await ben.history(chatId)).toHaveLength(500 + ok);
  await ben.send(chatId, 'not affected');
  await expect.poll(() => ana.send(chatId, 'later')).toHaveProperty('serverAt');
});

test('calls are limited per person, across devices', async () => {
  const { url } = await serverWith({ RATE_LIMIT_FACTOR: '0.025' });
  const { ana, ben } = await pair();
  const [phone, tablet, bensPhone] = await Promise.all(
    [ana, ana, ben].map((person) => person.otherDevice(url)),
  );
  await Promise.all(range(30).map(() => phone.call('GET /me')));
  expect(await tablet.request('GET /me')).toMatchObject({
    status: 429,
    body: { code: 'too_fast' },
  });
  expect((await bensPhone.request('GET /me')).status).toBe(200);
});

test.each([
  ['behind a proxy, by the address that it vouches for', '1', [401, 429, 401]],
  ['with no proxy, whatever the header claims', '0', [401, 429, 429]],
])('sign-ins are limited per address: %s', async (_how, TRUSTED_PROXIES, expected) => {
  const { url } = await serverWith({ RATE_LIMIT_FACTOR: '0.001', TRUSTED_PROXIES });
  const statuses = [];
  for (const forwardedFor of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
    statuses.push(
      (await fetch(`${url}/auth/google`, { method: 'POST', headers, body: '{"idToken":"x"}' }))
        .status,
    );
  }
  expect(statuses).toEqual(expected);
});

test('a 21st socket is refused, until another closes', async () => {
  const [ana] = await people('Ana');
  const first = ana.socket;
  for (let count = 1; count < 20; count++) await ana.connect();
  await expect(ana.connect()).rejects.toMatchObject({ data: { code: 'too_fast' } });
  first.close();
  await expect.poll(() => ana.connect()).toBe(ana);
});

test('a client that says goodbye but keeps its connection open loses it', async () => {
  const [ana] = await people('Ana');
  const { engine } = ana.socket.io;
  const disconnectPacket = '1';
  engine.write(disconnectPacket);
  await expect.poll(() => engine.readyState).toBe('closed');
});

test.each(['/elsewhere', '/socket.io/?EIO=9', '/socket.io/?EIO=4&transport=websocket'])(
  'a connection that is reset during its upgrade at %s harms nobody else',
  async (path) => {
    const { ana, chatId } = await pair();
    const { hostname, port } = new URL(server.url);
    const upgrade = [
      `GET ${path} HTTP/1.1`,
      'Host: linnet',
      'Connection: Upgrade',
      'Upgrade: websocket',
      'Sec-WebSocket-Version: 13',
      `Sec-WebSocket-Key: ${btoa('sixteen letters!')}`,
    ];
    for (const delay of [0, 1, 5, 50]) {
      const tcp = connect(Number(port), hostname).on('error', noop);
      await new Promise((sent) => tcp.write(`${upgrade.join('\r\n')}\r\n\r\n`, sent));
      if (delay > 0) await sleep(delay);
      tcp.resetAndDestroy();
    }
    expect(await ana.send(chatId, 'still here')).toHaveProperty('serverAt');
  },
);

test('a 21st upload at once is refused, until the others end, however they end', async () => {
  const { ana, ben } = await pair();
  const photo = await jpeg();
  const headers = {
    authorization: `Bearer ${ana.token}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const unfinished = range(21).map(() =>
    request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {}),
  );
  unfinished.forEach((upload) => upload.write('--x'));

  const [refused] = await Promise.any(unfinished.map((upload) => once(upload, 'response')));
  expect(refused.statusCode).toBe(429);
  await ben.upload(photo);
  unfinished.forEach((upload) => upload.destroy());
  await expect.poll(() => ana.upload(photo)).toContain('/media/');
});

test('a frame over 100 kB closes its socket', async () => {
  const { ana, chatId } = await pair();
  await expect(ana.send(chatId, 'x'.repeat(100_001))).rejects.toThrow('disconnected');
});

test('a reader that has stopped reading is dropped, and loses nothing', async () => {
  const { url } = await serverWith({});
  const { ana, ben, chatId } = await pair();
  const [writer, stalled] = await Promise.all(
    [ana, ben].map(async (person) => (await person.otherDevice(url)).connect()),
  );
  await writer.send(chatId, 'hi');
  ana.socket.close();
  ben.socket.close();
  const { ws } = stalled.socket.io.engine.transport;
  ws.pause();

  // Twice what the cap and the kernel's buffers hold together, well before a ping could time out.
  for (let round = 0; round < 30; round++) {
    await Promise.all(range(20).map(() => writer.send(chatId, `a${'\u0001'.repeat(3999)}`)));
  }
  const dropped = once(stalled.socket, 'disconnect');
  ws.resume();
  await dropped;
  expect(stalled.heard('message:new').length).toBeLessThan(601);
  expect((await ben.chat(chatId)).unreadCount).toBe(601);
});
