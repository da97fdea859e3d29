import { expect, onTestFinished, test } from 'vitest';
import { internet } from '@/services/transport';
import { Device } from '../../fakes/device';
import stored from '../../fixtures/device-1.0.json';

// The fixture is what release 1.0 wrote on a phone. Never remake it: migrate until this passes.
test('a device store of release 1.0 opens offline with its sign-in, chats, outbox and drafts', async () => {
  const phone = new Device(internet);
  phone.services.hasNetwork.set(false);
  for (const [name, entries] of Object.entries(stored)) {
    for (const [key, value] of Object.entries(entries))
      phone.services[name].entries.set(key, value);
  }
  await phone.engine.start();
  onTestFinished(() => phone.engine.stop());

  const { me, cache, drafts } = phone.account;
  const [direct, group] = cache.chats();
  expect(me.getState().displayName).toBe('Ben');
  expect(cache.user(direct.lastSenderId).displayName).toBe('Ana');
  expect(phone.texts(direct.id)).toEqual(['Lunch tomorrow?', 'Yes!', 'Here?']);
  expect(phone.unsent(direct.id)).toMatchObject([
    { state: 'pending', replyTo: { text: 'Lunch tomorrow?' } },
    { state: 'pending', photo: { width: 40, height: 30 } },
  ]);
  expect(group.title).toBe('Trip');
  expect(drafts.store.getState()).toEqual({ [group.id]: 'Who brings the tent' });
});
