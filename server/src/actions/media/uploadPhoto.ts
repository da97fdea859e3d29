import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { UploadReply } from '@linnet/protocol';
import { limitAsync } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { holdAccount } from '../users/holdPeople';
import { encodePhoto } from './encodePhoto';
import { photoPath } from './photoPath';

// Encoding uses Node's four threads, which files and compression need too.
const encodeInTurn = limitAsync(encodePhoto, 2);

export async function uploadPhoto(
  context: Context,
  uid: string,
  source: Buffer | string,
): Promise<UploadReply> {
  const { jpeg, width, height } = await encodeInTurn(source);
  const url = `/media/${randomBytes(16).toString('hex')}.jpg`;

  // The row commits first, and the account is held for both steps: neither a crash nor a deletion
  // can then leave a file that the database does not know of.
  await context.db.transaction(async (tx) => {
    await holdAccount(tx, uid);
    tx.write(sql`
      insert into photos (url, use, owner_id, width, height, uploaded_at)
      values (${url}, 'unused', ${uid}, ${width}, ${height}, ${tx.now})`);
  });
  await context.db.transaction(async (tx) => {
    await holdAccount(tx, uid);
    await writeFile(photoPath(context, url), jpeg, { flush: true });
  });
  return { url };
}
