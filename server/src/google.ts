import { limits, Refusal } from '@linnet/protocol';
import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';

export interface GoogleAccount {
  sub: string;
  email: string;
  name: string;
  loadPicture(): Promise<Buffer | null>;
}

export type GoogleVerifier = (idToken: string) => Promise<GoogleAccount>;

const TIMEOUT = 4000;
const googleJwt = z.jwt({ alg: 'RS256' });
const googlePictureUrl = z.url({ protocol: /^https$/, hostname: /\.googleusercontent\.com$/ });

export function signInFailed(): Refusal {
  return new Refusal('bad_token', 'Sign-in failed, try again');
}

export function createGoogleVerifier(
  clientIds: string[],
  google: OAuth2Client = new OAuth2Client({ transporterOptions: { timeout: TIMEOUT } }),
): GoogleVerifier {
  return async (idToken) => {
    if (!googleJwt.safeParse(idToken).success) throw signInFailed();

    // Fetched apart (and cached), so that an outage at Google is not mistaken for a bad token.
    await google.getFederatedSignonCertsAsync();
    const claims = await google.verifyIdToken({ idToken, audience: clientIds }).then(
      (ticket) => ticket.getPayload(),
      // The library's errors quote the token, so they must not reach the log.
      () => undefined,
    );
    if (!claims?.email || claims.email_verified !== true) throw signInFailed();

    const { sub, email, name = '', picture } = claims;
    return { sub, email, name, loadPicture: () => loadPicture(google, picture) };
  };
}

async function loadPicture(google: OAuth2Client, address?: string): Promise<Buffer | null> {
  const url = googlePictureUrl.safeParse(address).data;
  if (!url) return null;
  const { data } = await google.transporter.request<ArrayBuffer>({
    // The token's address asks for 96 pixels, too few for a profile photo.
    url: url.replace(/=s96-c$/, '=s512-c'),
    responseType: 'arraybuffer',
    redirect: 'error',
    maxContentLength: limits.photoBytes,
  });
  return Buffer.from(data);
}
