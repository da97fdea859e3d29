import { GROUP_TOO_LARGE, limits, Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { Transaction } from '../../db/transaction';
import { discardPhotos } from '../media/discardPhotos';
import { postSystemMessage } from '../messages/history';
import { emit } from '../notices';
import { nextClockValue } from './clock';
import type { ChatState } from './guard';

/** Adds people to a group, as of its next message. They must be held (`requirePeople`). */
export async function admitMembers(
  tx: Transaction,
  chat: ChatState,
  adminId: string,
  uids: string[],
): Promise<void> {
  if (chat.memberIds.length + uids.length > limits.groupMembers) {
    throw new Refusal('bad_input', GROUP_TOO_LARGE);
  }
  const [objector] = await tx.query<{ name: string }>(sql`
    select display_name as name from blocks join users using (uid)
    where blocks.uid = any(${uids}) and blocked_id = ${adminId}`);
  if (objector) throw new Refusal('forbidden', `You can't add ${objector.name} to a group`);

  tx.write(sql`
    insert into members (chat_id, uid, joined_at)
    select ${chat.id}, unnest(${uids}::uuid[]), ${nextClockValue(tx, chat)}`);
  tx.write(sql`delete from former_members where chat_id = ${chat.id} and uid = any(${uids})`);
  chat.memberIds = [...chat.memberIds, ...uids];
}

/** The leaving rules, whether someone leaves, is removed or deletes their account. */
export async function dropMember(
  context: Context,
  tx: Transaction,
  chat: ChatState,
  actorId: string,
  uid: string,
): Promise<void> {
  tx.write(sql`delete from members where chat_id = ${chat.id} and uid = ${uid}`);
  tx.write(sql`delete from receipt_advances where chat_id = ${chat.id} and uid = ${uid}`);
  tx.write(sql`insert into former_members values (${chat.id}, ${uid})`);
  chat.memberIds = chat.memberIds.filter((memberId) => memberId !== uid);

  if (chat.memberIds.length === 0) {
    await discardPhotos(context, tx, sql`chat_id = ${chat.id}`);
    tx.write(sql`delete from messages where chat_id = ${chat.id}`);
    tx.write(sql`delete from chats where id = ${chat.id}`);
  } else if (chat.type === 'group') {
    postSystemMessage(tx, chat, actorId, {
      type: actorId === uid ? 'left' : 'removed',
      uids: [uid],
    });
    await ensureAdmin(tx, chat, actorId);
  }
  emit(tx, [uid], 'chat:update', {
    chatId: chat.id,
    chat: null,
    users: [],
    changedAt: chat.changedAt,
  });
}

async function ensureAdmin(tx: Transaction, chat: ChatState, actorId: string): Promise<void> {
  const [successor] = await tx.query<{ uid: string }>(sql`
    update members set is_admin = true
    where chat_id = ${chat.id} and standing = (
      select min(standing) from members where chat_id = ${chat.id} having not bool_or(is_admin))
    returning uid`);
  if (successor) postSystemMessage(tx, chat, actorId, { type: 'succeeded', uids: [successor.uid] });
}
