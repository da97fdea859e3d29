import type { Chat, Message } from './shapes';

/** The uids of everyone who must be known to show a message. */
export function mentionedIn({ senderId, replyTo, event, reactions = {} }: Message): string[] {
  const quoted = replyTo ? [replyTo.senderId] : [];
  return [senderId, ...quoted, ...(event?.uids ?? []), ...Object.keys(reactions)];
}

export function mentionedInChat(
  { id, type }: Pick<Chat, 'id' | 'type'>,
  memberIds: string[],
  lastMessage: Message | null,
): string[] {
  // A direct chat's id names the other person even after they are deleted.
  const members = type === 'direct' ? id.split('_') : memberIds;
  return [...members, ...(lastMessage ? mentionedIn(lastMessage) : [])];
}
