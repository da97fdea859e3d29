import type { Chat, Message } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { LiveTicks } from '@/components/chat/LiveTicks';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextColor } from '@/components/ui/Text';
import { Ticks } from '@/components/ui/Ticks';
import { useCast } from '@/hooks/useCast';
import { useChatValue } from '@/hooks/useChatValue';
import { useDraft } from '@/hooks/useDraft';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { useTypists } from '@/hooks/useTypists';
import type { OutboxItem } from '@/sync/outboxItem';
import { contentPreview, messagePreview, oneLine } from '@/wording/preview';
import { typingText } from '@/wording/typing';

interface Props {
  chatId: string;
  chatType: Chat['type'];
}

/** The most pressing of: who is typing, a draft, what waits in the outbox, the last message. */
export function ChatPreview({ chatId, chatType }: Props): ReactElement {
  const typists = useTypists(chatId);
  const typing = typingText(typists, chatType, useCast(typists));
  const draft = oneLine(useDraft(chatId));
  const waiting = useOutboxItems(chatId).at(-1);
  const message = useChatValue(chatId, (chat) => chat?.lastMessage);

  if (typing !== null) return <Line color="accentText" text={typing} />;
  if (draft !== '') {
    return (
      <>
        <Flag text="Draft:" />
        <Line text={draft} />
      </>
    );
  }
  // A message that failed may wait for ever, so it gives way to newer ones.
  if (waiting && (waiting.state === 'pending' || waiting.clientAt > (message?.serverAt ?? 0))) {
    return <OutboxPreview item={waiting} />;
  }
  if (message) return <MessagePreview message={message} chatType={chatType} />;
  return <Line text="No messages" />;
}

function OutboxPreview({ item: { state, text, photo } }: { item: OutboxItem }): ReactElement {
  const hasPhoto = photo !== undefined;
  return (
    <>
      {state === 'failed' ? <Flag text="Not sent:" /> : <Ticks state="pending" />}
      <Line hasPhoto={hasPhoto} text={contentPreview({ text, hasPhoto, unsent: false })} />
    </>
  );
}

function MessagePreview({
  message,
  chatType,
}: {
  message: Message;
  chatType: Chat['type'];
}): ReactElement {
  const cast = useCast([message.senderId, ...(message.event?.uids ?? [])]);
  const hasTicks = message.senderId === cast.myUid && message.kind === 'text' && !message.unsent;
  return (
    <>
      {hasTicks && <LiveTicks message={message} />}
      <Line
        hasPhoto={message.photoUrl !== undefined}
        text={messagePreview(message, chatType, cast)}
      />
    </>
  );
}

function Flag({ text }: { text: string }): ReactElement {
  return (
    <Text size={14} weight="medium" color="dangerText" className="shrink-0">
      {text}
    </Text>
  );
}

interface LineProps {
  text: string;
  color?: TextColor;
  hasPhoto?: boolean;
}

function Line({ text, color = 'muted', hasPhoto }: LineProps): ReactElement {
  return (
    <>
      {hasPhoto && <Icon name="photo" size={16} color="muted" />}
      <Text size={14} color={color} numberOfLines={1} className="shrink">
        {text}
      </Text>
    </>
  );
}
