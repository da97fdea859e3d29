import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

export const GOOGLE_RETURN_PATH = '/oauthredirect';

/** Google sends its popup back to this same app, which must not start a second time there. */
export function isGooglePopup(): boolean {
  return Platform.OS === 'web' && location.pathname === GOOGLE_RETURN_PATH;
}

/** Hands Google's answer to the tab that asked, which then closes the popup. */
export function finishGooglePopup(): void {
  const isAwaited = window.opener !== null && maybeCompleteAuthSession().type === 'success';
  if (!isAwaited) location.replace('/');
}
