import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useCast } from '@/hooks/useCast';
import { useNow } from '@/hooks/useNow';
import { systemMessageText } from '@/wording/systemMessage';
import { dayLabel } from '@/wording/time';
import { MessageRow } from '../bubble/MessageRow';
import { timeOf, type ShownMessage } from '../shownMessage';
import { useSenderName } from '../useSenderName';
import type { Row } from './rows';

export const HistoryRow = memo(function HistoryRow({
  kind,
  ...row
}: Row & { sought: boolean }): ReactElement {
  switch (kind) {
    case 'day':
      return <DayHeader at={timeOf(row.message)} />;
    case 'unread':
      return <UnreadDivider />;
    case 'sender':
      return <SenderName uid={row.message.senderId} />;
    case 'system':
      return <SystemChip message={row.message} />;
    case 'bubble':
      return <MessageRow {...row} />;
  }
});

function DayHeader({ at }: { at: number }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      size={13}
      weight="medium"
      color="muted"
      className="pb-2.5 pt-2 text-center"
    >
      {dayLabel(at, useNow())}
    </Text>
  );
}

function UnreadDivider(): ReactElement {
  const rule = <View className="h-px flex-1 bg-accent-text opacity-30" />;
  return (
    <View className="flex-row items-center gap-3 px-3 py-2.5">
      {rule}
      <Text role="heading" aria-level={2} size={13} weight="semibold" color="accentText">
        Unread messages
      </Text>
      {rule}
    </View>
  );
}

function SenderName({ uid }: { uid: string }): ReactElement {
  return (
    <Text
      aria-hidden
      size={12}
      weight="semibold"
      color="muted"
      numberOfLines={1}
      className="pb-0.5 pl-[60px] pr-12 text-left"
    >
      {useSenderName(uid)}
    </Text>
  );
}

function SystemChip({ message }: { message: ShownMessage }): ReactElement {
  const cast = useCast([message.senderId, ...(message.event?.uids ?? [])]);
  return (
    <View className="mx-8 mb-2.5 mt-0.5 self-center rounded-xl bg-chip px-3 py-1">
      <Text size={12} weight="medium" color="muted" className="text-center">
        {systemMessageText(message, cast)}
      </Text>
    </View>
  );
}
