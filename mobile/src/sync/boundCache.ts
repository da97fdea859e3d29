import { mentionedIn, mentionedInChat, quoteOf, type Chat } from '@linnet/protocol';
import { compact, sumBy, uniq } from 'es-toolkit';
import type { Cached } from './cache';
import { newestPageOnly } from './history';

// Android cannot read back an entry of more than about 2 MB.
const TOTAL_BYTES = 1_900_000;
const ROW_BYTES = 1_600_000;
const HISTORIES = 50;
const LONG_TEXT = 500;

const sizes = new WeakMap<object, number>();

function sizeOf(value: object): number {
  const size = sizes.get(value) ?? new TextEncoder().encode(JSON.stringify(value)).length;
  sizes.set(value, size);
  return size;
}

function peopleInRow(chat: Chat): string[] {
  return mentionedInChat(chat, Object.keys(chat.memberIds), chat.lastMessage);
}

/** Cuts a long preview short. Such a row's clock is set to 0, so that any fetched copy wins. */
function abridge(chat: Chat): Chat {
  if (!chat.lastMessage || chat.lastMessage.text.length <= LONG_TEXT) return chat;
  const text = `${quoteOf(chat.lastMessage).text}…`;
  const lastMessage = { ...chat.lastMessage, text };
  return { ...chat, lastMessage, lastMessageText: text, changedAt: 0 };
}

/** What is stored: the rows, the newest page of the most recent chats, and the people in those. */
export function boundCache({ chats, users, histories }: Cached): Cached {
  const kept: Cached = { users: {}, histories: {} };
  let bytes = 0;

  function reserve(parts: object[], uids: string[], limit: number): boolean {
    const people = compact(uniq(uids).map((uid) => !kept.users[uid] && users[uid]));
    const size = sumBy(parts, sizeOf) + sumBy(people, (user) => sizeOf(user) + user.uid.length);
    if (bytes + size > limit) return false;
    bytes += size;
    for (const user of people) kept.users[user.uid] = user;
    return true;
  }

  kept.chats = chats?.map(abridge).filter((chat) => reserve([chat], peopleInRow(chat), ROW_BYTES));

  const recent = compact(
    (kept.chats ?? []).map(({ id }) => histories[id] && { id, ...histories[id] }),
  );
  for (const { id, ...whole } of recent.slice(0, HISTORIES)) {
    const history = newestPageOnly(whole);
    const { messages } = history.latest;
    if (reserve(messages, messages.flatMap(mentionedIn), TOTAL_BYTES)) kept.histories[id] = history;
  }
  return kept;
}
