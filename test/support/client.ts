import { randomBytes, randomUUID } from 'node:crypto';
import {
  directChatId,
  Refusal,
  type Chat,
  type Me,
  type Message,
  type SendPayload,
  type ServerEvents,
  type SignInReply,
} from '@linnet/protocol';
import { io, type Socket } from 'socket.io-client';

type Payload<Event extends keyof ServerEvents> = Parameters<ServerEvents[Event]>[0];

/** `route` is a method and a path, such as `GET /chats`. */
export async function request(serverUrl: string, route: string, body?: unknown, token?: string) {
  const [method, ...path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(serverUrl + path.join(' '), {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const gaveJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: gaveJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export function photoForm(bytes: Uint8Array) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
}

/** One person on one device, speaking the wire contract and nothing more. */
export class Client {
  readonly uid: string;
  me: Me;
  token: string;
  refreshToken: string;
  socket!: Socket;
  /** Every event so far, in order. */
  readonly events: { name: string; payload: unknown }[] = [];

  constructor(
    public serverUrl: string,
    { user, token, refreshToken }: SignInReply,
  ) {
    this.uid = user.uid;
    this.me = user;
    this.token = token;
    this.refreshToken = refreshToken;
  }

  request(route: string, body?: unknown) {
    return request(this.serverUrl, route, body, this.token);
  }

  /** Resolves to the reply's body, or throws its refusal. */
  async call(route: string, body?: unknown) {
    const reply = await this.request(route, body);
    if (reply.status >= 400) throw new Refusal(reply.body.code, reply.body.error);
    return reply.body;
  }

  async connect(): Promise<this> {
    const options = { transports: ['websocket'], forceNew: true, reconnection: false };
    this.socket = io(this.serverUrl, { ...options, auth: { token: this.token } });
    this.socket.onAny((name, payload) => this.events.push({ name, payload }));
    await new Promise<void>((resolve, reject) => {
      this.socket.once('connect', resolve).once('connect_error', reject);
      // A refused handshake closes the link just before it reports the refusal.
      this.socket.io.once('close', (reason) => setImmediate(reject, new Error(reason)));
    });
    return this;
  }

  /** Resolves to the ack, whether result or refusal. */
  emit(event: string, payload: unknown) {
    return this.socket.timeout(20_000).emitWithAck(event, payload);
  }

  heard<Event extends keyof ServerEvents>(event: Event): Payload<Event>[] {
    return this.events
      .filter(({ name }) => name === event)
      .map(({ payload }) => payload as Payload<Event>);
  }

  /** The first such event, whether it has come already or is still to come. */
  async hear<Event extends keyof ServerEvents>(
    event: Event,
    matches: (payload: Payload<Event>) => boolean = () => true,
  ): Promise<Payload<Event>> {
    for (let waited = 0; waited < 10_000; waited += 5) {
      const found = this.heard(event).find(matches);
      if (found) return found;
      await new Promise((resolve) => setTimeout(resolve, 5));
    }
    throw new Error(`${this.me.username} heard no such ${event}`);
  }

  chatWith(other: { uid: string }): string {
    return directChatId(this.uid, other.uid);
  }

  async send(chatId: string, text: string, extra: Partial<SendPayload> = {}) {
    const payload = { id: randomUUID() as string, chatId, text, clientAt: Date.now(), ...extra };
    const ack = await this.emit('message:send', payload);
    if (ack.code) throw new Refusal(ack.code, ack.error);
    return {
      ...payload,
      serverAt: ack.serverAt as number,
      path: `/chats/${chatId}/messages/${payload.id}`,
    };
  }

  /** Resolves to the group's id. */
  async createGroup(title: string, others: { uid: string }[]): Promise<string> {
    const id = randomUUID();
    await this.call('POST /chats', { id, title, memberIds: others.map(({ uid }) => uid) });
    return id;
  }

  async chat(chatId: string): Promise<Chat> {
    return (await this.call(`GET /chats/${chatId}`)).chat;
  }

  /** The whole history, oldest first. */
  async history(chatId: string): Promise<Message[]> {
    const messages: Message[] = [];
    for (let hasMore = true; hasMore;) {
      const before = messages[0] ? `?before=${messages[0].serverAt}` : '';
      const page = await this.call(`GET /chats/${chatId}/messages${before}`);
      messages.unshift(...page.messages);
      hasMore = page.hasMore;
    }
    return messages;
  }

  /** Resolves to the photo's url. */
  async upload(bytes: Uint8Array): Promise<string> {
    return (await this.call('POST /media', photoForm(bytes))).url;
  }

  /** The same person on another device, not yet connected. */
  otherDevice(serverUrl: string = this.serverUrl): Promise<Client> {
    return signIn(serverUrl, this.me.email);
  }
}

export async function signIn(serverUrl: string, email: string): Promise<Client> {
  const { status, body } = await request(serverUrl, 'POST /auth/google', {
    idToken: `test:${email}`,
  });
  if (status !== 200) throw new Refusal(body.code, body.error);
  return new Client(serverUrl, body);
}

/** Someone new who has finished Profile Setup, not yet connected. The username starts with the name. */
export async function signUp(serverUrl: string, displayName: string): Promise<Client> {
  const stem =
    displayName
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 10) || 'u';
  const username = `${stem}_${randomBytes(4).toString('hex')}`;
  const client = await signIn(serverUrl, `${username}@example.com`);
  client.me = await client.call('PUT /me', { username, displayName });
  return client;
}
