import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useAccount } from '@/hooks/useAccount';
import { useConversation } from '@/hooks/useConversation';
import { usePeerId } from '@/hooks/usePeer';
import { useControls } from '../controls';
import { showWaiting } from '../shownMessage';
import { MessageList } from './MessageList';
import { buildRows } from './rows';
import { useLanding, type Opening } from './useLanding';

export function History({ opening }: { opening: Opening }): ReactElement {
  const { chatId } = useControls();
  const { uid: myUid } = useAccount();
  const inGroup = usePeerId(chatId) === null;
  const conversation = useConversation(chatId, opening.at);
  const { messages, pending, hasOlder, unreadAfter, status } = conversation;
  const { jumps, ...landing } = useLanding(conversation, opening);

  const rows = useMemo(() => {
    const waiting = pending.map((item) => showWaiting(item, myUid));
    return buildRows([...messages, ...waiting], { myUid, inGroup, hasOlder, unreadAfter });
  }, [messages, pending, myUid, inGroup, hasOlder, unreadAfter]);

  if (status === 'loading' && pending.length === 0) return <LoadingState />;
  if (rows.length > 0) {
    return (
      <MessageList
        key={`${status}/${jumps}`}
        conversation={conversation}
        rows={rows}
        {...landing}
      />
    );
  }
  if (status === 'error') {
    return <ErrorState error={conversation.error} onRetry={conversation.retry} />;
  }
  return <EmptyState icon="chat-bubble-outline" title="No messages yet" />;
}
