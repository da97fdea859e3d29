import type { PushGateway, Services } from './services';

// Belongs to the install, not to a person, so it is not stored under a uid.
const DEVICE_TOKEN_KEY = 'deviceToken';

/** Registers a phone under a random id, made once per install. A browser registers nothing. */
export async function registerDevice(
  { platform, store, randomUuid }: Pick<Services, 'platform' | 'store' | 'randomUuid'>,
  gateway: PushGateway,
): Promise<void> {
  if (platform === 'web') return;
  const token = (await store.getItem(DEVICE_TOKEN_KEY)) ?? randomUuid();
  await store.setItem(DEVICE_TOKEN_KEY, token);
  await gateway.register(token, platform);
}
