import {
  GROUP_TOO_SMALL,
  limits,
  Refusal,
  type ChatReply,
  type NewGroupBody,
} from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { Transaction } from '../../db/transaction';
import { claimPhoto } from '../media/claimPhoto';
import { postSystemMessage } from '../messages/history';
import { requirePeople } from '../users/holdPeople';
import { announceChat, loadChat } from './chatRecords';
import { lockAsMember } from './guard';
import { admitMembers } from './membership';

export async function startGroup(
  { db }: Context,
  uid: string,
  { id, title, memberIds, photoUrl }: NewGroupBody,
): Promise<ChatReply> {
  const invitees = memberIds.filter((memberId) => memberId !== uid);
  if (invitees.length < limits.groupInviteesMin) throw new Refusal('bad_input', GROUP_TOO_SMALL);

  return db.transaction(async (tx) => {
    await requirePeople(tx, [uid, ...invitees]);
    const [isNew] = await tx.query(sql`
      insert into chats (id, type, title, photo_url, created_by, created_at)
      values (${id}, 'group', ${title}, ${photoUrl}, ${uid}, ${tx.now})
      on conflict do nothing returning id`);
    if (!isNew) return answerRepeat(tx, uid, id);

    tx.write(sql`
      insert into members (chat_id, uid, joined_at, is_admin) values (${id}, ${uid}, ${tx.now}, true)`);
    const chat = await lockAsMember(tx, uid, id);
    await admitMembers(tx, chat, uid, invitees);
    if (photoUrl) await claimPhoto(tx, photoUrl, { use: 'group', uid, chatId: id });
    await announceChat(tx, id, chat.memberIds);
    postSystemMessage(tx, chat, uid, { type: 'created', uids: invitees, title });
    return loadChat(tx, uid, id);
  });
}

async function answerRepeat(tx: Transaction, uid: string, chatId: string): Promise<ChatReply> {
  const [isOwn] = await tx.query(
    sql`select from chats where id = ${chatId} and created_by = ${uid}`,
  );
  if (!isOwn) throw new Refusal('conflict', 'That group id is already in use');
  await lockAsMember(tx, uid, chatId);
  return loadChat(tx, uid, chatId);
}
