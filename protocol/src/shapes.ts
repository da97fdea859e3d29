import { z } from 'zod';

export const DELETED_USER_NAME = 'Deleted user';

export const userSchema = z.object({
  uid: z.string(),
  /** Null before Profile Setup and after deletion. */
  username: z.string().nullable(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  bio: z.string(),
  deleted: z.boolean(),
  /** Rises with every profile change, so of two copies the higher wins. */
  changedAt: z.number(),
  /** Left out of search results, and wherever you may not see this person's presence. */
  online: z.boolean().optional(),
  /** Rises with every change of `online`, so of two copies the higher wins. */
  lastOnlineAt: z.number().optional(),
});
export type User = z.infer<typeof userSchema>;

export const meSchema = userSchema.extend({ email: z.string(), createdAt: z.number() });
export type Me = z.infer<typeof meSchema>;

/** What a system message's sender did, and to whom. */
const groupEventSchema = z.object({
  type: z.enum([
    'created',
    'added',
    'removed',
    'left',
    'renamed',
    'photo_changed',
    'promoted',
    // The last admin left, and `uids` took over.
    'succeeded',
  ]),
  uids: z.array(z.string()),
  /** The group's name from then on, with `created` and `renamed`. */
  title: z.string().optional(),
});
export type GroupEvent = z.infer<typeof groupEventSchema>;

const quoteSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  serverAt: z.number(),
  changedAt: z.number(),
  text: z.string(),
  hasPhoto: z.boolean(),
  unsent: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const messageSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  senderId: z.string(),
  text: z.string(),
  clientAt: z.number(),
  serverAt: z.number(),
  changedAt: z.number(),
  kind: z.enum(['text', 'system']),
  event: groupEventSchema.optional(),
  replyToId: z.string().optional(),
  /** Missing beside a `replyToId` when the original went with its sender's account. */
  replyTo: quoteSchema.optional(),
  photoUrl: z.string().optional(),
  photoWidth: z.number().optional(),
  photoHeight: z.number().optional(),
  editedAt: z.number().optional(),
  unsent: z.literal(true).optional(),
  /** uid to emoji; left out when there are none. */
  reactions: z.record(z.string(), z.string()).optional(),
});
export type Message = z.infer<typeof messageSchema>;

const receiptSchema = z.object({
  uid: z.string(),
  deliveredUpTo: z.number(),
  readUpTo: z.number(),
  /** The chat's clock when they joined. Someone who rejoins starts again with a later one. */
  joinedAt: z.number(),
});
export type Receipt = z.infer<typeof receiptSchema>;

const uidSetSchema = z.record(z.string(), z.literal(true));

export const chatSchema = z.object({
  id: z.string(),
  type: z.enum(['direct', 'group']),
  /** A group's name. Null in a direct chat, until the other person is deleted. */
  title: z.string().nullable(),
  photoUrl: z.string().nullable(),
  memberIds: uidSetSchema,
  adminIds: uidSetSchema,
  createdBy: z.string(),
  createdAt: z.number(),
  lastMessageText: z.string(),
  lastMessageAt: z.number(),
  /** Empty when no message is left. */
  lastSenderId: z.string(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.number(),
  /** Your own `readUpTo`. */
  lastReadAt: z.number(),
  mutedUntil: z.number().nullable(),
  /** The chat's clock. */
  changedAt: z.number(),
  receipts: z.array(receiptSchema),
});
export type Chat = z.infer<typeof chatSchema>;
