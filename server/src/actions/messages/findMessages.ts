import { limits, searchTextOf, type SearchQuery, type SearchReply } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { readAsMember } from '../chats/guard';
import { loadUsers } from '../users/userRecords';
import { loadMessages, mentionedIn } from './messageRecords';

export function findMessages(
  context: Context,
  uid: string,
  { q, chatId, before = Number.MAX_SAFE_INTEGER }: SearchQuery,
): Promise<SearchReply> {
  // Search text holds only letters, digits and spaces, so LIKE finds nothing to interpret in it.
  const terms = q.split(/\s+/).map(searchTextOf).filter(Boolean);
  const patterns = terms.map((term) => `%${term}%`);

  return context.db.snapshot(async (db) => {
    if (chatId) await readAsMember(db, uid, chatId);
    if (patterns.length === 0) return { messages: [], users: [], hasMore: false };

    // Two chats can share a serverAt, and `before` is exclusive, so a page takes in all of a tie.
    const hits = await db.query<{ id: string; total: number }>(sql`
      select id, count(*) over () as total
      from members, lateral (
        select id, server_at from messages
        where chat_id = members.chat_id and server_at < ${before} and search_text like all(${patterns})
        order by server_at desc limit ${limits.messagePage + 1}
      ) hit
      where uid = ${uid} and ${chatId ? sql`chat_id = ${chatId}` : sql`true`}
      order by server_at desc fetch first ${limits.messagePage} rows with ties`);

    const messages = await loadMessages(db, sql`id = any(${hits.map(({ id }) => id)})`);
    return {
      messages: messages.reverse(),
      users: await loadUsers(db, uid, messages.flatMap(mentionedIn)),
      hasMore: hits.some(({ total }) => total > hits.length),
    };
  });
}
