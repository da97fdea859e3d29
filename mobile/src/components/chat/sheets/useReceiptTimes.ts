import type { Message, ReceiptTimes } from '@linnet/protocol';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useAccount } from '@/hooks/useAccount';
import { useChatValue } from '@/hooks/useChatValue';

/** When each member got and read a message. Asks again whenever another mark passes it. */
export function useReceiptTimes({ chatId, id, serverAt }: Message): UseQueryResult<ReceiptTimes[]> {
  const { api } = useAccount();
  const marks = useChatValue(chatId, (chat) => {
    const receipts = chat?.receipts ?? [];
    return {
      members: receipts.length,
      delivered: sumBy(receipts, ({ deliveredUpTo }) => Number(deliveredUpTo >= serverAt)),
      read: sumBy(receipts, ({ readUpTo }) => Number(readUpTo >= serverAt)),
    };
  });
  return useQuery({
    queryKey: ['messageInfo', chatId, id, marks],
    queryFn: () => api.messageInfo(chatId, id),
    placeholderData: keepPreviousData,
  });
}
