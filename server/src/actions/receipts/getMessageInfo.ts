import type { MessageInfoReply, ReceiptTimes } from '@linnet/protocol';
import sql, { type Sql } from 'sql-template-tag';
import type { Context } from '../../context';
import { readAsMember } from '../chats/guard';
import { requireMessage } from '../messages/messageRecords';
import { requireSender, type MessageAddress } from '../messages/reviseMessage';
import type { Mark } from './findMoves';

export function getMessageInfo(
  context: Context,
  uid: string,
  { chatId, messageId }: MessageAddress,
): Promise<MessageInfoReply> {
  return context.db.snapshot(async (db) => {
    await readAsMember(db, uid, chatId);
    const message = await requireMessage(db, chatId, messageId);
    requireSender(message, uid);

    const passedAt = (mark: Mark): Sql => sql`(
      select advanced_at from receipt_advances
      where chat_id = members.chat_id and uid = members.uid and mark = ${mark}
        and up_to >= ${message.serverAt}
      order by up_to limit 1)`;
    const receipts = await db.query<ReceiptTimes>(sql`
      select uid, ${passedAt('deliveredUpTo')} as "deliveredAt", ${passedAt('readUpTo')} as "readAt"
      from members where chat_id = ${chatId} and uid <> ${uid} and joined_at <= ${message.serverAt}
      order by standing`);
    return { receipts };
  });
}
