import { limits, mentionedIn, type PageQuery, type PageReply } from '@linnet/protocol';
import { takeRight } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { readAsMember } from '../chats/guard';
import { loadUsers } from '../users/userRecords';
import { loadMessages } from './messageRecords';

/** Every kind of page is some messages up to a point in time, and some after it. */
function spanOf({ before, after, around, limit = Infinity }: PageQuery): {
  upTo: number;
  olderCount: number;
  newerCount: number;
} {
  const size = Math.min(limit, limits.messagePage);
  if (after !== undefined) return { upTo: after, olderCount: 0, newerCount: size };
  if (around !== undefined) {
    return { upTo: around, olderCount: Math.ceil(size / 2), newerCount: Math.floor(size / 2) };
  }
  return { upTo: (before ?? Number.MAX_SAFE_INTEGER) - 1, olderCount: size, newerCount: 0 };
}

export function getPage(
  context: Context,
  uid: string,
  chatId: string,
  query: PageQuery,
): Promise<PageReply> {
  const { upTo, olderCount, newerCount } = spanOf(query);
  return context.db.snapshot(async (db) => {
    // One more than fits on each side tells whether the history goes on there.
    const [chat, older, newer] = await Promise.all([
      readAsMember(db, uid, chatId),
      loadMessages(
        db,
        sql`chat_id = ${chatId} and server_at <= ${upTo} order by server_at desc limit ${olderCount + 1}`,
      ),
      loadMessages(
        db,
        sql`chat_id = ${chatId} and server_at > ${upTo} order by server_at limit ${newerCount + 1}`,
      ),
    ]);
    const messages = [...takeRight(older, olderCount), ...newer.slice(0, newerCount)];
    return {
      messages,
      users: await loadUsers(db, uid, messages.flatMap(mentionedIn)),
      hasMore: older.length > olderCount,
      hasNewer: newer.length > newerCount,
      changedAt: chat.changedAt,
    };
  });
}
