import { Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { Transaction } from '../../db/transaction';
import { discardPhotos } from './discardPhotos';

interface Claim {
  use: 'profile' | 'group' | 'message';
  uid: string;
  chatId?: string;
}

interface PhotoSize {
  photoWidth: number;
  photoHeight: number;
}

/** An upload is used once, by its uploader. A group's photo belongs to the group from then on. */
export async function claimPhoto(
  tx: Transaction,
  url: string,
  { use, uid, chatId }: Claim,
): Promise<PhotoSize> {
  const [size] = await tx.query<PhotoSize>(sql`
    update photos set use = ${use}, chat_id = ${chatId}, owner_id = ${use === 'group' ? null : uid}
    where url = ${url} and owner_id = ${uid} and use = 'unused'
    returning width as "photoWidth", height as "photoHeight"`);
  if (!size) throw new Refusal('bad_input', "That photo can't be used. Choose it again.");
  return size;
}

export async function replacePhoto(
  context: Context,
  tx: Transaction,
  oldUrl: string | null,
  newUrl: string | null,
  claim: Claim,
): Promise<void> {
  if (newUrl === oldUrl) return;
  if (newUrl) await claimPhoto(tx, newUrl, claim);
  if (oldUrl) await discardPhotos(context, tx, sql`url = ${oldUrl}`);
}
