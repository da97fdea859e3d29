import type { Me, ProfileBody } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { findAcquaintances } from '../chats/acquaintances';
import { replacePhoto } from '../media/claimPhoto';
import { getMe } from './getMe';
import { holdAccount } from './holdPeople';
import { claimUsername } from './usernames';
import { announceUser } from './userRecords';

export function updateProfile(context: Context, uid: string, change: ProfileBody): Promise<Me> {
  return context.db.transaction(async (tx) => {
    const account = await holdAccount(tx, uid);
    const { username, displayName, bio, photoUrl = account.photoUrl } = change;
    if (username) await claimUsername(tx, uid, username);
    await replacePhoto(context, tx, account.photoUrl, photoUrl, { use: 'profile', uid });
    tx.write(sql`
      update users
      set display_name = coalesce(${displayName}, display_name),
        bio = coalesce(${bio}, bio),
        photo_url = ${photoUrl},
        changed_at = greatest(${tx.now}, changed_at + 1)
      where uid = ${uid}`);
    await announceUser(tx, uid, [uid, ...(await findAcquaintances(tx, uid))]);
    return getMe({ db: tx }, uid);
  });
}
