import { tickState, type TickState } from '@linnet/protocol';
import { useChatValue } from './useChatValue';

export function useTickState(message: {
  chatId: string;
  senderId: string;
  serverAt?: number;
}): TickState {
  return useChatValue(message.chatId, (chat) => tickState(message, chat?.receipts ?? []));
}
