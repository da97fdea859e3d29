import type { Me } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/query';
import { signInAgain } from '../../tokens';
import { loadUsers } from './userRecords';

export async function getMe({ db }: { db: Queryable }, uid: string): Promise<Me> {
  const [[user], [account]] = await Promise.all([
    loadUsers(db, uid, [uid]),
    db.query<Pick<Me, 'email' | 'createdAt'>>(
      sql`select email, created_at as "createdAt" from users where uid = ${uid} and not deleted`,
    ),
  ]);
  if (!user || !account) throw signInAgain();
  return { ...user, ...account };
}
