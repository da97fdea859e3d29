import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '../services';

// The browser reads the blob some time after the click, and does not say when.
const DOWNLOAD_LIFETIME = 60_000;

function ignoreCancel(error: Error): void {
  if (error.name !== 'AbortError') throw error;
}

export const sharing: Sharing = {
  async shareLink(url) {
    if ('share' in navigator) {
      await navigator.share({ url }).catch(ignoreCancel);
      return 'shared';
    }
    await setStringAsync(url);
    return 'copied';
  },

  saveJson(fileName, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME);
    return Promise.resolve();
  },
};
