import type { Receipt, ReceiptPayload } from '@linnet/protocol';
import { groupBy } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
import { receiptSql, unreadCountSql } from './receiptSql';

export interface ReceiptClaim extends ReceiptPayload {
  uid: string;
}

export type Mark = 'deliveredUpTo' | 'readUpTo';

interface Move {
  /** As it will be. */
  receipt: Receipt;
  risen: Mark[];
  /** Null unless the member has read more. */
  unreadCount: number | null;
}

export interface ChatMoves {
  chatId: string;
  /** At most one per member, however many claims they made. */
  moves: Move[];
  /** The members who wrote the messages that these moves pass. */
  senderIds: string[];
}

export function findMoves(tx: Transaction, claims: ReceiptClaim[]): Promise<ChatMoves[]> {
  return tx.query<ChatMoves>(sql`
    select chat_id as "chatId", moves, array(
      select sender_id from messages
      where chat_id = moved.chat_id and server_at > above and server_at <= up_to
      intersect select uid from members where chat_id = moved.chat_id) as "senderIds"
    from (
      select chat_id,
        json_agg(json_build_object(
          'receipt', ${receiptSql},
          'risen', array_remove(array[
            case when delivered_up_to > was_delivered then 'deliveredUpTo' end,
            case when read_up_to > was_read then 'readUpTo' end], null),
          'unreadCount', case when read_up_to > was_read then ${unreadCountSql} end)) as moves,
        min(greatest(joined_at - 1,
          case when read_up_to > was_read then was_read else was_delivered end)) as above,
        max(delivered_up_to) as up_to
      from (${raisedMembersSql(claims)}) members
      where delivered_up_to > was_delivered or read_up_to > was_read
      group by chat_id
    ) moved`);
}

/** Marks only rise, never pass the newest message, and reading implies delivery. */
function raisedMembersSql(claims: ReceiptClaim[]): Sql {
  return sql`
    select chat_id, member.uid, joined_at, delivered_up_to as was_delivered, read_up_to as was_read,
      greatest(delivered_up_to, least(greatest("deliveredUpTo", "readUpTo"), newest)) as delivered_up_to,
      greatest(read_up_to, least("readUpTo", newest)) as read_up_to
    from json_to_recordset(${JSON.stringify(highestOfEachMember(claims))})
        as claim ("chatId" text, uid uuid, "deliveredUpTo" bigint, "readUpTo" bigint),
      lateral (select * from members where chat_id = "chatId" and uid = claim.uid limit 1) member,
      lateral (select coalesce(max(server_at), 0) as newest from messages where chat_id = "chatId") chat`;
}

function highestOfEachMember(claims: ReceiptClaim[]): Required<ReceiptClaim>[] {
  return Object.entries(groupBy(claims, ({ chatId }) => chatId)).flatMap(([chatId, inChat]) =>
    Object.entries(groupBy(inChat, ({ uid }) => uid)).map(([uid, own]) => {
      const highest = (mark: Mark): number => Math.max(...own.map((claim) => claim[mark] ?? 0));
      return {
        chatId,
        uid,
        deliveredUpTo: highest('deliveredUpTo'),
        readUpTo: highest('readUpTo'),
      };
    }),
  );
}
