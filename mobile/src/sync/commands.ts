import {
  Refusal,
  type Chat,
  type ChatReply,
  type GroupChangeBody,
  type Message,
  type NewGroupBody,
  type ProfileBody,
} from '@linnet/protocol';
import type { LocalPhoto } from '@/services/services';
import type { ChatSync } from './chatSync';
import type { Core } from './core';
import type { Outbox } from './outbox';

/** Changes that need the network. Each resolves once the server has made it. */
export interface Commands {
  saveProfile(profile: ProfileBody): Promise<void>;
  createGroup(group: NewGroupBody): Promise<Chat>;
  changeGroup(chatId: string, change: GroupChangeBody): Promise<Chat>;
  addMembers(chatId: string, uids: string[]): Promise<Chat>;
  removeMember(chatId: string, uid: string): Promise<void>;
  leaveGroup(chatId: string): Promise<void>;
  makeAdmin(chatId: string, uid: string): Promise<Chat>;
  mute(chatId: string, until: number | null): Promise<Chat>;
  edit(message: Message, text: string): Promise<void>;
  unsend(message: Message): Promise<void>;
  react(message: Message, emoji: string | null): Promise<void>;
  /** Resolves once the copies are in the outbox. Only a photo needs the network for that. */
  forward(message: Message, chatIds: string[]): Promise<void>;
}

export function createCommands(core: Core, sync: ChatSync, outbox: Outbox): Commands {
  const { services, credentials, api, cache } = core;

  function changeChat(chatId: string, request: () => Promise<ChatReply>): Promise<Chat> {
    return sync.inTurn(chatId, async () => {
      const reply = await request();
      cache.putChat(reply);
      return reply.chat;
    });
  }

  async function downloadPhoto(message: Message): Promise<LocalPhoto | undefined> {
    const { photoUrl, photoWidth: width = 0, photoHeight: height = 0 } = message;
    if (!photoUrl) return undefined;
    // A download cannot renew the token or tell why it failed, so an ordinary call goes first.
    await api.me();
    const { token } = credentials.tokens.getState();
    const uri = await services.photoFiles
      .download(services.serverUrl + photoUrl, token)
      .catch(() => {
        throw new Refusal('not_found', "That photo can't be loaded. It may have been unsent.");
      });
    return { uri, width, height };
  }

  return {
    saveProfile: async (profile) => cache.putUsers([await api.saveProfile(profile)]),
    createGroup: (group) => changeChat(group.id, () => api.createGroup(group)),
    changeGroup: (chatId, change) => changeChat(chatId, () => api.changeGroup(chatId, change)),
    addMembers: (chatId, uids) => changeChat(chatId, () => api.addMembers(chatId, uids)),
    removeMember: api.removeMember,
    leaveGroup: (chatId) =>
      sync.inTurn(chatId, async () => {
        await api.removeMember(chatId, core.uid);
        cache.dropChat(chatId);
      }),
    makeAdmin: (chatId, uid) => changeChat(chatId, () => api.makeAdmin(chatId, uid)),
    mute: (chatId, until) => changeChat(chatId, () => api.mute(chatId, until)),
    edit: (message, text) => api.edit(message, text).then(sync.applyEarly),
    unsend: (message) => api.unsend(message).then(sync.applyEarly),
    react: (message, emoji) => api.react(message, emoji).then(sync.applyEarly),
    async forward(message, chatIds) {
      const photo = await downloadPhoto(message);
      for (const chatId of chatIds) outbox.send({ chatId, text: message.text, photo });
    },
  };
}
