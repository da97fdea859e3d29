import { createHash } from 'node:crypto';
import { signInFailed, type GoogleAccount } from '@linnet/server/google';
import { capitalize } from 'es-toolkit';
import sharp from 'sharp';
import { z } from 'zod';

const testToken = z
  .string()
  .startsWith('test:')
  .transform((token) => token.slice('test:'.length).trim().toLowerCase())
  .pipe(z.email({ pattern: z.regexes.html5Email }).max(254));

/** Stands in for Google: `test:ana.lima@example.com` signs in as Ana Lima. */
export function fakeVerifier(idToken: string): Promise<GoogleAccount> {
  const email = testToken.safeParse(idToken).data;
  if (!email) return Promise.reject(signInFailed());

  const digest = createHash('sha256').update(email).digest();
  return Promise.resolve({
    sub: digest.toString('hex'),
    email,
    name: email
      .replace(/@.*/, '')
      .split(/[._+-]+/)
      .map(capitalize)
      .join(' '),
    loadPicture: () => drawPicture(digest.readUInt16BE() % 360),
  });
}

function drawPicture(hue: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 96 96">
    <rect width="96" height="96" fill="hsl(${hue}, 70%, 82%)"/>
    <circle cx="62" cy="34" r="12" fill="hsl(${hue + 40}, 95%, 96%)"/>
    <path d="M0 66 30 38l26 26 12-9 28 22v19H0z" fill="hsl(${hue}, 45%, 56%)"/>
    <path d="M0 78q26-14 50-3t46-3v24H0z" fill="hsl(${hue}, 50%, 34%)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
