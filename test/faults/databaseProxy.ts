import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands between a server and the test's PostgreSQL, so that the test can take it away. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const links = new Set<Socket>();
  let isUp = true;
  let fatalText: string | undefined;

  const proxy = createServer((client) => {
    if (!isUp) return void client.destroy();
    const database = connect(Number(port || 5432), hostname);
    let isDead = false;
    for (const [from, to] of [
      [client, database],
      [database, client],
    ]) {
      links.add(from.setNoDelay());
      from
        .on('error', () => from.destroy())
        .on('close', () => to.destroy())
        .on('data', (chunk) => {
          if (fatalText && chunk.includes(fatalText)) [isDead, fatalText] = [true, undefined];
          if (!isDead) to.write(chunk);
        });
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function takeAway() {
    isUp = false;
    links.forEach((link) => link.destroy());
  }
  onTestFinished(() => {
    takeAway();
    proxy.close();
  });

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    takeAway,
    /** The next link to carry this text dies there, with no close. */
    silenceAt: (text: string) => void (fatalText = text),
    bringBack: () => void (isUp = true),
  };
}
