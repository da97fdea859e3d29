import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { setScene } from '../server/scene';
import { signUp } from '../support/client';
import { freePort, startServerProcess } from '../support/serverProcess';

const ROUNDS = Number(process.env.MEMORY_ROUNDS ?? 10);
const { server } = setScene();

test(
  `memory stays flat through ${ROUNDS} rounds of reconnects, sends and refused floods`,
  { timeout: 60_000 + ROUNDS * 2000 },
  async () => {
    const METRICS_PORT = await freePort();
    const { url } = await startServerProcess(server.storage, {
      METRICS_PORT,
      RATE_LIMIT_FACTOR: '5',
      // Collected often, the heap shows what is kept and not what is merely still lying around.
      NODE_OPTIONS: '--expose-gc --import=data:text/javascript,setInterval(gc,1000).unref()',
    });
    const people = await Promise.all(range(10).map(() => signUp(url, 'Writer')));
    const chatId = await people[0].createGroup('Busy', people.slice(1));

    async function round() {
      await Promise.all(
        people.map(async (person, index) => {
          await person.connect();
          await Promise.allSettled(
            range(index === 0 ? 400 : 5).map(() => person.send(chatId, 'x'.repeat(2000))),
          );
          await person.emit('receipt', { chatId, readUpTo: Date.now() });
          await person.call('GET /chats');
          person.socket.close();
          person.events.length = 0;
        }),
      );
    }

    async function heapMegabytesAfter(rounds) {
      for (let done = 0; done < rounds; done++) await round();
      await new Promise((resolve) => setTimeout(resolve, 2000));
      const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
      return Number(/^nodejs_heap_size_used_bytes (\d+)/m.exec(metrics)[1]) / 1e6;
    }

    const warm = await heapMegabytesAfter(3);
    expect((await heapMegabytesAfter(ROUNDS)) - warm).toBeLessThan(5);
  },
);
