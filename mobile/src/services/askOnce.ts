import type { DeviceStore } from './services';

// Android and browsers report a dismissed prompt as one never shown, so the app remembers.
const ASKED_KEY = 'askedForNotifications';

export async function askOnce(store: DeviceStore, ask: () => Promise<unknown>): Promise<void> {
  if (await store.getItem(ASKED_KEY)) return;
  await store.setItem(ASKED_KEY, 'true');
  await ask();
}
