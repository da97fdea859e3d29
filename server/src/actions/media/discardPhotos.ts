import { rm } from 'node:fs/promises';
import sql, { type Sql } from 'sql-template-tag';
import type { Context } from '../../context';
import type { Transaction } from '../../db/transaction';
import { photoPath } from './photoPath';

const UNUSED_LIFETIME = 24 * 60 * 60 * 1000;

/** Files go right after the commit. Their rows stay until then, so a sweep can finish after a crash. */
export async function discardPhotos(context: Context, tx: Transaction, which: Sql): Promise<void> {
  const discarded = await tx.query<{ url: string }>(sql`
    update photos set use = 'discarded', owner_id = null, chat_id = null
    where ${which} returning url`);
  if (discarded.length === 0) return;

  const urls = discarded.map(({ url }) => url);
  tx.afterCommit.push(async () => {
    for (const url of urls) await rm(photoPath(context, url), { force: true });
    await context.db.query(sql`delete from photos where url = any(${urls})`);
  });
}

export function sweepPhotos(context: Context): Promise<void> {
  return context.db.transaction((tx) => {
    const leftovers = sql`
      select url from photos
      where use = 'discarded' or (use = 'unused' and uploaded_at < ${tx.now - UNUSED_LIFETIME})
      for update skip locked`;
    return discardPhotos(context, tx, sql`url = any(array(${leftovers}))`);
  });
}
