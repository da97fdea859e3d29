import type { Tokens } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { hashRefreshToken, signInAgain, type Session } from '../../tokens';

/** A refresh token works until its successor has been used. */
export async function refreshSession({ db, tokens }: Context, presented: string): Promise<Tokens> {
  const refreshToken = tokens.nextRefreshToken(presented);
  const nextHash = hashRefreshToken(refreshToken);
  const [session] = await db.query<Session>(sql`
    update sessions set refresh_hash = ${nextHash}, refreshed_at = ${Date.now()}
    where refresh_hash in (${hashRefreshToken(presented)}, ${nextHash})
    returning uid, id as "sessionId"`);
  if (!session) throw signInAgain();
  return { token: tokens.sessionToken(session), refreshToken };
}
