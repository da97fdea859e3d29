import type { ChatsReply } from '@linnet/protocol';
import { orderBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { loadChats } from './chatRecords';

export async function listChats({ db }: Context, uid: string): Promise<ChatsReply> {
  const ownChats = sql`id = any(array(select chat_id from members where uid = ${uid}))`;
  const { chats, users } = await loadChats(db, uid, ownChats);
  return { chats: orderBy(chats, ['lastMessageAt', 'id'], ['desc', 'asc']), users };
}
