import type { ChatReply } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { announceChat, loadChat } from './chatRecords';
import { lockAsMember } from './guard';

export function muteChat(
  { db }: Context,
  uid: string,
  chatId: string,
  until: number | null,
): Promise<ChatReply> {
  return db.transaction(async (tx) => {
    await lockAsMember(tx, uid, chatId);
    tx.write(
      sql`update members set muted_until = ${until} where chat_id = ${chatId} and uid = ${uid}`,
    );
    await announceChat(tx, chatId, [uid]);
    return loadChat(tx, uid, chatId);
  });
}
