import { timing } from '@linnet/protocol';
import axios from 'axios';
import { invariant } from 'es-toolkit';
import { ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { promptGoogle } from '../googlePrompt';
import type { Services } from '../services';
import { GOOGLE_RETURN_PATH } from './googlePopup';

async function fetchClientId(): Promise<string> {
  const { data } = await axios.get<{ googleClientId: string }>('/config', {
    timeout: timing.requestTimeout,
  });
  return data.googleClientId;
}

export function prepareGoogleSignIn(): Services['signInWithGoogle'] {
  // Fetched ahead, because a browser blocks a popup that opens long after the tap.
  const earlyClientId = fetchClientId().catch(() => null);

  return async () => {
    const answer = await promptGoogle({
      clientId: (await earlyClientId) ?? (await fetchClientId()),
      redirectUri: location.origin + GOOGLE_RETURN_PATH,
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { nonce: randomUUID() },
    });
    if (!answer) return null;
    invariant(answer.params.id_token, 'Google sent no ID token');
    return answer.params.id_token;
  };
}
