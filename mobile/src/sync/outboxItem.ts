import { messageSchema, type Message, type SendPayload } from '@linnet/protocol';
import { z } from 'zod';
import { errorText, isDefinite, isRefusal, Offline } from '@/services/errors';

const MAX_ATTEMPTS = 5;

export const outboxItemSchema = z.object({
  messageId: z.string(),
  chatId: z.string(),
  text: z.string(),
  clientAt: z.number(),
  attempts: z.number(),
  state: z.enum(['pending', 'failed']),
  /** Why it failed, for the writer to read. */
  reason: z.string().optional(),
  replyTo: messageSchema.shape.replyTo,
  photo: z.object({ uri: z.string(), width: z.number(), height: z.number() }).optional(),
  /** Set once `photo` is uploaded. */
  photoUrl: z.string().optional(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export function afterFailure(item: OutboxItem, error: unknown): OutboxItem {
  const wasNotTried =
    error instanceof Offline || isRefusal(error, 'too_fast') || isRefusal(error, 'bad_token');
  if (wasNotTried) return item;
  const attempts = item.attempts + 1;
  return isDefinite(error) || attempts >= MAX_ATTEMPTS
    ? { ...item, attempts, state: 'failed', reason: errorText(error) }
    : { ...item, attempts };
}

/** The photo is uploaded afresh, since the server keeps an unused one for only a day. */
export function afterRetry(item: OutboxItem): OutboxItem {
  return { ...item, attempts: 0, state: 'pending', reason: undefined, photoUrl: undefined };
}

export function payloadOf(item: OutboxItem): SendPayload {
  const { messageId, chatId, text, clientAt, replyTo, photoUrl } = item;
  return { id: messageId, chatId, text, clientAt, replyToId: replyTo?.id, photoUrl };
}

/** The message that the server's ack stands for. */
export function messageOf(item: OutboxItem, senderId: string, serverAt: number): Message {
  return {
    ...payloadOf(item),
    senderId,
    serverAt,
    changedAt: serverAt,
    kind: 'text',
    replyTo: item.replyTo,
    photoWidth: item.photo?.width,
    photoHeight: item.photo?.height,
  };
}

/** A chat's items, in the order written. */
export function itemsIn(items: Record<string, OutboxItem>, chatId: string): OutboxItem[] {
  return Object.values(items)
    .filter((item) => item.chatId === chatId)
    .sort((one, other) => one.clientAt - other.clientAt);
}
