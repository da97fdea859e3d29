import type { Receipt, ReceiptPayload } from '@linnet/protocol';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Transaction } from '../../db/transaction';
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

/** At most one move per member of a chat, however many claims they made. */
export async function findMoves(tx: Transaction, claims: ReceiptClaim[]): Promise<Move[]> {
  const claimants = Object.values(groupBy(claims, ({ chatId }) => chatId)).flatMap((chatClaims) =>
    Object.values(groupBy(chatClaims, ({ uid }) => uid)),
  );
  const stored = await tx.query<Omit<Move, 'after'> & { newestAt: number }>(sql`
    select "chatId",
      (select coalesce(max(server_at), 0) from messages where chat_id = "chatId") as "newestAt",
      (select ${receiptSql} from members where chat_id = "chatId" and uid = claim.uid) as before
    from json_to_recordset(${JSON.stringify(claimants.map(([first]) => first))})
      as claim ("chatId" text, uid uuid)`);

  return stored
    .map(({ chatId, before, newestAt }, index) => ({
      chatId,
      before,
      after: raiseMarks(before, claimants[index]!, newestAt),
    }))
    .filter((move) => risenMarks(move).length > 0);
}

/** Marks only rise, never pass the newest message, and reading implies delivery. */
function raiseMarks(receipt: Receipt, claims: ReceiptClaim[], newestAt: number): Receipt {
  const highest = (mark: Mark): number =>
    Math.max(receipt[mark], ...claims.map((claim) => Math.min(claim[mark] ?? 0, newestAt)));
  const readUpTo = highest('readUpTo');
  return { ...receipt, deliveredUpTo: Math.max(highest('deliveredUpTo'), readUpTo), readUpTo };
}

export function risenMarks({ before, after }: Move): Mark[] {
  return marks.filter((mark) => after[mark] > before[mark]);
}
