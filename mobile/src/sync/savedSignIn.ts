import { meSchema, type SignInReply } from '@linnet/protocol';
import { z } from 'zod';
import type { SecretStore } from '@/services/services';
import { STORAGE_VERSION } from './storage';

const KEY = `linnet.session.v${STORAGE_VERSION}`;

// The profile is kept beside the tokens, so the app opens offline even without its cache.
const signInSchema = z.object({ token: z.string(), refreshToken: z.string(), user: meSchema });

export async function loadSignIn(secrets: SecretStore): Promise<SignInReply | null> {
  try {
    return signInSchema.parse(JSON.parse((await secrets.getItem(KEY)) ?? 'null'));
  } catch {
    return null;
  }
}

export function saveSignIn(secrets: SecretStore, signIn: SignInReply): Promise<void> {
  return secrets.setItem(KEY, JSON.stringify(signIn));
}

export function forgetSignIn(secrets: SecretStore): Promise<void> {
  return secrets.removeItem(KEY);
}
