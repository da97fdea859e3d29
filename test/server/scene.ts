import { afterAll, beforeAll } from 'vitest';
import { signUp, type Client } from '../support/client';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/server';

/** A server for one test file, and ways to put people on it. */
export function setScene(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());

  /** New people, each connected on one device. */
  async function people<const Names extends string[]>(...names: Names) {
    const clients = names.map(async (name) => (await signUp(server.url, name)).connect());
    return (await Promise.all(clients)) as { [Index in keyof Names]: Client };
  }

  /** Ana's group with Ben and Cleo. */
  async function group() {
    const [ana, ben, cleo] = await people('Ana', 'Ben', 'Cleo');
    return { ana, ben, cleo, chatId: await ana.createGroup('Trip', [ben, cleo]) };
  }

  /** Ana and Ben, who have not written yet. */
  async function pair() {
    const [ana, ben] = await people('Ana', 'Ben');
    return { ana, ben, chatId: ana.chatWith(ben) };
  }

  /** Many people at once, none of them connected. */
  function crowd(size: number) {
    return Promise.all(Array.from({ length: size }, () => signUp(server.url, 'Extra')));
  }

  return { server, people, group, pair, crowd };
}

/** Resolves once the client has heard all that was committed so far, since events keep that order. */
export async function caughtUp(client: Client) {
  const { changedAt } = await client.call('PUT /me', {});
  await client.hear(
    'user:update',
    (user) => user.uid === client.uid && user.changedAt === changedAt,
  );
}

export function texts(messages: { text: string; kind?: string }[]) {
  return messages.filter(({ kind }) => kind !== 'system').map(({ text }) => text);
}
