import type { Me } from '@linnet/protocol';
import { noop, once } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { registerDevice } from '@/services/registerDevice';
import { createConnection, type Connection } from '@/stores/connection';
import { createTypistsStore, type TypistsStore } from '@/stores/typists';
import { createChatSync } from './chatSync';
import { createCommands, type Commands } from './commands';
import type { Core } from './core';
import { openDrafts, type Drafts } from './drafts';
import { announceIncoming } from './incoming';
import { openOutbox, type Outbox } from './outbox';
import { createPages, type Pages } from './pages';
import { persistCache } from './persistCache';
import { createReceipts, type Receipts } from './receipts';
import { followServerEvents } from './serverEvents';
import { createTyping, type Typing } from './typing';

/** Everything that belongs to one sign-in. The next sign-in shares none of it. */
export interface Account extends Core {
  me: StoreApi<Me>;
  connection: Connection['store'];
  typists: TypistsStore;
  commands: Commands;
  drafts: Drafts;
  outbox: Outbox;
  pages: Pages;
  receipts: Receipts;
  typing: Typing;
  /** Ends the link and empties the memory. What is stored stays. */
  close(): void;
}

/** Resolves from what the device has stored, without waiting for the network. */
export async function openAccount(core: Core, lastKnownMe: Me): Promise<Account> {
  const { uid, services, api, link, queryClient, cache, storage, events } = core;
  await persistCache(core);

  const receipts = createReceipts(core);
  const sync = createChatSync(core, receipts);
  const typing = createTyping(core);
  const [outbox, drafts] = await Promise.all([openOutbox(core, sync, typing), openDrafts(core)]);
  const push = services.createPushGateway(api.putDevice);
  followServerEvents(core, sync);
  announceIncoming(core, sync, receipts, push);

  cache.on('userDeleted', () => void services.photoFiles.clearCache().catch(noop));
  link.on('up', () => void queryClient.invalidateQueries());
  const stopRegistering = link.on('up', () => {
    registerDevice(services, push).then(stopRegistering, noop);
  });

  // The server takes no socket until Profile Setup is saved, which another device may have done.
  const connection = createConnection(link, services);
  const connect = once(connection.open);
  if (lastKnownMe.username !== null) connect();
  else api.me().then((fresh) => cache.putUsers([fresh]), noop);

  const me = createStore(() => lastKnownMe);
  const stopFollowingMe = cache.on('change', () => {
    const user = cache.user(uid);
    if (!user || user.changedAt <= me.getState().changedAt) return;
    me.setState(user);
    if (user.username !== null) connect();
  });
  cache.meetUsers([lastKnownMe]);

  return {
    ...core,
    me,
    connection: connection.store,
    typists: createTypistsStore(link),
    commands: createCommands(core, sync, outbox),
    drafts,
    outbox,
    pages: createPages(core, sync),
    receipts,
    typing,
    close() {
      stopFollowingMe();
      storage.close();
      connection.close();
      cache.close();
      events.emit('closed', undefined);
    },
  };
}
