import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { photoRatio, type ShownMessage } from '../shownMessage';
import { BubbleFrame } from './BubbleFrame';
import { BubblePhoto } from './BubblePhoto';
import { BubbleQuote } from './BubbleQuote';
import { BubbleText } from './BubbleText';
import { OptionsButton } from './OptionsButton';
import { Stamp } from './Stamp';

// On a phone NativeWind would make a group a Pressable, which hides the bubble's actions.
const HOVER_GROUP = Platform.OS === 'web' ? 'group' : '';

export function Bubble({ message, own }: { message: ShownMessage; own: boolean }): ReactElement {
  const ratio = photoRatio(message);
  const ground = own ? 'bg-own-bubble' : 'bg-other-bubble';
  return (
    <BubbleFrame
      message={message}
      own={own}
      className={`${HOVER_GROUP} relative max-w-[85%] rounded-[18px] ${ground} ${ratio ? 'w-64' : ''}`}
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
      {Platform.OS === 'web' && !message.unsent && <OptionsButton message={message} own={own} />}
    </BubbleFrame>
  );
}
