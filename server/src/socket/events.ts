import { receiptPayload, sendPayload, typingPayload, type ClientEvents } from '@linnet/protocol';
import type { z } from 'zod';
import { createChatQueue, type BatchAction } from '../actions/chats/chatQueue';
import { sendMessages } from '../actions/messages/sendMessages';
import { relayTyping } from '../actions/presence/relayTyping';
import { recordReceipts } from '../actions/receipts/recordReceipts';
import type { Pace } from '../db/batcher';
import type { Database } from '../db/database';
import type { Allowance } from '../middleware/rateLimits';
import { parse } from '../refusals';

/** Nobody waits on a receipt or a typing signal, so they gather into large batches. */
const GATHERED: Pace = { pause: 50, maxBatch: 5000 };

interface EventRoute {
  allowance: Allowance;
  createHandler(db: Database): (uid: string, payload: unknown) => Promise<object | undefined>;
}

function event<Payload extends { chatId: string }, Result extends object | undefined>(
  schema: z.ZodType<Payload>,
  action: BatchAction<Payload & { uid: string }, Result>,
  allowance: Allowance,
  pace?: Pace,
): EventRoute {
  return {
    allowance,
    createHandler(db) {
      const submit = createChatQueue(db, action, pace);
      // Here and along the send path, the spread goes last: V8 is ten times slower with it first.
      return (uid, payload) => submit({ uid, ...parse(schema, payload) });
    },
  };
}

export const events: Record<keyof ClientEvents, EventRoute> = {
  'message:send': event(sendPayload, sendMessages, 'messages'),
  receipt: event(receiptPayload, recordReceipts, 'signals', GATHERED),
  typing: event(typingPayload, relayTyping, 'signals', GATHERED),
};
