import type { Chat } from '@linnet/protocol';
import { useCached } from './useCached';

export function useChat(chatId: string): Chat | undefined {
  return useCached((cache) => cache.chat(chatId));
}

/** A part of a chat, for components that should not render on every receipt. */
export function useChatValue<Value>(
  chatId: string,
  select: (chat: Chat | undefined) => Value,
): Value {
  return useCached((cache) => select(cache.chat(chatId)));
}
