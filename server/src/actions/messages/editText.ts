import { EMPTY_MESSAGE, Refusal, type Message } from '@linnet/protocol';
import type { Context } from '../../context';
import { requireWritable } from '../chats/guard';
import { requireSender, reviseMessage, type MessageAddress } from './reviseMessage';

export function editText(
  context: Context,
  uid: string,
  address: MessageAddress,
  text: string,
): Promise<Message> {
  return reviseMessage(context, uid, address, (message, chat, tx) => {
    requireSender(message, uid);
    requireWritable(chat);
    if (text === '' && !message.photoUrl) throw new Refusal('bad_input', EMPTY_MESSAGE);
    return text === message.text ? message : { ...message, text, editedAt: tx.now };
  });
}
