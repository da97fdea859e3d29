import { createHash, createHmac, createSecretKey, randomBytes } from 'node:crypto';
import { Refusal } from '@linnet/protocol';
import jwt from 'jsonwebtoken';

/** One person on one device. */
export interface Session {
  uid: string;
  sessionId: string;
}

export interface TokenMint {
  sessionToken(session: Session): string;
  readSessionToken(token: string): Session;
  /** Always the same for one token, so a refresh whose reply was lost can be repeated. */
  nextRefreshToken(refreshToken: string): string;
}

export function signInAgain(): Refusal {
  return new Refusal('bad_token', 'Sign in again');
}

export function firstRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashRefreshToken(refreshToken: string): Buffer {
  return createHash('sha256').update(refreshToken).digest();
}

export function createTokenMint(secret: string): TokenMint {
  const key = createSecretKey(secret, 'utf8');
  // A key of its own, or a refresh could be made to sign a session token.
  const refreshKey = createHmac('sha256', key).update('refresh').digest();

  return {
    sessionToken: ({ uid, sessionId }) =>
      jwt.sign({ sub: uid, sid: sessionId }, key, { expiresIn: '15m' }),

    readSessionToken(token) {
      try {
        const claims = jwt.verify(token, key, { algorithms: ['HS256'] });
        const { sub, sid } = claims as { sub: string; sid: string };
        return { uid: sub, sessionId: sid };
      } catch {
        throw signInAgain();
      }
    },

    nextRefreshToken: (refreshToken) =>
      createHmac('sha256', refreshKey).update(refreshToken).digest('base64url'),
  };
}
