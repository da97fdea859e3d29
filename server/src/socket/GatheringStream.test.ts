import { once } from 'node:events';
import { Duplex } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { GatheringStream } from './GatheringStream';

function connect({ deviceReads }) {
  const sent = [];
  const tcp = new Duplex({
    read() {},
    write(chunk, _encoding, done) {
      sent.push(String(chunk));
      if (deviceReads) done();
    },
  });
  return { sent, tcp, stream: new GatheringStream(tcp) };
}

test("one turn's writes go out together, in order", async () => {
  const { sent, stream } = connect({ deviceReads: true });
  stream.write('a');
  await Promise.resolve();
  stream.write('b');
  await nextTurn();
  stream.write('c');
  await nextTurn();
  expect(sent).toEqual(['ab', 'c']);
});

test('writes to a crowd all go out, and so do the next', async () => {
  const crowd = Array.from({ length: 100 }, () => connect({ deviceReads: true }));
  const received = () => new Set(crowd.map(({ sent }) => sent.join('')));
  for (const { stream } of crowd) stream.write('a');
  await nextTurn();
  for (const { stream } of crowd) stream.write('b');
  await expect.poll(received).toEqual(new Set(['ab']));
});

test.each(['end', 'destroy'])('what was written just before %s() still goes out', async (close) => {
  const { sent, stream } = connect({ deviceReads: true });
  stream.write('bye');
  stream[close]();
  await nextTurn();
  expect(sent).toEqual(['bye']);
});

test('a device that stops reading is cut off before it fills the memory', async () => {
  const { tcp, stream } = connect({ deviceReads: false });
  const closed = once(stream, 'close');
  for (let megabytes = 0; megabytes < 6; megabytes++) {
    stream.write(Buffer.alloc(1_000_000));
    await nextTurn();
  }
  expect(tcp.destroyed).toBe(true);
  await closed;
});
