import {
  quoteOf,
  Refusal,
  type Message,
  type Quote,
  type SendPayload,
  type Sent,
} from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
import { metrics } from '../../metrics';
import { keepRefusal, type Attempt } from '../chats/chatQueue';
import { announceChat } from '../chats/chatRecords';
import { lockChats, requireMember, requireWritable, type ChatState } from '../chats/guard';
import { closeUnusedChats, hasNoHistory, openDirectChats } from '../chats/openDirectChats';
import { claimPhoto } from '../media/claimPhoto';
import { stampMessage, storeMessages, type Draft } from './history';
import { loadMessages } from './messageRecords';

export interface Send extends SendPayload {
  uid: string;
}

/** Text sent to existing chats takes two round trips to the database, however many messages. */
export async function sendMessages(
  tx: Transaction,
  sends: Send[],
  { mode, isRetry }: Attempt,
): Promise<(Sent | Refusal)[]> {
  if (isRetry) await openDirectChats(tx, sends, mode);

  const namedIds = sends.flatMap(({ id, replyToId }) => (replyToId ? [id, replyToId] : id));
  const [chats, named] = await Promise.all([
    lockChats(
      tx,
      sends.map(({ chatId }) => chatId),
      mode,
    ),
    loadMessages(tx, sql`id = any(${namedIds})`),
  ]);
  const known = new Map(named.map((message) => [message.id, message]));
  const accepted: Message[] = [];

  async function accept({ uid, ...payload }: Send): Promise<Sent> {
    const { id, chatId, replyToId, photoUrl } = payload;
    const earlier = known.get(id);
    if (earlier?.senderId === uid && earlier.chatId === chatId)
      return { serverAt: earlier.serverAt };

    const chat = requireMember(chats.get(chatId), uid);
    requireWritable(chat);
    if (earlier) throw new Refusal('conflict', 'That message id is already in use');

    const draft: Draft = { senderId: uid, kind: 'text', ...payload };
    if (replyToId) draft.replyTo = quoteFrom(chat, known.get(replyToId));
    // Last of the checks, since nothing may be refused once it has written.
    if (photoUrl)
      Object.assign(draft, await claimPhoto(tx, photoUrl, { use: 'message', uid, chatId }));

    if (hasNoHistory(chat)) await announceChat(tx, chatId, chat.memberIds);
    const message = stampMessage(tx, chat, draft);
    known.set(id, message);
    accepted.push(message);
    return { serverAt: message.serverAt };
  }

  const answers: (Sent | Refusal)[] = [];
  for (const send of sends) answers.push(await accept(send).catch(keepRefusal));

  if (accepted.length > 0) {
    storeMessages(tx, accepted);
    metrics.batchSize.observe(accepted.length);
  }
  closeUnusedChats(tx, [...chats.values()]);
  return answers;
}

function quoteFrom(chat: ChatState, original: Message | undefined): Quote | undefined {
  // The original may have been erased while its reply waited in an outbox.
  if (!original && chat.erasedAt > 0) return undefined;
  if (original?.chatId !== chat.id || original.kind !== 'text') {
    throw new Refusal('bad_input', "The message you replied to isn't in this chat");
  }
  return quoteOf(original);
}
