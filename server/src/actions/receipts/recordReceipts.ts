import type { Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
import { admitJobs } from '../chats/admitJobs';
import type { Attempt } from '../chats/chatQueue';
import { announceReceipts } from './announceReceipts';
import { findMoves, risenMarks, type Move, type ReceiptClaim } from './findMoves';

export async function recordReceipts(
  tx: Transaction,
  claims: ReceiptClaim[],
  { mode }: Attempt,
): Promise<(undefined | Refusal)[]> {
  const { admitted, refusals } = await admitJobs(tx, claims, mode);
  const moves = await findMoves(
    tx,
    admitted.map(({ job }) => job),
  );
  if (moves.length > 0) {
    storeMoves(tx, moves);
    await announceReceipts(tx, moves);
  }
  return refusals;
}

function storeMoves(tx: Transaction, moves: Move[]): void {
  const receipts = moves.map(({ chatId, after }) => ({ chatId, ...after }));
  tx.write(sql`
    update members set delivered_up_to = "deliveredUpTo", read_up_to = "readUpTo"
    from json_to_recordset(${JSON.stringify(receipts)})
      as receipt ("chatId" text, uid uuid, "deliveredUpTo" bigint, "readUpTo" bigint)
    where chat_id = "chatId" and members.uid = receipt.uid`);

  const advances = moves.flatMap((move) => {
    const { chatId, after } = move;
    return risenMarks(move).map((mark) => ({ chatId, uid: after.uid, mark, upTo: after[mark] }));
  });
  tx.write(sql`
    insert into receipt_advances (chat_id, uid, mark, up_to, advanced_at)
    select *, ${tx.now} from json_to_recordset(${JSON.stringify(advances)})
      as ("chatId" text, uid uuid, mark text, "upTo" bigint)`);
}
