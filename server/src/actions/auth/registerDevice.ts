import type { DeviceBody } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { Session } from '../../tokens';
import { holdAccount } from '../users/holdPeople';

/** A session has one DeviceToken, and a token moves to whoever last signed in on its device. */
export function registerDevice(
  { db }: Context,
  { uid, sessionId }: Session,
  { token, platform }: DeviceBody,
): Promise<void> {
  return db.transaction(async (tx) => {
    await holdAccount(tx, uid);
    tx.write(sql`
      insert into device_tokens (token, uid, session_id, platform, updated_at)
      select ${token}, uid, id, ${platform}, ${tx.now} from sessions where id = ${sessionId} for share
      on conflict (token) do update
      set (uid, session_id, platform, updated_at) =
        (excluded.uid, excluded.session_id, excluded.platform, excluded.updated_at)`);
    tx.write(sql`delete from device_tokens where session_id = ${sessionId} and token <> ${token}`);
  });
}
