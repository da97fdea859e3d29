import type { ReactElement } from 'react';
import { photoRatio, type ShownMessage } from '../shownMessage';
import { BubbleFrame } from './BubbleFrame';
import { BubblePhoto } from './BubblePhoto';
import { BubbleQuote } from './BubbleQuote';
import { BubbleText } from './BubbleText';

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
      <BubbleText message={message} own={own} first={!ratio && !message.replyToId} />
    </BubbleFrame>
  );
}
