import type { Receipt } from './shapes';

export type TickState = 'pending' | 'sent' | 'delivered' | 'read';

/** The ticks follow the slowest of the other members who were there when the message was sent. */
export function tickState(
  { senderId, serverAt }: { senderId: string; serverAt?: number },
  receipts: readonly Receipt[],
): TickState {
  if (serverAt === undefined) return 'pending';
  const audience = receipts.filter(({ uid, joinedAt }) => uid !== senderId && joinedAt <= serverAt);
  if (audience.length === 0) return 'sent';
  if (audience.every(({ readUpTo }) => readUpTo >= serverAt)) return 'read';
  return audience.every(({ deliveredUpTo }) => deliveredUpTo >= serverAt) ? 'delivered' : 'sent';
}
