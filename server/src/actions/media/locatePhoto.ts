import { Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { readAsMember } from '../chats/guard';
import { photoPath } from './photoPath';

type Photo =
  | { use: 'profile' | 'group' }
  | { use: 'message'; chatId: string }
  | { use: 'unused'; ownerId: string };

/** Profile and group photos load by their unguessable address. For the rest, the viewer is asked for. */
export async function locatePhoto(
  context: Context,
  url: string,
  identifyViewer: () => Promise<{ uid: string }>,
): Promise<{ path: string; isPublic: boolean }> {
  const [photo] = await context.db.query<Photo>(sql`
    select use, chat_id as "chatId", owner_id as "ownerId" from photos
    where url = ${url} and use <> 'discarded'`);

  if (!photo || (photo.use === 'unused' && photo.ownerId !== (await identifyViewer()).uid)) {
    throw new Refusal('not_found', 'That photo is no longer here');
  }
  if (photo.use === 'message') {
    await readAsMember(context.db, (await identifyViewer()).uid, photo.chatId);
  }
  return { path: photoPath(context, url), isPublic: ['profile', 'group'].includes(photo.use) };
}
