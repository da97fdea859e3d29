import type { ChatReply } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { administer } from './administer';
import { requireFellowMember } from './guard';

export function makeAdmin(
  { db }: Context,
  adminId: string,
  chatId: string,
  uid: string,
): Promise<ChatReply> {
  return db.transaction((tx) =>
    administer(tx, adminId, chatId, async (chat) => {
      requireFellowMember(chat, uid);
      const [promoted] = await tx.query(sql`
        update members set is_admin = true
        where chat_id = ${chatId} and uid = ${uid} and not is_admin returning uid`);
      return promoted ? [{ type: 'promoted', uids: [uid] }] : [];
    }),
  );
}
