import type { ChatReply } from '@linnet/protocol';
import type { Context } from '../../context';
import { loadChat } from './chatRecords';
import { readAsMember } from './guard';

export function getChat(context: Context, uid: string, chatId: string): Promise<ChatReply> {
  return context.db.snapshot(async (db) => {
    await readAsMember(db, uid, chatId);
    return loadChat(db, uid, chatId);
  });
}
