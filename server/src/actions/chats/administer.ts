import type { ChatReply, GroupEvent } from '@linnet/protocol';
import type { Transaction } from '../../db/transaction';
import { postSystemMessage } from '../messages/history';
import { announceChat, loadChat } from './chatRecords';
import { lockAsAdmin, type ChatState } from './guard';

/** Runs an admin's change to a group, and tells the members of each thing that it reports. */
export async function administer(
  tx: Transaction,
  adminId: string,
  chatId: string,
  change: (chat: ChatState) => Promise<GroupEvent[]>,
): Promise<ChatReply> {
  const chat = await lockAsAdmin(tx, adminId, chatId);
  const events = await change(chat);
  for (const event of events) postSystemMessage(tx, chat, adminId, event);
  if (events.length > 0) await announceChat(tx, chatId, chat.memberIds);
  return loadChat(tx, adminId, chatId);
}
