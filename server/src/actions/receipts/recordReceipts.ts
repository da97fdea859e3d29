import type { Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
import { admitJobs } from '../chats/admitJobs';
import type { Attempt } from '../chats/chatQueue';
import { emit } from '../notices';
import { findMoves, type ChatMoves, type ReceiptClaim } from './findMoves';

/** Two round trips, since sends and other processes' receipts wait while the chats are held. */
export async function recordReceipts(
  tx: Transaction,
  claims: ReceiptClaim[],
  { mode }: Attempt,
): Promise<(undefined | Refusal)[]> {
  const [{ admitted, refusals }, claimed] = await Promise.all([
    admitJobs(tx, claims, mode),
    // Sent behind the lock, so what it finds in the chats that are held stays true.
    findMoves(tx, claims),
  ]);
  const heldIds = new Set(admitted.map(({ chat }) => chat.id));
  const moved = claimed.filter(({ chatId }) => heldIds.has(chatId));

  if (moved.length > 0) storeMoves(tx, moved);
  for (const chatMoves of moved) announceMoves(tx, chatMoves);
  return refusals;
}

function storeMoves(tx: Transaction, moved: ChatMoves[]): void {
  const rows = moved.flatMap(({ chatId, moves }) =>
    moves.map(({ receipt, risen }) => ({ chatId, risen, ...receipt })),
  );
  tx.write(sql`
    with stored as (
      update members set delivered_up_to = "deliveredUpTo", read_up_to = "readUpTo"
      from json_to_recordset(${JSON.stringify(rows)})
        as move ("chatId" text, uid uuid, "deliveredUpTo" bigint, "readUpTo" bigint, risen text[])
      where chat_id = "chatId" and members.uid = move.uid
      returning move.*
    )
    insert into receipt_advances (chat_id, uid, mark, up_to, advanced_at)
    select "chatId", uid, mark,
      case mark when 'readUpTo' then "readUpTo" else "deliveredUpTo" end, ${tx.now}
    from stored, unnest(risen) mark`);
}

/**
 * Tells the movers' own devices, and those whose ticks may change. Telling every member would cost
 * a group of 100 some 10,000 receipts per message.
 */
function announceMoves(tx: Transaction, { chatId, moves, senderIds }: ChatMoves): void {
  for (const { receipt, unreadCount } of moves) {
    const update = { chatId, receipts: [receipt], unreadCount: unreadCount ?? undefined };
    emit(tx, [receipt.uid], 'receipt:update', update);
  }
  const receipts = moves.map(({ receipt }) => receipt);
  const to = senderIds.filter((senderId) => receipts.some(({ uid }) => uid !== senderId));
  emit(tx, to, 'receipt:update', { chatId, receipts });
}
