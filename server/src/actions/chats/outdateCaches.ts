import sql from 'sql-template-tag';
import type { Context } from '../../context';

/** After a restore, devices hold what the database has lost. This makes each load everything again. */
export function outdateCaches({ db }: Context): Promise<void> {
  return db.transaction(async (tx) => {
    const later = sql`greatest(${tx.now}, changed_at + 1)`;
    await tx.query(sql`update users set changed_at = ${later}`);
    await tx.query(sql`update chats set changed_at = ${later}, erased_at = ${later}`);
  });
}
