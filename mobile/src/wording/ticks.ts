import type { TickState } from '@linnet/protocol';

export const tickLabels: Record<TickState, string> = {
  pending: 'Pending',
  sent: 'Sent',
  delivered: 'Delivered',
  read: 'Read',
};
