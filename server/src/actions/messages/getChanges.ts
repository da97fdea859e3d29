import type { ChangesReply } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { loadChat } from '../chats/chatRecords';
import { readAsMember } from '../chats/guard';
import { loadMessages, mentionedIn } from './messageRecords';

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

    const sentSince = sql`server_at > ${after}`;
    const revisedSince = sql`changed_at > server_at and changed_at > ${after}`;
    const messages = await loadMessages(
      db,
      sql`chat_id = ${chatId} and (${sentSince} or ${revisedSince}) limit ${MAX_CHANGES + 1}`,
    );
    if (messages.length > MAX_CHANGES) return { reset: true };

    const { chat, users } = await loadChat(db, uid, chatId, messages.flatMap(mentionedIn));
    return { chat, messages, users, changedAt };
  });
}
