import { withConnection } from '@linnet/server/db/connection';
import { migrate } from '@linnet/server/db/migrate';
import { startServer, type ServerParts } from '@linnet/server/server';
import { sampleChats } from './chats';
import { samplePeople } from './people';
import { playChat, type Cast } from './playChat';
import { signInAs } from './sampleClient';

async function signEveryoneIn(serverUrl: string): Promise<Cast> {
  const clients = Object.entries(samplePeople).map(async ([name, person]) => [
    name,
    await signInAs(person, serverUrl),
  ]);
  return Object.fromEntries(await Promise.all(clients)) as Cast;
}

/** The chats are acted out through the API of a server in this process, with its clock set back. */
async function playSamples(parts: ServerParts): Promise<void> {
  const settings = { ...parts.settings, HOST: '127.0.0.1', PORT: 0, RATE_LIMIT_FACTOR: 1000 };
  const server = await startServer({ ...parts, settings });
  const cast = await signEveryoneIn(server.url);

  const realNow = Date.now;
  const clock = { now: realNow() };
  Date.now = () => clock.now;
  try {
    for (const chat of sampleChats) await playChat(chat, cast, clock);
  } finally {
    Date.now = realNow;
    await server.close();
  }
}

/** Puts the sample people into a database that nobody has signed in to yet. */
export async function seedSamples(parts: ServerParts): Promise<void> {
  await migrate(parts.settings.DATABASE_URL);
  await withConnection(parts.settings.DATABASE_URL, async (client) => {
    // Two dev servers may be started on one database at once.
    await client.query("select pg_advisory_lock(hashtext('sample people'))");
    const { rowCount } = await client.query('select from users limit 1');
    if (rowCount === 0) await playSamples(parts);
  });
}
