import { randomUUID } from 'node:crypto';
import type { Message } from '@linnet/protocol';
import type { DeviceStore, PhotoFiles, Services, Signal, Visibility } from '@/services/services';

export class MemoryStore implements DeviceStore {
  /** In bytes, of all entries together. */
  capacity = Infinity;
  isReadable = (_key: string, _value: string) => true;

  constructor(readonly entries = new Map<string, string>()) {}

  get bytes() {
    return Buffer.byteLength([...this.entries.values()].join(''));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getItem(key: string) {
    const value = this.entries.get(key);
    if (value !== undefined && !this.isReadable(key, value)) throw new Error('Cannot read the row');
    return value ?? null;
  }

  async setItem(key: string, value: string) {
    const growth = Buffer.byteLength(value) - Buffer.byteLength(this.entries.get(key) ?? '');
    if (this.capacity < Infinity && this.bytes + growth > this.capacity) throw new Error('Full');
    this.entries.set(key, value);
  }

  async removeItem(key: string) {
    this.entries.delete(key);
  }
}

class FakeSignal<Value> implements Signal<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  current = () => this.value;

  subscribe = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(value: Value) {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }
}

function fakePhotoFiles(files: Map<string, Blob>): PhotoFiles {
  function add(folder: string, file: Blob) {
    const uri = `${folder}/${randomUUID()}`;
    files.set(uri, file);
    return uri;
  }

  async function empty(folder: string) {
    for (const uri of files.keys()) if (uri.startsWith(folder)) files.delete(uri);
  }

  return {
    keep: async (uid, photo) => ({ ...photo, uri: add(`kept/${uid}`, files.get(photo.uri)!) }),
    viewableUri: async ({ uri }) => uri,
    async uploadBody({ uri }) {
      const body = new FormData();
      body.append('file', files.get(uri)!, 'photo.jpg');
      return body;
    },
    async download(url, token) {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
      if (!response.ok) throw new Error(`Download failed with ${response.status}`);
      return add('scratch', await response.blob());
    },
    discard: async ({ uri }) => void files.delete(uri),
    discardAll: (uid) => empty(`kept/${uid}`),
    discardScratch: () => empty('scratch'),
    clearCache: () => empty('cache'),
  };
}

/** A phone's services in memory, with the handles that a test needs to play the phone. */
export function fakeServices(serverUrl: string, idToken: string) {
  const files = new Map<string, Blob>();
  const pushed = new FakeSignal<Message | null>(null);
  const nothing = async () => {};

  const services = {
    platform: 'android',
    serverUrl,
    signInWithGoogle: async (): Promise<string | null> => idToken,
    secrets: new MemoryStore(),
    store: new MemoryStore(),
    hasNetwork: new FakeSignal(true),
    visibility: new FakeSignal<Visibility>('foreground'),
    photoLibrary: {
      pick: async () => 'cancelled',
      fromPaste: () => Promise.reject(new Error('A phone pastes no photos')),
      openSettings: nothing,
    },
    photoFiles: fakePhotoFiles(files),
    notifier: {
      askPermission: nothing,
      show: nothing,
      onTap: () => () => {},
      setBadge: nothing,
      dismissAll: nothing,
    },
    sharing: { shareLink: async () => 'shared', saveJson: nothing },
    createPushGateway: (putDevice) => ({
      register: (token, platform) => putDevice({ token, platform }),
      onReceive: (handler) => pushed.subscribe((message) => handler(message!)),
    }),
    randomUuid: randomUUID,
  } satisfies Services;

  return { ...services, files, receivePush: (message: Message) => pushed.set(message) };
}
