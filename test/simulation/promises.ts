import { tickState, type Chat, type ChatsReply, type GroupEvent } from '@linnet/protocol';
import { memoize, omit } from 'es-toolkit';
import { expect } from 'vitest';
import { isUnbegun, receiptOf } from '@/sync/chatRow';
import { covers } from '@/sync/history';
import type { Person, Phone, World } from './world';

interface Stored {
  id: string;
  chatId: string;
  senderId: string;
  event: GroupEvent | null;
}

export type Query = <Row>(text: string, values: unknown[]) => Promise<Row[]>;

/** What must be true once a history has settled. */
export async function checkPromises(world: World, query: Query) {
  const stored = await query<Stored>(
    `select id, chat_id as "chatId", sender_id as "senderId", event
     from messages where chat_id = any($1) order by server_at`,
    [world.people.flatMap((person) => world.chatIdsFor(person))],
  );
  for (const phone of world.phones) {
    expect(phone.wire.surprises, 'answers that a working server never gives').toEqual([]);
    expect(phone.status).toBe(phone.person.isDeleted ? 'signedOut' : 'signedIn');
    if (!phone.person.isDeleted) nothingLostOrReordered(world, phone, stored);
  }
  nothingDoubled(world, stored);
  world.groupIds.forEach((groupId) =>
    nobodyLetIn(stored.filter(({ chatId }) => chatId === groupId)),
  );
  const living = world.people.filter(({ isDeleted }) => !isDeleted);
  await Promise.all(living.map((person) => cachesEqualAFreshFetch(world, person)));
}

function nothingLostOrReordered({ groupIds }: World, phone: Phone, stored: Stored[]) {
  for (const chatId of new Set(phone.written.map((entry) => entry.chatId))) {
    const onServer = stored.filter((row) => row.chatId === chatId).map(({ id }) => id);
    const wasEmptied = groupIds.includes(chatId) && onServer.length === 0;
    if (wasEmptied) continue;

    const written = phone.written.filter((entry) => entry.chatId === chatId && !entry.isDiscarded);
    const shownAsFailed = phone.unsent(chatId).map(({ messageId }) => messageId);
    const accountedFor = new Set([...onServer, ...shownAsFailed]);
    const lost = written.filter(({ messageId }) => !accountedFor.has(messageId));
    expect(lost, 'messages lost').toEqual([]);
    const twins = phone.messages(chatId).filter(({ id }) => shownAsFailed.includes(id));
    expect(twins, 'messages with two bubbles').toEqual([]);

    const inOrder = written.filter(({ everFailed }) => !everFailed).map((entry) => entry.messageId);
    expect(
      onServer.filter((id) => inOrder.includes(id)),
      'the order written',
    ).toEqual(inOrder);
  }
}

function nothingDoubled({ phones }: World, stored: Stored[]) {
  const written = phones.flatMap((phone) => (phone.person.isDeleted ? [] : phone.written));
  const unclaimed = new Set(written.map(({ messageId }) => messageId));
  const extra = stored.filter(({ id, event }) => !event && !unclaimed.delete(id));
  expect(extra, 'messages doubled, or left by a deleted account').toEqual([]);
}

/** Replays a group's system messages, to see that whoever wrote was a member at the time. */
function nobodyLetIn(messages: Stored[]) {
  const members = new Set(messages.slice(0, 1).map(({ senderId }) => senderId));
  for (const { senderId, event } of messages) {
    if (event?.type !== 'succeeded') expect([...members], 'only members write').toContain(senderId);
    for (const uid of event?.uids ?? []) {
      if (event?.type === 'created' || event?.type === 'added') members.add(uid);
      if (event?.type === 'left' || event?.type === 'removed') members.delete(uid);
    }
  }
}

/** Other people's marks reach a device only where they move its ticks, which are compared apart. */
function comparable(chat: Chat, uid: string) {
  return { ...omit(chat, ['receipts', 'lastReadAt']), ownReceipt: receiptOf(chat, uid) };
}

async function cachesEqualAFreshFetch(world: World, person: Person) {
  const { witness } = person;
  const { uid } = witness;
  const fresh: ChatsReply = await witness.call('GET /chats');
  const fetchHistory = memoize((chatId: string) => witness.history(chatId));

  for (const chat of fresh.chats.filter(({ unreadCount }) => unreadCount > 0)) {
    const { deliveredUpTo } = receiptOf(chat, uid)!;
    expect(deliveredUpTo, 'delivery').toBeGreaterThanOrEqual(chat.lastMessageAt);
  }

  for (const phone of world.phones.filter((other) => other.person === person)) {
    const { cache } = phone.account;
    const on = (what: string) => `${what} on phone ${world.phones.indexOf(phone)}`;
    const rows = (chats: Chat[] | undefined) => chats?.map((chat) => comparable(chat, uid));
    const isAwaited = (chat: Chat) => isUnbegun(chat) && phone.unsent(chat.id).length > 0;
    const listed = cache.chats()?.filter((chat) => !isAwaited(chat));
    expect(rows(listed), on('the list')).toEqual(rows(fresh.chats));

    const otherGroups = world.groupIds.filter((groupId) => !cache.chat(groupId));
    expect(otherGroups.filter(cache.history), on("other people's groups")).toEqual([]);

    for (const { online, lastOnlineAt, ...profile } of fresh.users) {
      const held = cache.user(profile.uid);
      const shared = fresh.chats.filter(({ memberIds }) => memberIds[profile.uid]);
      if (profile.deleted || shared.length > 0)
        expect(held, on('a profile')).toMatchObject(omit(profile, ['changedAt']));
      if (fresh.chats.some(({ id }) => id === witness.chatWith(profile))) {
        expect([held?.online, held?.lastOnlineAt], on('presence')).toEqual([online, lastOnlineAt]);
      }
    }

    for (const chat of fresh.chats) {
      const { latest, window } = cache.history(chat.id) ?? {};
      if (!latest) continue;
      const messages = await fetchHistory(chat.id);
      for (const span of window ? [latest, window] : [latest]) {
        const covered = messages.filter(({ serverAt }) => covers(span, serverAt));
        expect(span.messages, on('messages')).toEqual(covered);
      }
      const own = messages.filter(({ senderId }) => senderId === uid);
      const ticks = ({ receipts }: Chat) => own.map((message) => tickState(message, receipts));
      expect(ticks(cache.chat(chat.id)!), on('ticks')).toEqual(ticks(chat));
      if (phone.onScreen?.chatId === chat.id) expect(chat.unreadCount, on('reading')).toBe(0);
    }
  }
}
