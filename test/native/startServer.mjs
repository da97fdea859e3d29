import { fork } from 'node:child_process';
import { once } from 'node:events';

/** One real server for all native tests, in a process of its own, where Jest's loader is not. */
export default async function startServer() {
  const server = fork(new URL('server.ts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  const [url] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (typeof url !== 'string') throw new Error('The server for the native tests did not start');
  process.env.TEST_SERVER_URL = url;
  globalThis.testServer = server;
}
