import type { ServerEvents } from '@linnet/protocol';
import type { Transaction } from '../db/transaction';
import type { ChatRecord } from './chats/chatRecords';
import type { UserRecord } from './users/userRecords';

export type Payload<Event extends keyof ServerEvents> = Parameters<ServerEvents[Event]>[0];

/**
 * What one server process tells all of them. Chats and people look different to each recipient, so
 * they travel once, as records, and become events where the sockets are.
 */
export type Notice =
  | { kind: 'event'; to: string[]; event: keyof ServerEvents; payload: Payload<keyof ServerEvents> }
  | { kind: 'chat'; to: string[]; chat: ChatRecord; users: UserRecord[] }
  | { kind: 'user'; to: string[]; user: UserRecord }
  | { kind: 'signOut'; to: string[]; sessionId: string };

export function publish(tx: Transaction, notice: Notice): void {
  if (notice.to.length > 0) tx.publish(notice);
}

/** Sends an event to every device of the people in `to`, once the transaction commits. */
export function emit<Event extends keyof ServerEvents>(
  tx: Transaction,
  to: string[],
  event: Event,
  payload: Payload<Event>,
): void {
  publish(tx, { kind: 'event', to, event, payload });
}
