import { Refusal, type ReportBody } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { readAsMember } from '../chats/guard';
import { loadMessages, noSuchMessage } from '../messages/messageRecords';
import { requirePeople } from '../users/holdPeople';

/** A report points at its message and keeps no copy, so unsending still removes the text. */
export async function fileReport(
  { db }: Context,
  reporterId: string,
  { uid, messageId, reason }: ReportBody,
): Promise<void> {
  if (uid === reporterId) throw new Refusal('bad_input', "You can't report yourself");
  await db.transaction(async (tx) => {
    await requirePeople(tx, [reporterId, uid]);
    if (messageId) {
      const [message] = await loadMessages(tx, sql`id = ${messageId}`);
      if (message?.senderId !== uid) throw noSuchMessage();
      await readAsMember(tx, reporterId, message.chatId);
    }
    tx.write(sql`
      insert into reports (uid, reported_id, message_id, reason, created_at)
      values (${reporterId}, ${uid}, ${messageId}, ${reason}, ${tx.now})`);
  });
}
