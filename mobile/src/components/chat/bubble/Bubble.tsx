import type { ReactElement } from 'react';
import { photoRatio, type ShownMessage } from '../shownMessage';
import { BubbleFrame } from './BubbleFrame';
import { BubblePhoto } from './BubblePhoto';
import { BubbleQuote } from './BubbleQuote';
import { BubbleText } from './BubbleText';
import { Stamp } from './Stamp';

export function Bubble({ message, own }: { message: ShownMessage; own: boolean }): ReactElement {
  const ratio = photoRatio(message);
  const ground = own ? 'bg-own-bubble' : 'bg-other-bubble';
  return (
    <BubbleFrame
      message={message}
      own={own}
      className={`max-w-full rounded-[18px] ${ground} ${ratio ? 'w-64' : ''}`}
    >
      {message.replyToId !== undefined && <BubbleQuote quote={message.replyTo} />}
      {ratio !== null && <BubblePhoto message={message} ratio={ratio} />}
      {ratio !== null && message.text === '' ? (
        <Stamp
          message={message}
          own={own}
          className={`right-2.5 rounded-full px-2 py-0.5 ${ground}`}
        />
      ) : (
        <BubbleText message={message} own={own} first={!ratio && !message.replyToId} />
      )}
    </BubbleFrame>
  );
}
