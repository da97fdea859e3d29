import { limits, messageSchema, quoteOf } from '@linnet/protocol';
import type { Chat, Message, PageReply } from '@linnet/protocol';
import { z } from 'zod';

const spanSchema = z.object({
  messages: z.array(messageSchema),
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
});
/** A run of a chat's messages with no hole in it, oldest first. */
export type Span = z.infer<typeof spanSchema>;

export const historySchema = z.object({
  /** The held clock: every change up to it is in the spans. */
  changedAt: z.number(),
  latest: spanSchema,
  /** Shown instead of `latest` after a jump to an old message. */
  window: spanSchema.optional(),
});
export type History = z.infer<typeof historySchema>;

export function spanOf({ messages, hasMore, hasNewer }: PageReply): Span {
  return { messages, hasOlder: hasMore, hasNewer };
}

/** What a chat's row alone tells. With no row, the chat has not begun and its clock is at 0. */
export function historyOf(chat: Chat | undefined): History | undefined {
  // A preview that was cut short for storage must not pass for the message.
  if (chat?.lastMessage && chat.changedAt === 0) return undefined;
  const messages = chat?.lastMessage ? [chat.lastMessage] : [];
  return {
    changedAt: chat?.changedAt ?? 0,
    latest: { messages, hasOlder: messages.length > 0, hasNewer: false },
  };
}

export function shownSpan(history: History): Span {
  return history.window ?? history.latest;
}

export function heldMessages({ latest, window }: History): Message[] {
  return window ? [...window.messages, ...latest.messages] : latest.messages;
}

export function covers({ messages, hasOlder, hasNewer }: Span, serverAt: number): boolean {
  const from = hasOlder ? (messages[0]?.serverAt ?? Infinity) : -Infinity;
  const to = hasNewer ? (messages.at(-1)?.serverAt ?? -Infinity) : Infinity;
  return from <= serverAt && serverAt <= to;
}

/** What `held` becomes once `changed` is known: a later copy of itself, or a fresher quote. */
export function revise(held: Message, changed: Message): Message {
  if (held.id === changed.id) return changed.changedAt >= held.changedAt ? changed : held;
  return held.replyTo?.id === changed.id && changed.changedAt > held.replyTo.changedAt
    ? { ...held, replyTo: quoteOf(changed) }
    : held;
}

function applyToSpan(span: Span, message: Message): Span {
  const messages = span.messages.map((held) => revise(held, message));
  const before = messages.findLastIndex(({ serverAt }) => serverAt <= message.serverAt);
  if (messages[before]?.id !== message.id && covers(span, message.serverAt)) {
    messages.splice(before + 1, 0, message);
  }
  return { ...span, messages };
}

/** The one way in for a new, edited, unsent or reacted-to message, however it came. */
export function applyMessage(history: History, message: Message): History {
  if (message.changedAt <= history.changedAt) return history;
  return {
    ...history,
    latest: applyToSpan(history.latest, message),
    window: history.window && applyToSpan(history.window, message),
  };
}

export function newestPageOnly({ changedAt, latest }: History): History {
  const messages = latest.messages.slice(-limits.messagePage);
  const hasOlder = latest.hasOlder || messages.length < latest.messages.length;
  return { changedAt, latest: { ...latest, messages, hasOlder } };
}
