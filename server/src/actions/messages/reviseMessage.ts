import { Refusal, searchTextOf, type Message } from '@linnet/protocol';
import { isEqual } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { Transaction } from '../../db/transaction';
import { advanceClock } from '../chats/clock';
import { lockAsMember, type ChatState } from '../chats/guard';
import { discardPhotos } from '../media/discardPhotos';
import { emit } from '../notices';
import { requireMessage } from './messageRecords';

export interface MessageAddress {
  chatId: string;
  messageId: string;
}

/** The one way a message changes: an edit, an unsend and a reaction each supply only `revise`. */
export function reviseMessage(
  context: Context,
  uid: string,
  { chatId, messageId }: MessageAddress,
  revise: (message: Message, chat: ChatState, tx: Transaction) => Message,
): Promise<Message> {
  return context.db.transaction(async (tx) => {
    const chat = await lockAsMember(tx, uid, chatId);
    const before = await requireMessage(tx, chatId, messageId);
    if (before.kind === 'system') throw new Refusal('forbidden', "That message can't be changed");
    const revised = revise(before, chat, tx);
    if (isEqual(revised, before)) return before;
    if (before.unsent) throw new Refusal('conflict', 'That message was unsent');

    const prevAt = chat.changedAt;
    const message = { ...revised, changedAt: advanceClock(tx, chat) };
    tx.write(sql`update chats set changed_at = ${message.changedAt} where id = ${chatId}`);
    tx.write(sql`
      update messages
      set changed_at = ${message.changedAt}, text = ${message.text},
        search_text = ${searchTextOf(message.text)}, edited_at = ${message.editedAt},
        unsent = ${message.unsent}, reactions = ${message.reactions},
        reply_to_id = ${message.replyToId}, photo_url = ${message.photoUrl},
        photo_width = ${message.photoWidth}, photo_height = ${message.photoHeight}
      where id = ${messageId}`);
    if (message.photoUrl !== before.photoUrl) {
      await discardPhotos(context, tx, sql`url = ${before.photoUrl}`);
    }
    emit(tx, chat.memberIds, 'message:update', { ...message, prevAt });
    return message;
  });
}

export function requireSender(message: Message, uid: string): void {
  if (message.senderId !== uid) throw new Refusal('forbidden', "That isn't your message");
}
