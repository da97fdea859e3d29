import { invariant } from 'es-toolkit';
import { exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { promptGoogle } from '../googlePrompt';

interface GoogleClient {
  clientId: string;
  redirectUri: string;
}

/** Google gives an installed app a code, which PKCE lets it trade for the ID token with no secret. */
export async function signInWithGoogle(client: GoogleClient): Promise<string | null> {
  const answer = await promptGoogle(client);
  if (!answer) return null;

  const { params, codeVerifier } = answer;
  invariant(params.code && codeVerifier, 'Google sent no code');
  const { idToken } = await exchangeCodeAsync(
    { ...client, code: params.code, extraParams: { code_verifier: codeVerifier } },
    discovery,
  );
  invariant(idToken, 'Google sent no ID token');
  return idToken;
}
