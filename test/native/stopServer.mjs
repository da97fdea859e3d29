import { once } from 'node:events';

export default async function stopServer() {
  globalThis.testServer.disconnect();
  await once(globalThis.testServer, 'exit');
}
