import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { useAccount } from '@/hooks/useAccount';
import type { Controls } from '../controls';
import { Quote } from '../Quote';
import { isAnswerable, photoRatio, type ShownMessage } from '../shownMessage';
import { useSenderName } from '../useSenderName';
import { MessageActions } from './MessageActions';
import { MessageTimes } from './MessageTimes';
import { QuickReactions } from './QuickReactions';

interface Props {
  message: ShownMessage;
  /** A sheet is drawn outside the Conversation, out of its context's reach. */
  controls: Controls;
}

/** What can be done with a message. For your own it is Message Info, with its times too. */
export function MessageSheet({ message, controls }: Props): ReactElement {
  const own = useAccount().uid === message.senderId;
  const sender = useSenderName(message.senderId);
  const quote = { text: message.text, hasPhoto: photoRatio(message) !== null, unsent: false };
  const title = own ? 'Message Info' : undefined;

  return (
    <Sheet label={title ?? 'Message options'} title={title} onClose={controls.close}>
      <View className="gap-3 px-4 pt-1">
        <Quote title={sender} quote={quote} />
        {isAnswerable(message) && <QuickReactions message={message} onChosen={controls.close} />}
        <MessageActions message={message} controls={controls} />
      </View>
      {own && <MessageTimes message={message} />}
    </Sheet>
  );
}
