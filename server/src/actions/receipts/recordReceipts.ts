import type { Receipt, ReceiptPayload, Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
import { admitJobs } from '../chats/admitJobs';
import type { LockMode } from '../chats/guard';
import { announceReceipts } from './announceReceipts';
import { receiptSql } from './receiptSql';

export interface ReceiptClaim extends ReceiptPayload {
  uid: string;
}

export interface Move {
  chatId: string;
  before: Receipt;
  after: Receipt;
}

const marks = ['deliveredUpTo', 'readUpTo'] as const;
export type Mark = (typeof marks)[number];

export async function recordReceipts(
  tx: Transaction,
  claims: ReceiptClaim[],
  mode: LockMode,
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

/** Marks only rise, never pass the newest message, and reading implies delivery. */
async function findMoves(tx: Transaction, claims: ReceiptClaim[]): Promise<Move[]> {
  type Claimed = Omit<Move, 'after'> & Record<'delivered' | 'read' | 'newestAt', number>;
  const claimed = await tx.query<Claimed>(sql`
    select "chatId",
      coalesce(max("deliveredUpTo"), 0) as delivered, coalesce(max("readUpTo"), 0) as read,
      (select coalesce(max(server_at), 0) from messages where chat_id = "chatId") as "newestAt",
      (select ${receiptSql} from members where chat_id = "chatId" and uid = claim.uid) as before
    from json_to_recordset(${JSON.stringify(claims)})
      as claim ("chatId" text, uid uuid, "deliveredUpTo" bigint, "readUpTo" bigint)
    group by "chatId", uid`);

  return claimed
    .map(({ chatId, before, delivered, read, newestAt }) => {
      const readUpTo = Math.max(before.readUpTo, Math.min(read, newestAt));
      const deliveredUpTo = Math.max(before.deliveredUpTo, Math.min(delivered, newestAt), readUpTo);
      return { chatId, before, after: { ...before, deliveredUpTo, readUpTo } };
    })
    .filter((move) => risenMarks(move).length > 0);
}

function risenMarks({ before, after }: Move): Mark[] {
  return marks.filter((mark) => after[mark] > before[mark]);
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
