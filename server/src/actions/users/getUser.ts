import type { User } from '@linnet/protocol';
import type { Context } from '../../context';
import { noSuchPerson } from './holdPeople';
import { findUsernameOwner } from './usernames';
import { loadUsers } from './userRecords';

export async function getUser({ db }: Context, viewerId: string, uid: string): Promise<User> {
  const [user] = await loadUsers(db, viewerId, [uid]);
  const isStillInProfileSetup = user?.username === null && !user.deleted;
  if (!user || isStillInProfileSetup) throw noSuchPerson();
  return user;
}

export async function getUserByUsername(
  context: Context,
  viewerId: string,
  username: string,
): Promise<User> {
  const uid = await findUsernameOwner(context.db, username);
  if (!uid) throw noSuchPerson();
  return getUser(context, viewerId, uid);
}
