import { Refusal } from '@linnet/protocol';
import type { Context } from '../../context';
import { announceChat } from './chatRecords';
import { lockAsAdmin, lockAsMember, requireFellowMember } from './guard';
import { dropMember } from './membership';

/** Removing yourself is leaving, which anyone may do. */
export function removeFromGroup(
  context: Context,
  actorId: string,
  chatId: string,
  uid: string,
): Promise<void> {
  return context.db.transaction(async (tx) => {
    const lock = uid === actorId ? lockAsMember : lockAsAdmin;
    const chat = await lock(tx, actorId, chatId);
    if (chat.type !== 'group') throw new Refusal('forbidden', 'You can only leave a group');
    requireFellowMember(chat, uid);
    await dropMember(context, tx, chat, actorId, uid);
    await announceChat(tx, chatId, chat.memberIds);
  });
}
