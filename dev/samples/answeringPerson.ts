import { directPeerId, type ChatsReply, type Message } from '@linnet/protocol';
import { delay, noop } from 'es-toolkit';
import { answerTo } from './answers';
import { samplePeople } from './people';
import { send, signInAs, type SampleClient } from './sampleClient';

// Slow enough for the writer to see each tick, and then the typing.
const GLANCE = 800;
const TYPING = 2000;
const RECONNECT = 2000;

export interface AnsweringPerson {
  username: string | null;
  stop(): void;
}

function answerMessages(client: SampleClient): void {
  const { me, http, socket } = client;
  const turns = new Map<string, number>();
  const typingIn = new Set<string>();

  const isForMe = ({ chatId, text }: Message): boolean =>
    directPeerId(chatId, me.uid) !== null || text.toLowerCase().includes(`${me.username}`);

  async function receive(message: Message): Promise<void> {
    const { chatId, senderId, serverAt } = message;
    if (senderId === me.uid) return;
    await delay(GLANCE);
    socket.emit('receipt', { chatId, deliveredUpTo: serverAt });
    await delay(GLANCE);
    socket.emit('receipt', { chatId, readUpTo: serverAt });
    if (typingIn.has(chatId) || !isForMe(message)) return;

    typingIn.add(chatId);
    socket.emit('typing', { chatId });
    await delay(TYPING);
    typingIn.delete(chatId);
    const turn = turns.get(chatId) ?? 0;
    turns.set(chatId, turn + 1);
    await send(client, { chatId, text: answerTo(message, turn) });
  }

  async function catchUp(): Promise<void> {
    const { chats } = (await http.get<ChatsReply>('/chats')).data;
    const waiting = chats.flatMap((chat) => (chat.unreadCount > 0 && chat.lastMessage) || []);
    await Promise.all(waiting.map(receive));
  }

  // An answer is refused after a block or a removal, and then there is nothing more to say.
  socket.on('message:new', (message) => void receive(message).catch(noop));
  catchUp().catch(noop);
}

/** Robin reads, types and answers, so that someone trying Linnet alone has company. */
export async function startAnsweringPerson(serverUrl: string): Promise<AnsweringPerson> {
  async function comeOnline(): Promise<SampleClient> {
    const client = await signInAs(samplePeople.robin, serverUrl);
    answerMessages(client);
    return client;
  }

  let client = await comeOnline();
  const stopped = new AbortController();

  async function stayOnline(): Promise<void> {
    for (;;) {
      await delay(RECONNECT, stopped);
      if (!client.socket.active) client = await comeOnline().catch(() => client);
    }
  }

  stayOnline().catch(() => client.socket.disconnect());
  return { username: client.me.username, stop: () => stopped.abort() };
}
