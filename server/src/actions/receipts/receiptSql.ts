import sql from 'sql-template-tag';

/** The Receipt of a row of `members`. */
export const receiptSql = sql`
  json_build_object('uid', uid, 'deliveredUpTo', delivered_up_to, 'readUpTo', read_up_to,
    'joinedAt', joined_at)`;

/** The unread count of a row of `members`. Counted and never stored, so it cannot drift. */
export const unreadCountSql = sql`(
  select count(*) from messages
  where chat_id = members.chat_id and server_at > greatest(read_up_to, joined_at - 1)
    and sender_id <> members.uid and kind = 'text' and unsent is null)`;
