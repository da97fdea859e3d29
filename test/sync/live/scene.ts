import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { Device } from '../../fakes/device';
import { FaultyWire } from '../../fakes/faultyWire';
import { signUp, type Client } from '../../support/client';
import { startTestServer, type TestServer } from '../../support/server';

/** A device of that person's, signed in to the real server and caught up. */
export async function phoneOf({ me, serverUrl }: Pick<Client, 'me' | 'serverUrl'>) {
  const wire = new FaultyWire([serverUrl]);
  const phone = Object.assign(new Device(wire, serverUrl, `test:${me.email}`), { wire });
  onTestFinished(() => phone.engine.stop());
  await phone.engine.start();
  await phone.engine.signIn();
  if (me.username) await expect.poll(() => phone.account.cache.chats()).toBeDefined();
  return phone;
}

export const numbered = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, count) => `${from + count}`);

export async function sendAll(sender: Client, chatId: string, texts: string[]) {
  const sent = [];
  for (const text of texts) sent.push(await sender.send(chatId, text));
  return sent;
}

/** Runs the real server for a file's tests, and gives each the scene that they start from. */
export function withRealServer() {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  /** Ana speaks the bare wire; Ben has the app. */
  return async function anaAndBen() {
    const [ana, ben] = await Promise.all([signUp(server.url, 'Ana'), signUp(server.url, 'Ben')]);
    await ana.connect();
    onTestFinished(() => void ana.socket.disconnect());
    return { ana, ben, phone: await phoneOf(ben), chatId: ana.chatWith(ben), url: server.url };
  };
}
