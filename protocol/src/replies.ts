import type { Chat, Me, Message, User } from './shapes';

export interface Tokens {
  token: string;
  refreshToken: string;
}

export interface SignInReply extends Tokens {
  user: Me;
}

/** `users` lists, once each, everyone that the rest of the reply mentions. */
export interface UsersReply {
  users: User[];
}

export interface UsernameReply {
  available: boolean;
}

export interface ChatsReply extends UsersReply {
  chats: Chat[];
}

export interface ChatReply extends UsersReply {
  chat: Chat;
}

export interface PageReply extends UsersReply {
  /** Oldest first. */
  messages: Message[];
  /** Whether there are older messages. */
  hasMore: boolean;
  /** Whether there are newer messages. */
  hasNewer: boolean;
  changedAt: number;
}

export interface Changes extends ChatReply {
  messages: Message[];
  changedAt: number;
}
export type ChangesReply = Changes | { reset: true };

export interface ReceiptTimes {
  uid: string;
  deliveredAt: number | null;
  readAt: number | null;
}

export interface MessageInfoReply {
  receipts: ReceiptTimes[];
}

export interface SearchReply extends UsersReply {
  /** Newest first. */
  messages: Message[];
  hasMore: boolean;
}

export interface UploadReply {
  url: string;
}
