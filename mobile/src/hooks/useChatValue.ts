import type { Chat } from '@linnet/protocol';
import { useCached } from './useCached';

/** A part of a chat: the whole of it would render a component on every receipt. */
export function useChatValue<Value>(
  chatId: string,
  select: (chat: Chat | undefined) => Value,
): Value {
  return useCached((cache) => select(cache.chat(chatId)));
}
