import { mentionedIn, type ChangesReply, type Message } from '@linnet/protocol';
import { sortBy, unionBy } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import type { Context } from '../../context';
import { loadChat } from '../chats/chatRecords';
import { readAsMember } from '../chats/guard';
import { loadMessages, wasRevisedSql } from './messageRecords';

/** Past this many, starting again from the newest page is less work for the device. */
const MAX_CHANGES = 200;

/** What a device has missed since the clock value that it holds. */
export function getChanges(
  context: Context,
  uid: string,
  chatId: string,
  after: number,
): Promise<ChangesReply> {
  return context.db.snapshot(async (db) => {
    const { changedAt, erasedAt } = await readAsMember(db, uid, chatId);
    // A device is ahead of the clock only if the database was restored from a backup.
    if (after < erasedAt || after > changedAt) return { reset: true };

    // Asked apart, so that each stops at its limit however far behind the device is.
    const load = (which: Sql): Promise<Message[]> =>
      loadMessages(db, sql`chat_id = ${chatId} and ${which} limit ${MAX_CHANGES + 1}`);
    const [revised, sent] = await Promise.all([
      load(sql`${wasRevisedSql} and changed_at > ${after} order by changed_at`),
      load(sql`server_at > ${after} order by server_at`),
    ]);
    const messages = sortBy(
      unionBy(revised, sent, ({ id }) => id),
      ['serverAt'],
    );
    if (messages.length > MAX_CHANGES) return { reset: true };

    const { chat, users } = await loadChat(db, uid, chatId, messages.flatMap(mentionedIn));
    return { chat, messages, users, changedAt };
  });
}
