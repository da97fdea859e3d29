import { z } from 'zod';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** A person's uid, a message's id or a group's id. */
export const idSchema = z
  .string()
  .toLowerCase()
  .regex(new RegExp(`^${UUID}$`), 'That is not a valid id');

export const chatIdSchema = z
  .string()
  .toLowerCase()
  .regex(new RegExp(`^${UUID}(?:_${UUID})?$`), 'That is not a valid chat id');

/** The path that `POST /media` answers with. */
export const photoUrlSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{32}\.jpg$/, 'That is not a photo you uploaded');

export function directChatId(uid: string, otherUid: string): string {
  return [uid, otherUid].sort().join('_');
}

/** The other person in `uid`'s direct chat, or null if the id names no direct chat of theirs. */
export function directPeerId(chatId: string, uid: string): string | null {
  const peerId = chatId.split('_').find((part) => part !== uid);
  return peerId !== undefined && directChatId(uid, peerId) === chatId ? peerId : null;
}
