import type * as wire from '@linnet/protocol';
import { timing } from '@linnet/protocol';
import type { AxiosRequestConfig, Method } from 'axios';
import { debounce } from 'es-toolkit';
import type { Credentials } from './credentials';
import type { Http } from './http';
import type { LocalPhoto, PhotoFiles } from './services';

type MessageRef = Pick<wire.Message, 'chatId' | 'id'>;

/** Every REST call of a signed-in person. */
export interface Api {
  signOut(): Promise<void>;
  me(): Promise<wire.Me>;
  saveProfile(profile: wire.ProfileBody): Promise<wire.Me>;
  deleteAccount(): Promise<void>;
  putDevice(device: wire.DeviceBody): Promise<void>;
  exportData(): Promise<unknown>;

  checkUsername(username: string): Promise<boolean>;
  searchPeople(prefix: string): Promise<wire.User[]>;
  user(uid: string): Promise<wire.User>;
  userByUsername(username: string): Promise<wire.User>;
  blocks(): Promise<wire.User[]>;
  block(uid: string): Promise<void>;
  unblock(uid: string): Promise<void>;
  report(report: wire.ReportBody): Promise<void>;

  chats(): Promise<wire.ChatsReply>;
  chat(chatId: string): Promise<wire.ChatReply>;
  createGroup(group: wire.NewGroupBody): Promise<wire.ChatReply>;
  changeGroup(chatId: string, change: wire.GroupChangeBody): Promise<wire.ChatReply>;
  addMembers(chatId: string, uids: string[]): Promise<wire.ChatReply>;
  removeMember(chatId: string, uid: string): Promise<void>;
  makeAdmin(chatId: string, uid: string): Promise<wire.ChatReply>;
  mute(chatId: string, until: number | null): Promise<wire.ChatReply>;

  page(chatId: string, place?: wire.PageQuery): Promise<wire.PageReply>;
  changes(chatId: string, after: number): Promise<wire.ChangesReply>;
  edit(message: MessageRef, text: string): Promise<wire.Message>;
  unsend(message: MessageRef): Promise<wire.Message>;
  react(message: MessageRef, emoji: string | null): Promise<wire.Message>;
  messageInfo(chatId: string, messageId: string): Promise<wire.ReceiptTimes[]>;
  searchMessages(query: wire.SearchQuery): Promise<wire.SearchReply>;
  /** Resolves to the photo's `photoUrl`. Progress runs from 0 to 1. */
  upload(photo: LocalPhoto, onProgress?: (progress: number) => void): Promise<string>;
}

// A chat's id or a uid can come from a link, so it must not be able to name another path.
const userPath = (uid: string): string => `/users/${encodeURIComponent(uid)}`;
const chatPath = (chatId: string): string => `/chats/${encodeURIComponent(chatId)}`;
const messagePath = ({ chatId, id }: MessageRef): string => `${chatPath(chatId)}/messages/${id}`;

export function bearer(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApi(http: Http, credentials: Credentials, photoFiles: PhotoFiles): Api {
  function call<Reply>(method: Method, url: string, config?: AxiosRequestConfig): Promise<Reply> {
    return credentials.withToken((token) =>
      http<Reply>(method, url, { ...config, headers: bearer(token) }),
    );
  }

  return {
    signOut: () => call('POST', '/auth/sign-out'),
    me: () => call('GET', '/me'),
    saveProfile: (data) => call('PUT', '/me', { data }),
    deleteAccount: () => call('DELETE', '/me'),
    putDevice: (data) => call('PUT', '/me/device', { data }),
    exportData: () => call('GET', '/me/export'),

    checkUsername: async (u) =>
      (await call<wire.UsernameReply>('GET', '/users/check', { params: { u } })).available,
    searchPeople: async (prefix) =>
      (await call<wire.UsersReply>('GET', '/users/search', { params: { prefix } })).users,
    user: (uid) => call('GET', userPath(uid)),
    userByUsername: (name) => call('GET', `/users/by-username/${encodeURIComponent(name)}`),
    blocks: async () => (await call<wire.UsersReply>('GET', '/me/blocks')).users,
    block: (uid) => call('PUT', `/me/blocks/${uid}`),
    unblock: (uid) => call('DELETE', `/me/blocks/${uid}`),
    report: (data) => call('POST', '/reports', { data }),

    chats: () => call('GET', '/chats'),
    chat: (chatId) => call('GET', chatPath(chatId)),
    createGroup: (data) => call('POST', '/chats', { data }),
    changeGroup: (chatId, data) => call('PATCH', chatPath(chatId), { data }),
    addMembers: (chatId, uids) => call('POST', `${chatPath(chatId)}/members`, { data: { uids } }),
    removeMember: (chatId, uid) => call('DELETE', `${chatPath(chatId)}/members/${uid}`),
    makeAdmin: (chatId, uid) => call('PUT', `${chatPath(chatId)}/admins/${uid}`),
    mute: (chatId, until) => call('PUT', `${chatPath(chatId)}/mute`, { data: { until } }),

    page: (chatId, params) => call('GET', `${chatPath(chatId)}/messages`, { params }),
    changes: (chatId, after) => call('GET', `${chatPath(chatId)}/changes`, { params: { after } }),
    edit: (message, text) => call('PATCH', messagePath(message), { data: { text } }),
    unsend: (message) => call('DELETE', messagePath(message)),
    react: (message, emoji) =>
      emoji === null
        ? call('DELETE', `${messagePath(message)}/reaction`)
        : call('PUT', `${messagePath(message)}/reaction`, { data: { emoji } }),
    messageInfo: async (chatId, id) =>
      (await call<wire.MessageInfoReply>('GET', `${messagePath({ chatId, id })}/receipts`))
        .receipts,
    searchMessages: (params) => call('GET', '/messages/search', { params }),

    // On a slow link a photo needs more than the usual timeout, so it runs from the last progress.
    async upload(photo, onProgress) {
      const data = await photoFiles.uploadBody(photo);
      const stalled = new AbortController();
      const restartTimeout = debounce(() => stalled.abort(), timing.requestTimeout);
      restartTimeout();
      const { url } = await call<wire.UploadReply>('POST', '/media', {
        data,
        timeout: 0,
        signal: stalled.signal,
        onUploadProgress({ progress = 0 }) {
          restartTimeout();
          onProgress?.(progress);
        },
      }).finally(restartTimeout.cancel);
      return url;
    },
  };
}
