import { setImmediate } from 'node:timers/promises';
import { tickState } from '@linnet/protocol';
import type { Transport } from '@/services/transport';
import type { AccountEvents } from '@/sync/core';
import { createEngine, type Engine } from '@/sync/engine';
import { shownSpan } from '@/sync/history';
import { itemsIn } from '@/sync/outboxItem';
import { fakeServices } from './fakeServices';

/** The app's real engine on a phone in memory, and what its screens would show. */
export class Device {
  services: ReturnType<typeof fakeServices>;
  engine: Engine;

  constructor(
    private readonly transport: Transport,
    serverUrl = 'https://linnet.invalid',
    private readonly idToken = 'test:ana@example.com',
  ) {
    this.services = fakeServices(serverUrl, idToken);
    this.engine = createEngine(this.services, transport);
  }

  get status() {
    return this.engine.session.getState().status;
  }

  get account() {
    return this.engine.session.getState().account!;
  }

  /** Only what was stored by this instant is there for `engine.start()`. */
  forceQuit() {
    const { serverUrl, store, secrets, files, hasNetwork } = this.services;
    const next = fakeServices(serverUrl, this.idToken);
    Object.assign(next.store, store, { entries: new Map(store.entries) });
    Object.assign(next.secrets, secrets, { entries: new Map(secrets.entries) });
    files.forEach((file, uri) => next.files.set(uri, file));
    next.hasNetwork.set(hasNetwork.current());
    hasNetwork.set(false);
    void this.engine.stop();
    this.services = next;
    this.engine = createEngine(next, this.transport);
  }

  restart() {
    this.forceQuit();
    return this.engine.start();
  }

  /** Makes the app store its cache now, as a moment out of sight does. Resolves to all that is stored. */
  async storeEverything() {
    const { visibility, store } = this.services;
    visibility.set('hidden');
    visibility.set('foreground');
    await setImmediate();
    return [...store.entries.values()].join();
  }

  /** Does what a Conversation does. Resolves to the function that leaves it. */
  async open(chatId: string, at?: number) {
    const { pages, receipts } = this.account;
    const stops = [pages.hold(chatId), receipts.watch(chatId)];
    await pages.open(chatId, at).catch(() => {});
    return () => stops.forEach((stop) => stop());
  }

  send(chatId: string, ...texts: string[]) {
    texts.forEach((text) => this.account.outbox.send({ chatId, text }));
  }

  record<Name extends keyof AccountEvents>(name: Name) {
    const payloads: AccountEvents[Name][] = [];
    this.account.events.on(name, (payload) => payloads.push(payload));
    return payloads;
  }

  chat(chatId: string) {
    return this.account.cache.chat(chatId);
  }

  messages(chatId: string) {
    const history = this.account.cache.history(chatId);
    return history ? shownSpan(history).messages : [];
  }

  unsent(chatId: string) {
    return itemsIn(this.account.outbox.store.getState(), chatId);
  }

  /** The text of every bubble, top to bottom. */
  texts(chatId: string) {
    const messages = this.messages(chatId).filter(({ kind }) => kind === 'text');
    return [...messages, ...this.unsent(chatId)].map(({ text }) => text);
  }

  /** The state of every own bubble, top to bottom. */
  ticks(chatId: string) {
    const sent = this.messages(chatId)
      .filter(({ senderId, kind }) => senderId === this.account.uid && kind === 'text')
      .map((message) => tickState(message, this.chat(chatId)?.receipts ?? []));
    return [...sent, ...this.unsent(chatId).map(({ state }) => state)];
  }

  showsOffline() {
    return this.account.connection.getState().offline;
  }
}
