import { limits, Refusal } from '@linnet/protocol';
import type { Chat, Me, Message, SendPayload, User } from '@linnet/protocol';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { Transport } from '@/services/transport';
import { FakeSocket } from './fakeSocket';
import { aChat, aMessage } from './samples';

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** A reply that never comes. */
export const silence = () => new Promise<never>(() => {});

/**
 * Just enough of a server for one person's device, in memory, so that tests can run on fake timers.
 * It shows how the app behaves over time; that the calls are right is shown against the real one.
 */
export class FakeServer implements Transport {
  /** Every request ("GET /chats") and event ("message:send") that the device made, in order. */
  readonly calls: { name: string; payload: unknown }[] = [];
  /** By a call's name, what to answer in place of the usual. Throw a `Refusal` to refuse. */
  readonly answers: Record<
    string,
    ((usual: () => unknown, payload: never) => unknown) | undefined
  > = {};
  readonly users: User[] = [];
  readonly chats: Chat[] = [];
  readonly messages: Message[] = [];
  socket?: FakeSocket;
  private generation = 1;

  constructor(readonly me: Me) {}

  payloadsOf<Payload>(name: string) {
    return this.calls.filter((call) => call.name === name).map(({ payload }) => payload as Payload);
  }

  expireToken() {
    this.generation += 1;
  }

  addChat(...others: User[]) {
    const chat = aChat(this.me, ...others);
    this.users.push(...others);
    this.chats.push(chat);
    return chat.id;
  }

  /** Stores a message, and announces it if the device is connected. */
  post(fields: Partial<Message> & Pick<Message, 'chatId' | 'senderId'>) {
    const chat = this.chat(fields.chatId);
    const prevAt = chat.changedAt;
    const message = aMessage({ ...fields, serverAt: Math.max(Date.now(), prevAt + 1) });
    this.messages.push(message);
    Object.assign(chat, {
      changedAt: message.serverAt,
      lastMessage: message,
      lastMessageAt: message.serverAt,
      lastMessageText: message.text,
      lastSenderId: message.senderId,
      unreadCount: chat.unreadCount + Number(message.senderId !== this.me.uid),
    });
    this.socket?.push('message:new', overTheWire({ ...message, prevAt }));
    return message;
  }

  openSocket = (_serverUrl: string, token: string) => {
    const socket = new FakeSocket((event, payload) =>
      this.answer(event, payload, () =>
        event === 'message:send' ? this.send(payload as SendPayload) : {},
      ).catch((refusal: Refusal) => refusal.body),
    );
    this.socket = socket;
    this.answer('handshake', token, () => this.requireToken(`Bearer ${token}`)).then(
      () => socket.accept(),
      (refusal: Refusal) => socket.hangUp(refusal.body),
    );
    return socket.asWireSocket();
  };

  httpAdapter = (config: InternalAxiosRequestConfig) =>
    new Promise<AxiosResponse>((resolve, reject) => {
      const name = `${config.method!.toUpperCase()} ${config.url}`;
      const response = (status: number, data: unknown) => ({ status, data }) as AxiosResponse;
      const fail = ({ status, body }: Partial<Refusal> = {}) =>
        reject(new AxiosError(name, undefined, config, {}, response(status ?? 502, body)));
      const timer = config.timeout ? setTimeout(fail, config.timeout) : undefined;
      config.signal?.addEventListener?.('abort', () => fail());
      this.answer(name, config, () => this.route(name, config))
        .then((data) => resolve(response(200, data)), fail)
        .finally(() => clearTimeout(timer));
    });

  private async answer(name: string, payload: unknown, work: () => unknown) {
    this.calls.push({ name, payload });
    await Promise.resolve();
    const usual = () => overTheWire(work() ?? null);
    return (this.answers[name] ?? usual)(usual, payload as never);
  }

  private requireToken(header: unknown) {
    if (header !== `Bearer token-${this.generation}`) throw new Refusal('bad_token', 'Sign in');
  }

  private chat(chatId: string | undefined) {
    const chat = this.chats.find(({ id }) => id === chatId);
    if (!chat) throw new Refusal('not_found', "You aren't in this chat");
    return chat;
  }

  private send(payload: SendPayload) {
    const earlier = this.messages.find(({ id }) => id === payload.id);
    return { serverAt: (earlier ?? this.post({ ...payload, senderId: this.me.uid })).serverAt };
  }

  private route(name: string, { headers, params = {} }: InternalAxiosRequestConfig) {
    const { me, users, chats } = this;
    const tokens = { token: `token-${this.generation}`, refreshToken: 'refresh' };
    if (name === 'POST /auth/google') return { ...tokens, user: me };
    if (name === 'POST /auth/refresh') return tokens;
    this.requireToken(headers.Authorization);
    if (name === 'POST /auth/sign-out' || name === 'PUT /me/device') return null;
    if (name === 'GET /me') return me;
    if (name === 'GET /chats') return { chats, users };

    const [, kind, id, part] = name.split('/');
    if (kind === 'users') return users.find(({ uid }) => uid === id);
    const chat = this.chat(id);
    const members = users.filter(({ uid }) => chat.memberIds[uid]);
    const reply = { chat, users: members, changedAt: chat.changedAt };
    const { after = 0, before = Infinity } = params;
    const messages = this.messages.filter(
      ({ chatId, changedAt, serverAt }) => chatId === id && changedAt > after && serverAt < before,
    );
    if (part !== 'messages') return { ...reply, messages };
    const page = messages.slice(-limits.messagePage);
    return { ...reply, messages: page, hasMore: page.length < messages.length, hasNewer: false };
  }
}
