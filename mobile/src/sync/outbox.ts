import { cleanText } from '@linnet/protocol';
import { delay, noop, omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { backoff } from '@/services/backoff';
import type { LocalPhoto } from '@/services/services';
import type { ChatSync } from './chatSync';
import type { Core } from './core';
import { heldMessages, type History } from './history';
import { afterFailure, afterRetry, itemsIn, messageOf, payloadOf } from './outboxItem';
import { outboxItemSchema, type OutboxItem } from './outboxItem';
import { openShelf } from './shelf';
import type { Typing } from './typing';
import { listUnbegunChats } from './unbegunChats';

export interface Outbox {
  /** By message id. */
  store: StoreApi<Record<string, OutboxItem>>;
  /** How far each photo on its way up has come, from 0 to 1, by message id. */
  uploads: StoreApi<Record<string, number>>;
  send(written: Pick<OutboxItem, 'chatId' | 'text' | 'replyTo' | 'photo'>): void;
  retry(messageId: string): void;
  discard(messageId: string): void;
  count(): number;
}

export async function openOutbox(core: Core, sync: ChatSync, typing: Typing): Promise<Outbox> {
  const { uid, services, api, link, cache } = core;
  const shelf = await openShelf(core, 'outbox', outboxItemSchema);
  const uploads = createStore<Record<string, number>>(() => ({}));
  const storing = new Map<string, Promise<void>>();
  const flushing = new Set<string>();

  const items = (): OutboxItem[] => Object.values(shelf.store.getState());
  const find = (messageId: string): OutboxItem | undefined => shelf.store.getState()[messageId];
  let lastClientAt = Math.max(0, ...items().map(({ clientAt }) => clientAt));

  /** An item can be confirmed or discarded at any moment, and must not come back after that. */
  async function update(messageId: string, next: (item: OutboxItem) => OutboxItem): Promise<void> {
    const item = find(messageId);
    if (item) await shelf.put(messageId, next(item));
  }

  function remove(messageId: string): void {
    const item = find(messageId);
    if (!item) return;
    shelf.remove(messageId);
    storing.delete(messageId);
    if (item.photo) services.photoFiles.discard(item.photo).catch(noop);
  }

  async function persist(item: OutboxItem): Promise<void> {
    await shelf.put(item.messageId, item);
    if (!item.photo) return;
    // With no room for a copy of our own, the picked file serves for as long as it lasts.
    const photo = await services.photoFiles.keep(uid, item.photo).catch(noop);
    if (!photo) return;
    if (find(item.messageId)) await shelf.put(item.messageId, { ...item, photo });
    else await services.photoFiles.discard(photo).catch(noop);
  }

  async function upload(messageId: string, photo: LocalPhoto): Promise<void> {
    const showProgress = (progress: number): void => uploads.setState({ [messageId]: progress });
    showProgress(0);
    const photoUrl = await api
      .upload(photo, showProgress)
      .finally(() => uploads.setState((all) => omit(all, [messageId]), true));
    await update(messageId, (item) => ({ ...item, photoUrl }));
  }

  async function deliver(messageId: string): Promise<void> {
    await storing.get(messageId);
    const item = find(messageId);
    if (!item) return;
    if (item.photo && !item.photoUrl) return upload(messageId, item.photo);
    const { serverAt } = await link.sendMessage(payloadOf(item));
    await sync.applyEarly(messageOf(item, uid, serverAt));
    remove(messageId);
  }

  async function noteFailure({ messageId }: OutboxItem, error: unknown): Promise<void> {
    if (!link.isUp()) return;
    await update(messageId, (item) => afterFailure(item, error));
    const item = find(messageId);
    if (item?.state === 'pending') await delay(backoff(item.attempts));
  }

  /** One send is in flight per chat, so none overtakes another, and no chat holds up the rest. */
  async function flush(chatId: string): Promise<void> {
    if (!link.isUp() || flushing.has(chatId)) return;
    const next = itemsIn(shelf.store.getState(), chatId).find(({ state }) => state === 'pending');
    if (!next) return;
    flushing.add(chatId);
    await deliver(next.messageId).catch((error) => noteFailure(next, error));
    flushing.delete(chatId);
    void flush(chatId);
  }

  /** However a message turns up, it leaves the outbox in the same breath: never two bubbles. */
  function removeConfirmed(history: History | undefined): void {
    if (history) heldMessages(history).forEach(({ id }) => remove(id));
  }

  function dropQuotesOf(deletedId: string): void {
    for (const item of items().filter(({ replyTo }) => replyTo?.senderId === deletedId)) {
      void shelf.put(item.messageId, omit(item, ['replyTo']));
    }
  }

  items().forEach(({ chatId }) => removeConfirmed(cache.history(chatId)));
  listUnbegunChats(core, items());
  cache.on('history', removeConfirmed);
  cache.on('userDeleted', dropQuotesOf);
  link.on('up', () => items().forEach(({ chatId }) => void flush(chatId)));

  return {
    store: shelf.store,
    uploads,
    send(written) {
      const text = cleanText(written.text);
      if (text === '' && !written.photo) return;
      const messageId = services.randomUuid();
      const clientAt = (lastClientAt = Math.max(Date.now(), lastClientAt + 1));
      storing.set(
        messageId,
        persist({ ...written, messageId, text, clientAt, attempts: 0, state: 'pending' }),
      );
      listUnbegunChats(core, items());
      typing.stop(written.chatId);
      void flush(written.chatId);
    },
    retry(messageId) {
      const item = find(messageId);
      if (item?.state !== 'failed') return;
      void shelf.put(messageId, afterRetry(item));
      void flush(item.chatId);
    },
    discard(messageId) {
      remove(messageId);
      listUnbegunChats(core, items());
    },
    count: () => items().length,
  };
}
