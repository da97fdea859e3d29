import { randomUUID } from 'node:crypto';
import { cleanText, limits, type SignInReply } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import type { GoogleAccount } from '../../google';
import { firstRefreshToken, hashRefreshToken } from '../../tokens';
import { uploadPhoto } from '../media/uploadPhoto';
import { getMe } from '../users/getMe';
import { updateProfile } from '../users/updateProfile';

export async function signIn(context: Context, account: GoogleAccount): Promise<SignInReply> {
  const newUid = randomUUID();
  const sessionId = randomUUID();
  const refreshToken = firstRefreshToken();

  const uid = await context.db.transaction(async (tx) => {
    const [user] = await tx.query<{ uid: string }>(sql`
      insert into users (uid, google_sub, email, display_name, created_at, changed_at)
      values (${newUid}, ${account.sub}, ${account.email}, ${displayNameOf(account)}, ${tx.now}, ${tx.now})
      on conflict (google_sub) do update set email = excluded.email
      returning uid`);
    const { uid } = user!;
    tx.write(sql`
      insert into presence (uid, last_online_at) values (${uid}, ${tx.now}) on conflict do nothing`);
    tx.write(sql`
      insert into sessions (id, uid, refresh_hash, refreshed_at)
      values (${sessionId}, ${uid}, ${hashRefreshToken(refreshToken)}, ${tx.now})`);
    return uid;
  });

  if (uid === newUid) await copyPicture(context, uid, account);
  const token = context.tokens.sessionToken({ uid, sessionId });
  return { token, refreshToken, user: await getMe(context, uid) };
}

function displayNameOf({ name }: GoogleAccount): string {
  return cleanText(Array.from(name.trim()).slice(0, limits.displayName).join('')) || 'New member';
}

/** Our own copy, so that no phone ever loads it from Google. Without one, initials are shown. */
async function copyPicture(context: Context, uid: string, account: GoogleAccount): Promise<void> {
  try {
    const picture = await account.loadPicture();
    if (!picture) return;
    const { url } = await uploadPhoto(context, uid, picture);
    await updateProfile(context, uid, { photoUrl: url });
  } catch {
    context.log.warn({ uid }, "Could not copy a new member's picture from Google");
  }
}
