import { receiptPayload, sendPayload, typingPayload, type ClientEvents } from '@linnet/protocol';
import type { z } from 'zod';
import { ChatQueue, type BatchAction } from '../actions/chats/chatQueue';
import { sendMessages } from '../actions/messages/sendMessages';
import { relayTyping } from '../actions/presence/relayTyping';
import { recordReceipts } from '../actions/receipts/recordReceipts';
import type { Database } from '../db/database';
import type { Allowance } from '../middleware/rateLimits';
import { parse } from '../refusals';

/** Nobody waits on a receipt or a typing signal, so they gather this long between batches. */
const GATHER_MS = 50;

interface EventRoute {
  allowance: Allowance;
  createHandler(db: Database): (uid: string, payload: unknown) => Promise<object | undefined>;
}

function event<Payload extends { chatId: string }, Result extends object | undefined>(
  schema: z.ZodType<Payload>,
  action: BatchAction<Payload & { uid: string }, Result>,
  allowance: Allowance,
  pause?: number,
): EventRoute {
  return {
    allowance,
    createHandler(db) {
      const queue = new ChatQueue(db, action, pause);
      return (uid, payload) => queue.submit({ ...parse(schema, payload), uid });
    },
  };
}

export const events: Record<keyof ClientEvents, EventRoute> = {
  'message:send': event(sendPayload, sendMessages, 'messages'),
  receipt: event(receiptPayload, recordReceipts, 'signals', GATHER_MS),
  typing: event(typingPayload, relayTyping, 'signals', GATHER_MS),
};
