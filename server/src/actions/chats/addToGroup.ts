import type { ChatReply } from '@linnet/protocol';
import { difference } from 'es-toolkit';
import type { Context } from '../../context';
import { requirePeople } from '../users/holdPeople';
import { administer } from './administer';
import { announceChat } from './chatRecords';
import { admitMembers } from './membership';

export function addToGroup(
  { db }: Context,
  adminId: string,
  chatId: string,
  uids: string[],
): Promise<ChatReply> {
  return db.transaction(async (tx) => {
    await requirePeople(tx, uids);
    return administer(tx, adminId, chatId, async (chat) => {
      const newcomers = difference(uids, chat.memberIds);
      if (newcomers.length === 0) return [];
      await admitMembers(tx, chat, adminId, newcomers);
      // A device must know a chat before it hears a message from it.
      await announceChat(tx, chatId, newcomers);
      return [{ type: 'added', uids: newcomers }];
    });
  });
}
