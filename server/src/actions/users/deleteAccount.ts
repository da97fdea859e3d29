import { DELETED_USER_NAME } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { Transaction } from '../../db/transaction';
import { endSessions } from '../auth/signOut';
import { findAcquaintances, findEveryChatOf } from '../chats/acquaintances';
import { announceChat } from '../chats/chatRecords';
import { advanceClock } from '../chats/clock';
import { lockChats, type ChatState } from '../chats/guard';
import { dropMember } from '../chats/membership';
import { discardPhotos } from '../media/discardPhotos';
import { reactedToBySql, writtenBySql } from '../messages/messageRecords';
import { holdPresence } from '../presence/recordConnections';
import { holdAccount } from './holdPeople';
import { announceUser } from './userRecords';

/** Leaves nothing of the person but a uid marked deleted. */
export function deleteAccount(context: Context, uid: string): Promise<void> {
  return context.db.transaction(async (tx) => {
    // Two deletions at once could each wait for a block or a report that the other has removed.
    tx.write(sql`select pg_advisory_xact_lock(hashtext('delete account'))`);
    await holdAccount(tx, uid);
    holdPresence(tx, [uid]);
    const chatIds = await findEveryChatOf(tx, uid);
    const chats = await lockChats(tx, chatIds, 'wait');
    const acquaintances = await findAcquaintances(tx, uid);

    await endSessions(tx, sql`uid = ${uid}`);
    await discardPhotos(context, tx, sql`owner_id = ${uid}`);
    eraseProfile(tx, uid);
    eraseMessages(tx, uid, chatIds);
    for (const chat of chats.values()) await withdrawFrom(context, tx, chat, uid);
    tx.write(sql`delete from former_members where uid = ${uid}`);
    await announceUser(tx, uid, acquaintances);
  });
}

function eraseProfile(tx: Transaction, uid: string): void {
  tx.write(sql`delete from username_index where uid = ${uid}`);
  tx.write(sql`delete from presence where uid = ${uid}`);
  tx.write(sql`delete from blocks where ${uid} in (uid, blocked_id)`);
  tx.write(sql`delete from reports where ${uid} in (uid, reported_id)`);
  tx.write(sql`
    update users
    set deleted = true, google_sub = null, email = null, display_name = null, bio = '',
      photo_url = null, created_at = 0, changed_at = changed_at + 1
    where uid = ${uid}`);
}

function eraseMessages(tx: Transaction, uid: string, chatIds: string[]): void {
  tx.write(sql`delete from messages where ${writtenBySql(uid, chatIds)} and kind = 'text'`);
  tx.write(sql`
    update messages set reactions = nullif(reactions - ${uid}::text, '{}')
    where ${reactedToBySql(uid, chatIds)}`);
}

/** Leaves the chat, and tells its members' devices that their copy of it is out of date. */
async function withdrawFrom(
  context: Context,
  tx: Transaction,
  chat: ChatState,
  uid: string,
): Promise<void> {
  if (chat.memberIds.includes(uid)) await dropMember(context, tx, chat, uid, uid);
  const erasedAt = advanceClock(tx, chat);
  tx.write(sql`
    update chats
    set changed_at = ${erasedAt}, erased_at = ${erasedAt}, title = coalesce(title, ${DELETED_USER_NAME})
    where id = ${chat.id}`);
  await announceChat(tx, chat.id, chat.memberIds);
}
