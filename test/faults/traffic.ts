import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { signUp, type Client } from '../support/client';

/** People who keep writing, and repeat each message until it is acked, as an outbox does. */
export async function startTraffic(serverUrl: string) {
  const people = await Promise.all(range(6).map(() => signUp(serverUrl, 'Writer')));
  const groupId = await people[0].createGroup('Busy', people.slice(1));
  const writers = people.map((person, index) => ({
    person,
    chatId: index % 2 ? groupId : person.chatWith(people[index + 1]),
    acked: [],
  }));
  let stopping = false;
  let abandoned = false;
  onTestFinished(() => void (stopping = abandoned = true));

  async function sendUntilAcked(person: Client, chatId: string) {
    const id = randomUUID();
    while (!abandoned) {
      try {
        if (!person.socket?.connected) await person.connect();
        const { serverAt } = await person.send(chatId, 'confidential', { id });
        return { id, serverAt };
      } catch {
        await sleep(20);
      }
    }
  }

  const writing = writers.map(async ({ person, chatId, acked }) => {
    while (!stopping) acked.push(await sendUntilAcked(person, chatId));
  });

  return {
    people,

    /** Resolves once every writer has had more messages acked. */
    async flows() {
      const goals = writers.map(({ acked }) => acked.length + 10);
      await expect
        .poll(() => writers.every(({ acked }, index) => acked.length >= goals[index]), {
          timeout: 25_000,
        })
        .toBe(true);
    },

    async expectEveryAckedMessageOnceAndInOrder() {
      stopping = true;
      await Promise.all(writing);
      for (const { person, chatId, acked } of writers) {
        const own = (await person.history(chatId)).filter(
          ({ senderId, kind }) => senderId === person.uid && kind === 'text',
        );
        expect(own.map(({ id, serverAt }) => ({ id, serverAt }))).toEqual(acked);
        person.socket.close();
      }
    },
  };
}
