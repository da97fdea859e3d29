import { z } from 'zod';
import { chatIdSchema, idSchema, photoUrlSchema } from './ids';
import type { RefusalBody } from './refusal';
import { editBody, timeSchema } from './requests';
import type { Chat, Message, Receipt, User } from './shapes';

export const EMPTY_MESSAGE = "A message can't be empty";

export const sendPayload = z
  .object({
    id: idSchema,
    chatId: chatIdSchema,
    text: editBody.shape.text,
    clientAt: timeSchema,
    replyToId: idSchema.optional(),
    photoUrl: photoUrlSchema.optional(),
  })
  .refine(({ text, photoUrl }) => text !== '' || photoUrl !== undefined, EMPTY_MESSAGE);
export type SendPayload = z.infer<typeof sendPayload>;

export const typingPayload = z.object({ chatId: chatIdSchema, stop: z.boolean().optional() });
export type TypingPayload = z.infer<typeof typingPayload>;

export const receiptPayload = z.object({
  chatId: chatIdSchema,
  deliveredUpTo: timeSchema.optional(),
  readUpTo: timeSchema.optional(),
});
export type ReceiptPayload = z.infer<typeof receiptPayload>;

export interface Sent {
  serverAt: number;
}

type Ack<Result = Record<string, never>> = (answer: Result | RefusalBody) => void;

export interface ClientEvents {
  'message:send': (payload: SendPayload, ack: Ack<Sent>) => void;
  typing: (payload: TypingPayload, ack?: Ack) => void;
  receipt: (payload: ReceiptPayload, ack?: Ack) => void;
}

export interface MessageChange extends Message {
  /** The chat's clock before this change. A device that holds another value has missed something. */
  prevAt: number;
}

export interface ReceiptUpdate {
  chatId: string;
  receipts: Receipt[];
  /** Only on the devices of someone whose `readUpTo` moved. */
  unreadCount?: number;
}

export interface TypingUpdate {
  chatId: string;
  uid: string;
  /** 0 means stopped. */
  expiresAt: number;
}

export interface PresenceUpdate {
  uid: string;
  online: boolean;
  lastOnlineAt: number;
}

export interface ChatUpdate {
  chatId: string;
  /** Null for someone who is no longer a member. */
  chat: Chat | null;
  users: User[];
  changedAt: number;
}

export interface ServerEvents {
  'message:new': (change: MessageChange) => void;
  'message:update': (change: MessageChange) => void;
  'receipt:update': (update: ReceiptUpdate) => void;
  typing: (update: TypingUpdate) => void;
  presence: (update: PresenceUpdate) => void;
  'chat:update': (update: ChatUpdate) => void;
  'user:update': (user: User) => void;
}
