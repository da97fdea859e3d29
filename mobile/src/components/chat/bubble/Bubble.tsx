import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Ticks } from '@/components/ui/Ticks';
import { useTickState } from '@/hooks/useTickState';
import { clockTime } from '@/wording/time';
import { photoRatio, timeOf, type ShownMessage } from '../shownMessage';
import { BubbleFrame } from './BubbleFrame';
import { BubblePhoto } from './BubblePhoto';
import { BubbleQuote } from './BubbleQuote';
import { MessageText } from './MessageText';

export function Bubble({ message, own }: { message: ShownMessage; own: boolean }): ReactElement {
  const ratio = photoRatio(message);
  return (
    <BubbleFrame
      message={message}
      own={own}
      className={`max-w-full rounded-[18px] ${own ? 'bg-own-bubble' : 'bg-other-bubble'} ${ratio ? 'w-64' : ''}`}
    >
      {message.replyToId !== undefined && <BubbleQuote quote={message.replyTo} />}
      {ratio !== null && <BubblePhoto message={message} ratio={ratio} />}
      {/* The time shares a short text's line, and wraps under a longer one. */}
      <View
        className={`flex-row flex-wrap items-end gap-x-2 px-3 ${ratio || message.replyToId ? 'pb-2 pt-1' : 'py-2.5'}`}
      >
        <MessageText message={message} />
        <View className="ml-auto flex-row items-center gap-1">
          <Text size={12} color="muted">
            {message.editedAt && !message.unsent ? 'edited ' : ''}
            {clockTime(timeOf(message))}
          </Text>
          {own && <BubbleTicks message={message} />}
        </View>
      </View>
    </BubbleFrame>
  );
}

function BubbleTicks({ message }: { message: ShownMessage }): ReactElement {
  return <Ticks state={useTickState(message)} />;
}
