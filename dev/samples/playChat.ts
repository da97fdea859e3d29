import { randomUUID } from 'node:crypto';
import { directChatId } from '@linnet/protocol';
import type { SampleChat, SampleLine } from './chats';
import type { SampleName } from './people';
import { send, uploadDrawing, type SampleClient } from './sampleClient';

export type Cast = Record<SampleName, SampleClient>;

/** The time as the server sees it. */
export interface StageClock {
  now: number;
}

const HALF_A_MINUTE = 30_000;

async function openChat({ members, group }: SampleChat, cast: Cast): Promise<string> {
  const [first, ...others] = members;
  const { me, http } = cast[first];
  if (!group) return directChatId(me.uid, cast[others[0]].me.uid);

  const id = randomUUID();
  await http.post('/chats', {
    id,
    title: group.title,
    memberIds: others.map((name) => cast[name].me.uid),
    photoUrl: group.photo && (await uploadDrawing(http, group.photo)),
  });
  return id;
}

async function revise(messagePath: string, line: SampleLine, cast: Cast): Promise<void> {
  if (line.editedTo) await cast[line.by].http.patch(messagePath, { text: line.editedTo });
  for (const [name, emoji] of Object.entries(line.reactions ?? {})) {
    await cast[name as SampleName].http.put(`${messagePath}/reaction`, { emoji });
  }
}

export async function playChat(chat: SampleChat, cast: Cast, clock: StageClock): Promise<void> {
  clock.now = chat.start.getTime();
  const chatId = await openChat(chat, cast);
  const sentIds: string[] = [];

  for (const line of chat.lines) {
    const writer = cast[line.by];
    clock.now = line.at?.getTime() ?? clock.now + HALF_A_MINUTE;
    const { id, serverAt } = await send(writer, {
      chatId,
      text: line.text,
      photoUrl: line.photo && (await uploadDrawing(writer.http, line.photo)),
      replyToId: line.quotes ? sentIds.at(-line.quotes) : undefined,
    });
    sentIds.push(id);

    clock.now += HALF_A_MINUTE;
    const linesLeft = chat.lines.length - sentIds.length;
    await Promise.all(
      chat.members.map((name) => {
        const mark = linesLeft < (chat.unread?.[name] ?? 0) ? 'deliveredUpTo' : 'readUpTo';
        return cast[name].socket.emitWithAck('receipt', { chatId, [mark]: serverAt });
      }),
    );
    await revise(`/chats/${chatId}/messages/${id}`, line, cast);
  }
}
