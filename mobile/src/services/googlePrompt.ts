import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

interface GoogleAnswer {
  params: Record<string, string | undefined>;
  codeVerifier?: string;
}

/** Shows Google's own account sheet. Resolves to null if the person backs out of it. */
export async function promptGoogle(config: AuthRequestConfig): Promise<GoogleAnswer | null> {
  const request = new AuthRequest({
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
    ...config,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'success') {
    return { params: result.params, codeVerifier: request.codeVerifier };
  }
  // `access_denied` is the Cancel button on Google's page.
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error('Google refused the sign-in', { cause: result.error });
  }
  return null;
}
