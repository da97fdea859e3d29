import { connectionConfig } from '@linnet/server/db/connection';
import { sumBy } from 'es-toolkit';
import { Pool } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestStorage } from '../support/database';
import { startServerProcess } from '../support/serverProcess';
import { playHistory } from './history';

// Each history has a seed of its own, counted up from SEED. The steps follow from the seed; how
// they interleave is up to real sockets and a real database.
const SEED = Number(process.env.SEED ?? 1);
const COUNT = Number(process.env.COUNT ?? (process.env.MODE === 'long' ? 1000 : 24));
const AT_ONCE = 16;
const FAILURES_SHOWN = 3;

// Only the waits between retries are shortened, so that a history takes a moment.
vi.mock('@/services/backoff', async (importOriginal) => {
  const { backoff } = await importOriginal<typeof import('@/services/backoff')>();
  return { backoff: (failures: number) => backoff(failures) / 100 };
});

test(
  `in ${COUNT} histories on two servers no message is lost, doubled or reordered, and nobody is let in`,
  { timeout: 60_000 + COUNT * 3000 },
  async () => {
    const storage = await createTestStorage();
    const pool = new Pool({ ...connectionConfig(storage.databaseUrl), max: 1 });
    onTestFinished(() => pool.end().then(storage.remove));
    const servers = await Promise.all([startServerProcess(storage), startServerProcess(storage)]);
    const serverUrls = servers.map(({ url }) => url);
    const query = async (text, values) => (await pool.query(text, values)).rows;

    const seeds = Array.from({ length: COUNT }, (_, count) => SEED + count).values();
    const played = [];
    const failures = [];
    async function playInTurn() {
      for (const seed of seeds) {
        if (failures.length >= FAILURES_SHOWN) return;
        await playHistory(seed, serverUrls, query).then(
          (outcome) => played.push(outcome),
          (error) => failures.push(error),
        );
      }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, playInTurn));

    if (failures.length > 0) throw new AggregateError(failures.slice(0, FAILURES_SHOWN));
    const messages = sumBy(played, (outcome) => outcome.messages);
    expect(messages).toBeGreaterThan(0);
    console.info(
      `${COUNT} histories from seed ${SEED}: ${sumBy(played, ({ steps }) => steps)} steps, ${messages} messages`,
    );
  },
);
