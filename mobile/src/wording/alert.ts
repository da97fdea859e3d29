import type { Chat, Message } from '@linnet/protocol';
import type { ChatAlert } from '@/services/services';
import { personName, type Cast } from './names';
import { messagePreview } from './preview';

/** A push can come for a chat that the device has not heard of yet. */
export function alertOf(
  message: Message,
  chat: Pick<Chat, 'type' | 'title'> | undefined,
  cast: Cast,
): ChatAlert {
  return {
    chatId: message.chatId,
    title: chat?.title ?? personName(cast.users[message.senderId]),
    body: messagePreview(message, chat?.type ?? 'direct', cast),
  };
}
