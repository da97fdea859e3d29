import {
  limits,
  mentionedIn,
  searchTermsOf,
  type SearchQuery,
  type SearchReply,
} from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { readAsMember } from '../chats/guard';
import { loadUsers } from '../users/userRecords';
import { loadMessages } from './messageRecords';

/** The search text of a row of `messages`. Only a long one costs a look beyond the index. */
const searchTextSql = sql`
  coalesce(short_search_text, (
    select search_text from messages whole
    where chat_id = messages.chat_id and server_at = messages.server_at))`;

export function findMessages(
  context: Context,
  uid: string,
  { q, chatId, before = Number.MAX_SAFE_INTEGER }: SearchQuery,
): Promise<SearchReply> {
  // Search text holds only letters, digits and spaces, so LIKE finds nothing to interpret in it.
  const patterns = searchTermsOf(q).map((term) => `%${term}%`);

  return context.db.snapshot(async (db) => {
    if (chatId) await readAsMember(db, uid, chatId);
    if (patterns.length === 0) return { messages: [], users: [], hasMore: false };

    // Two chats can share a serverAt, and `before` is exclusive, so a page takes in all of a tie.
    const hits = await db.query<{ id: string; total: number }>(sql`
      select (select id from messages where chat_id = page.chat_id and server_at = page.server_at), total
      from (
        select chat_id, server_at, count(*) over () as total
        from members, lateral (
          select server_at from messages
          where chat_id = members.chat_id and server_at < ${before} and ${searchTextSql} like all(${patterns})
          order by server_at desc limit ${limits.messagePage + 1}
        ) hit
        where uid = ${uid} and ${chatId ? sql`chat_id = ${chatId}` : sql`true`}
        order by server_at desc fetch first ${limits.messagePage} rows with ties
      ) page`);

    const messages = await loadMessages(db, sql`id = any(${hits.map(({ id }) => id)})`);
    return {
      messages: messages.reverse(),
      users: await loadUsers(db, uid, messages.flatMap(mentionedIn)),
      hasMore: hits.some(({ total }) => total > hits.length),
    };
  });
}
