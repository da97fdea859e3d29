import { FOREVER, quoteOf, type Message } from '@linnet/protocol';
import type { Account } from '@/sync/account';
import type { Loss } from '../fakes/faultyWire';
import { jpeg } from '../support/pictures';
import type { Phone, World } from './world';

/** A step of a history, worked out against the state that the world is in by then. */
export interface Turn {
  world: World;
  phone: Phone;
  account: Account;
  chatId: string;
  groupId: string;
  otherUid: string;
  /** A number for whatever else the move has to choose. */
  roll: number;
}

interface Move {
  weight: number;
  /** The next step must not start before this one has ended. */
  isAwaited?: true;
  play(turn: Turn): unknown;
}

const picture = new Blob([new Uint8Array(await jpeg(8, 6))]);
const LOSSES: Loss[] = ['sends', 'acks', 'messageEvents', 'requests', 'replies'];

export const choose = <Item>(items: Item[], roll: number) => items[roll % items.length]!;

function write({ phone, account, chatId, roll }: Turn, extras = {}) {
  return phone.note(chatId, () => account.outbox.send({ chatId, text: `No. ${roll}`, ...extras }));
}

function withMessage(whose: 'own' | 'any', act: (turn: Turn, message: Message) => unknown) {
  return (turn: Turn) => {
    const candidates = turn.phone
      .messages(turn.chatId)
      .filter(({ kind, unsent }) => kind === 'text' && !unsent)
      .filter(({ senderId }) => whose === 'any' || senderId === turn.account.uid);
    return candidates.length > 0 && act(turn, choose(candidates.toReversed(), turn.roll));
  };
}

function leaveConversation({ phone }: Turn) {
  void phone.onScreen?.leave.then((leave) => leave());
  phone.onScreen = undefined;
}

function withFailed(act: (turn: Turn, messageId: string) => void) {
  return (turn: Turn) => {
    const items = Object.values(turn.account.outbox.store.getState());
    const failed = items.find(({ state }) => state === 'failed');
    if (failed) act(turn, failed.messageId);
  };
}

const writing: Record<string, Move> = {
  send: { weight: 60, play: write },
  sendSeveral: { weight: 16, play: (turn) => Promise.all([1, 2, 3].map(() => write(turn))) },
  sendOverAPage: {
    weight: 1,
    play: (turn) => Promise.all(Array.from({ length: 55 }, () => write(turn))),
  },
  sendPhoto: {
    weight: 3,
    play(turn) {
      turn.phone.services.files.set('picked', picture);
      return write(turn, { photo: { uri: 'picked', width: 8, height: 6 } });
    },
  },
  reply: {
    weight: 14,
    play: withMessage('any', (turn, message) => write(turn, { replyTo: quoteOf(message) })),
  },
  forward: {
    weight: 4,
    isAwaited: true,
    play: withMessage('any', ({ phone, account, groupId }, message) =>
      phone.note(groupId, () => account.commands.forward(message, [groupId])),
    ),
  },
  edit: {
    weight: 12,
    play: withMessage('own', ({ account, roll }, own) => account.commands.edit(own, `Now ${roll}`)),
  },
  unsend: {
    weight: 12,
    play: withMessage('own', ({ account }, own) => account.commands.unsend(own)),
  },
  react: {
    weight: 10,
    play: withMessage('any', ({ account, roll }, message) =>
      account.commands.react(message, choose(['👍', '🎉', null], roll)),
    ),
  },
  retry: { weight: 6, play: withFailed(({ account }, id) => account.outbox.retry(id)) },
  discard: {
    weight: 2,
    play: withFailed(({ phone, account }, id) => {
      phone.written.find(({ messageId }) => messageId === id)!.isDiscarded = true;
      account.outbox.discard(id);
    }),
  },
};

const reading: Record<string, Move> = {
  open: {
    weight: 30,
    play(turn) {
      const { phone, chatId } = turn;
      leaveConversation(turn);
      phone.onScreen = { chatId, leave: phone.open(chatId) };
      return phone.onScreen.leave;
    },
  },
  goBack: { weight: 10, play: leaveConversation },
  scroll: {
    weight: 8,
    async play({ phone, account: { pages }, roll }) {
      const chatId = phone.onScreen?.chatId;
      if (!chatId) return;
      if (roll % 2) await pages.jumpTo(chatId, 1);
      await (roll % 3 ? pages.loadOlder(chatId) : pages.loadNewer(chatId));
    },
  },
  mute: {
    weight: 4,
    play: ({ account, chatId, roll }) => account.commands.mute(chatId, roll % 3 ? FOREVER : null),
  },
};

const people: Record<string, Move> = {
  createGroup: {
    weight: 3,
    play: ({ world, phone, account }) =>
      account.commands.createGroup({
        id: world.newGroupId(),
        title: 'Club',
        memberIds: world.othersThan(phone.person).slice(-2),
      }),
  },
  addMember: { weight: 14, play: (t) => t.account.commands.addMembers(t.groupId, [t.otherUid]) },
  removeMember: { weight: 8, play: (t) => t.account.commands.removeMember(t.groupId, t.otherUid) },
  makeAdmin: { weight: 4, play: (t) => t.account.commands.makeAdmin(t.groupId, t.otherUid) },
  leaveGroup: { weight: 3, play: ({ account, groupId }) => account.commands.leaveGroup(groupId) },
  renameGroup: {
    weight: 3,
    play: (t) => t.account.commands.changeGroup(t.groupId, { title: `Trip ${t.roll}` }),
  },
  editProfile: { weight: 3, play: (t) => t.account.commands.saveProfile({ bio: `${t.roll}` }) },
  block: { weight: 2, play: ({ account, otherUid }) => account.api.block(otherUid) },
  unblock: { weight: 3, play: ({ account, otherUid }) => account.api.unblock(otherUid) },
  deleteAccount: {
    weight: 3,
    async play({ phone: { person, engine } }) {
      person.isDeleted = true;
      await engine.deleteAccount().catch(() => person.witness.request('DELETE /me'));
    },
  },
};

const faults: Record<string, Move> = {
  dropLink: { weight: 12, play: ({ phone }) => phone.wire.cut() },
  stopHearing: { weight: 5, play: ({ phone }) => (phone.wire.isDeaf = true) },
  lose: {
    weight: 24,
    play: ({ phone, roll }) =>
      (phone.wire.lose[choose(LOSSES, roll)] += choose([1, 1, 2, 6], roll)),
  },
  switchAirplaneMode: {
    weight: 10,
    play: ({ phone: { services } }) => services.hasNetwork.set(!services.hasNetwork.current()),
  },
  switchApps: {
    weight: 6,
    play: ({ phone, roll }) =>
      phone.services.visibility.set(choose(['foreground', 'hidden', 'background'] as const, roll)),
  },
  forceQuit: { weight: 10, play: ({ phone }) => phone.forceQuit() },
  expireToken: {
    weight: 6,
    play: ({ phone, account }) => phone.wire.expire(account.credentials.tokens.getState().token),
  },
  expireSignIn: { weight: 2, play: ({ account }) => account.api.signOut() },
};

export const moves = { ...writing, ...reading, ...people, ...faults };
