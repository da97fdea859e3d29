import type { Message, ReceiptTimes, TickState } from '@linnet/protocol';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatars/Avatar';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Ticks } from '@/components/ui/Ticks';
import { useNow } from '@/hooks/useNow';
import { usePeerId } from '@/hooks/usePeer';
import { useUser } from '@/hooks/useUser';
import { errorText } from '@/services/errors';
import { personName } from '@/wording/names';
import { tickLabels } from '@/wording/ticks';
import { dayAndTime } from '@/wording/time';
import type { ShownMessage } from '../shownMessage';
import { useReceiptTimes } from './useReceiptTimes';

export function MessageTimes({ message }: { message: ShownMessage }): ReactElement {
  return (
    <View className="mx-4 mt-3 gap-3 rounded-2xl border border-line bg-card p-4">
      <Moment state="sent" at={message.serverAt} />
      {!message.waiting && <Receipts message={message} />}
    </View>
  );
}

function Receipts({ message }: { message: Message }): ReactElement {
  const { data: receipts, error, refetch } = useReceiptTimes(message);
  const direct = usePeerId(message.chatId) !== null;

  if (!receipts && error) {
    return (
      <View>
        <Text role="alert" size={14} color="muted" className="text-center">
          {errorText(error)}
        </Text>
        <Button label="Try again" variant="plain" onPress={() => void refetch()} />
      </View>
    );
  }
  if (!receipts) {
    return (
      <View className="h-[54px] justify-center">
        <Spinner />
      </View>
    );
  }
  if (direct) {
    return (
      <>
        <Moment state="delivered" at={receipts[0]?.deliveredAt} />
        <Moment state="read" at={receipts[0]?.readAt} />
      </>
    );
  }
  const readersFirst = sortBy(receipts, [
    ({ readAt }) => readAt ?? Infinity,
    ({ deliveredAt }) => deliveredAt ?? Infinity,
  ]);
  return (
    <View role="list" className="gap-3">
      {readersFirst.map((times) => (
        <MemberTimes key={times.uid} {...times} />
      ))}
    </View>
  );
}

function MemberTimes({ uid, deliveredAt, readAt }: ReceiptTimes): ReactElement {
  const user = useUser(uid);
  return (
    <View role="listitem" className="flex-row items-center gap-3">
      <Avatar user={user} size={40} />
      <View className="flex-1 gap-0.5">
        <Text size={15} weight="semibold" numberOfLines={1} className="text-left">
          {personName(user)}
        </Text>
        <Moment state="delivered" at={deliveredAt} size={13} />
        <Moment state="read" at={readAt} size={13} />
      </View>
    </View>
  );
}

interface MomentProps {
  state: TickState;
  at: number | null | undefined;
  size?: 13 | 15;
}

function Moment({ state, at, size = 15 }: MomentProps): ReactElement {
  const now = useNow();
  const time = at ? dayAndTime(at, now) : 'Not yet';
  return (
    <View
      accessible
      role="group"
      aria-label={`${tickLabels[state]}: ${time}`}
      className="flex-row flex-wrap items-center gap-x-2"
    >
      <View aria-hidden className={at ? '' : 'opacity-30'}>
        <Ticks state={state} size={size + 2} />
      </View>
      <Text size={size} className="grow">
        {tickLabels[state]}
      </Text>
      <Text size={size} color="muted">
        {time}
      </Text>
    </View>
  );
}
