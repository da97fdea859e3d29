import { timing, type Refusal, type TypingPayload } from '@linnet/protocol';
import type { Transaction } from '../../db/transaction';
import { admitJobs } from '../chats/admitJobs';
import type { Attempt } from '../chats/chatQueue';
import { emit } from '../notices';

export async function relayTyping(
  tx: Transaction,
  signals: (TypingPayload & { uid: string })[],
  { mode }: Attempt,
): Promise<(undefined | Refusal)[]> {
  const { admitted, refusals } = await admitJobs(tx, signals, mode);
  for (const { job, chat } of admitted) {
    if (chat.blocked) continue;
    const { uid, chatId, stop } = job;
    const others = chat.memberIds.filter((memberId) => memberId !== uid);
    emit(tx, others, 'typing', {
      chatId,
      uid,
      expiresAt: stop ? 0 : tx.now + timing.typingLifetime,
    });
  }
  return refusals;
}
