import type { Message } from '@linnet/protocol';
import { omit } from 'es-toolkit';
import type { Context } from '../../context';
import { requireWritable } from '../chats/guard';
import { reviseMessage, type MessageAddress } from './reviseMessage';

/** A null emoji takes the person's reaction back. */
export function react(
  context: Context,
  uid: string,
  address: MessageAddress,
  emoji: string | null,
): Promise<Message> {
  return reviseMessage(context, uid, address, ({ reactions: before = {}, ...message }, chat) => {
    if (emoji) requireWritable(chat);
    const reactions = emoji ? { ...before, [uid]: emoji } : omit(before, [uid]);
    return Object.keys(reactions).length > 0 ? { ...message, reactions } : message;
  });
}
