import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
import { emit } from '../notices';
import { unreadCountSql } from './receiptSql';
import type { Move } from './findMoves';

/**
 * Tells the movers' own devices, and those whose ticks may change. Telling every member would cost
 * a group of 100 some 10,000 receipts per message.
 */
export async function announceReceipts(tx: Transaction, moves: Move[]): Promise<void> {
  const movesByChat = groupBy(moves, ({ chatId }) => chatId);
  const spans = Object.entries(movesByChat).map(([chatId, chatMoves]) => ({
    chatId,
    above: Math.min(...chatMoves.map(coveredAbove)),
    upTo: Math.max(...chatMoves.map(({ after }) => after.deliveredUpTo)),
  }));
  const movers = moves.map((move) => ({
    chatId: move.chatId,
    uid: move.after.uid,
    read: hasRead(move),
  }));

  const [counts, covered] = await Promise.all([
    tx.query<{ unreadCount: number | null }>(sql`
      select (select ${unreadCountSql} from members
              where read and chat_id = "chatId" and uid = mover.uid) as "unreadCount"
      from json_to_recordset(${JSON.stringify(movers)}) as mover ("chatId" text, uid uuid, read boolean)`),
    tx.query<{ chatId: string; senderIds: string[] }>(sql`
      select "chatId", array(
        select sender_id from messages
        where chat_id = "chatId" and server_at > above and server_at <= "upTo"
        intersect select uid from members where chat_id = "chatId") as "senderIds"
      from json_to_recordset(${JSON.stringify(spans)}) as ("chatId" text, above bigint, "upTo" bigint)`),
  ]);

  moves.forEach(({ chatId, after }, index) => {
    const unreadCount = counts[index]?.unreadCount ?? undefined;
    emit(tx, [after.uid], 'receipt:update', { chatId, receipts: [after], unreadCount });
  });
  for (const { chatId, senderIds } of covered) {
    const receipts = movesByChat[chatId]!.map(({ after }) => after);
    const to = senderIds.filter((senderId) => receipts.some(({ uid }) => uid !== senderId));
    emit(tx, to, 'receipt:update', { chatId, receipts });
  }
}

function hasRead({ before, after }: Move): boolean {
  return after.readUpTo > before.readUpTo;
}

function coveredAbove(move: Move): number {
  const { readUpTo, deliveredUpTo, joinedAt } = move.before;
  return Math.max(hasRead(move) ? readUpTo : deliveredUpTo, joinedAt - 1);
}
