import type { DeviceBody, Message } from '@linnet/protocol';

type Unsubscribe = () => void;

/** A fact about the device that changes over time. */
export interface Signal<Value> {
  current(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** A phone is never `hidden`; a browser tab is never in the `background`. */
export type Visibility = 'foreground' | 'hidden' | 'background';

export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceStore extends SecretStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** A shrunk, upright JPEG on this device. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoLibrary {
  /** Like `fromPaste`, rejects with a `Refusal` when the file is no picture. */
  pick(): Promise<LocalPhoto | 'cancelled' | 'refused'>;
  fromPaste(image: Blob): Promise<LocalPhoto>;
  openSettings(): Promise<void>;
}

/** The outbox's own copies of photos, which outlive a restart. */
export interface PhotoFiles {
  keep(uid: string, photo: LocalPhoto): Promise<LocalPhoto>;
  /** An address that an image on screen can load. */
  viewableUri(photo: LocalPhoto): Promise<string>;
  /** The multipart body for `POST /media`, of a kept photo or one just picked. */
  uploadBody(photo: LocalPhoto): Promise<FormData>;
  /** Copies a message's photo from the server to this device, and gives the copy's `uri`. */
  download(url: string, token: string): Promise<string>;
  discard(photo: LocalPhoto): Promise<void>;
  discardAll(uid: string): Promise<void>;
  /** Removes the files that picking, downloading and exporting left behind. */
  discardScratch(): Promise<void>;
  /** Forgets every picture that was loaded from the server. */
  clearCache(): Promise<void>;
}

export interface PushGateway {
  register(token: string, platform: DeviceBody['platform']): Promise<void>;
  onReceive(handler: (message: Message) => void): Unsubscribe;
}

export interface ChatAlert {
  chatId: string;
  title: string;
  body: string;
}

/** The system's notifications. When they are refused or missing, every call is harmless. */
export interface Notifier {
  /** Asks only if the person was never asked. */
  askPermission(): Promise<void>;
  /** Replaces that chat's earlier notification. */
  show(alert: ChatAlert): Promise<void>;
  onTap(handler: (chatId: string) => void): Unsubscribe;
  /** Shows the unread total on the app's icon, or in the tab's title. */
  setBadge(unread: number): Promise<void>;
  dismissAll(): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet, or copies the link in a browser that has none. */
  shareLink(url: string): Promise<'shared' | 'copied'>;
  /** Opens the share sheet on a phone; downloads the file in a browser. */
  saveJson(fileName: string, json: string): Promise<void>;
}

/** What a phone and a browser each do in their own way. */
export interface PlatformServices {
  platform: DeviceBody['platform'] | 'web';
  secrets: SecretStore;
  hasNetwork: Signal<boolean>;
  visibility: Signal<Visibility>;
  photoFiles: PhotoFiles;
  notifier: Notifier;
  sharing: Sharing;
}

/** Everything that needs nothing but the device. */
export interface DeviceServices extends PlatformServices {
  store: DeviceStore;
  photoLibrary: PhotoLibrary;
  randomUuid(): string;
}

/** The app's outside world, handed to `<App>` by an entry point. */
export interface Services extends DeviceServices {
  serverUrl: string;
  /** Resolves to a Google ID token, or null if the person cancelled. */
  signInWithGoogle(): Promise<string | null>;
  createPushGateway(putDevice: (device: DeviceBody) => Promise<void>): PushGateway;
}
