import { randomUUID } from 'node:crypto';
import { directChatId, type Chat, type Me, type Message, type User } from '@linnet/protocol';

export function aUser(username: string): User {
  const displayName = username.charAt(0).toUpperCase() + username.slice(1);
  const profile = { displayName, photoUrl: null, bio: '', deleted: false, changedAt: 1 };
  return { uid: randomUUID(), username, ...profile };
}

export function asMe(user: User): Me {
  return { ...user, email: `${user.username}@example.com`, createdAt: 1 };
}

/** An empty chat: direct for two people, a group for more. */
export function aChat(...members: User[]): Chat {
  const uids = members.map(({ uid }) => uid);
  const isGroup = uids.length > 2;
  return {
    id: isGroup ? randomUUID() : directChatId(uids[0]!, uids[1]!),
    type: isGroup ? 'group' : 'direct',
    title: isGroup ? 'Trip' : null,
    photoUrl: null,
    memberIds: Object.fromEntries(uids.map((uid) => [uid, true])),
    adminIds: isGroup ? { [uids[0]!]: true } : {},
    createdBy: uids[0]!,
    createdAt: 1,
    lastMessageText: '',
    lastMessageAt: 1,
    lastSenderId: '',
    lastMessage: null,
    unreadCount: 0,
    lastReadAt: 0,
    mutedUntil: null,
    changedAt: 0,
    receipts: uids.map((uid) => ({ uid, deliveredUpTo: 0, readUpTo: 0, joinedAt: 1 })),
  };
}

export function aMessage(fields: Partial<Message> & { serverAt: number }): Message {
  const { serverAt } = fields;
  const place = { id: randomUUID(), chatId: 'chat', clientAt: serverAt, changedAt: serverAt };
  return { ...place, senderId: 'sender', text: 'hi', kind: 'text', ...fields };
}
