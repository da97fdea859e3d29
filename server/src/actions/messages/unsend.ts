import type { Message } from '@linnet/protocol';
import { pick } from 'es-toolkit';
import type { Context } from '../../context';
import { requireSender, reviseMessage, type MessageAddress } from './reviseMessage';

/** Keeps only the message's place in the chat. */
export function unsend(context: Context, uid: string, address: MessageAddress): Promise<Message> {
  return reviseMessage(context, uid, address, (message) => {
    requireSender(message, uid);
    const place = pick(message, ['id', 'chatId', 'senderId', 'clientAt', 'serverAt', 'changedAt']);
    return { ...place, kind: 'text', text: '', unsent: true };
  });
}
