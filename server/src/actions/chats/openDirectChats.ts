import { directPeerId } from '@linnet/protocol';
import { uniqBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { LockMode } from '../../db/lockMode';
import type { Transaction } from '../../db/transaction';
import { holdPresence } from '../presence/recordConnections';
import { holdPeople } from '../users/holdPeople';
import type { ChatState } from './guard';

/** Creates the direct chats that these senders are about to write the first message in. */
export async function openDirectChats(
  tx: Transaction,
  sends: { uid: string; chatId: string }[],
  mode: LockMode,
): Promise<void> {
  const direct = sends.filter(({ uid, chatId }) => directPeerId(chatId, uid) !== null);
  const wanted = uniqBy(direct, ({ chatId }) => chatId).map(({ uid, chatId }) => ({
    id: chatId,
    opener: uid,
    pair: chatId.split('_'),
  }));
  if (wanted.length === 0) return;

  const reachable = await holdPeople(
    tx,
    wanted.flatMap(({ pair }) => pair),
    mode,
  );
  const possible = wanted.filter(({ pair }) => pair.every((uid) => reachable.has(uid)));
  // Someone coming or going right now is then either in the chat's announcement, or heard after it.
  holdPresence(tx, [...reachable]);
  tx.write(sql`
    with opened as (
      insert into chats (id, type, created_by, created_at)
      select id, 'direct', opener, ${tx.now}
      from json_to_recordset(${JSON.stringify(possible)}) as wanted (id text, opener uuid)
      where not exists (select from chats where id = wanted.id)
      order by id
      on conflict do nothing returning id
    )
    insert into members (chat_id, uid, joined_at)
    select id, string_to_table(id, '_')::uuid, ${tx.now} from opened`);
}

export function hasNoHistory(chat: ChatState): boolean {
  return chat.changedAt === 0;
}

/** Takes back the chats whose first message was refused after all. */
export function closeUnusedChats(tx: Transaction, chats: ChatState[]): void {
  const unusedIds = chats.filter(hasNoHistory).map(({ id }) => id);
  if (unusedIds.length > 0) tx.write(sql`delete from chats where id = any(${unusedIds})`);
}
