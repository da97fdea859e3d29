import type { Transaction } from '../../db/transaction';
import type { ChatState } from './guard';

/** Follows the time of day, but rises even if that stands still or is set back. */
export function nextClockValue(tx: Transaction, chat: ChatState): number {
  return Math.max(tx.now, chat.changedAt + 1);
}

export function advanceClock(tx: Transaction, chat: ChatState): number {
  chat.changedAt = nextClockValue(tx, chat);
  return chat.changedAt;
}
