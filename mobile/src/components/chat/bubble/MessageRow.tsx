import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Avatar } from '@/components/avatars/Avatar';
import { useAccount } from '@/hooks/useAccount';
import { usePeerId } from '@/hooks/usePeer';
import { useUser } from '@/hooks/useUser';
import { useControls } from '../controls';
import type { ShownMessage } from '../shownMessage';
import { Bubble } from './Bubble';
import { FailedNotice } from './FailedNotice';
import { GestureTarget } from './GestureTarget';
import { OptionsButton } from './OptionsButton';
import { ReactionPills } from './ReactionPills';
import { Spotlight } from './Spotlight';

// On a phone NativeWind would make a group a Pressable, which hides the bubble's actions.
const HOVER_GROUP = Platform.OS === 'web' ? 'group' : '';

interface Props {
  message: ShownMessage;
  startsRun: boolean;
  endsRun: boolean;
  /** Whether a jump has just landed here. */
  sought: boolean;
}

export function MessageRow({ message, startsRun, endsRun, sought }: Props): ReactElement {
  const controls = useControls();
  const own = useAccount().uid === message.senderId;
  const besideAvatar = usePeerId(message.chatId) === null && !own;

  return (
    <GestureTarget message={message}>
      {sought && <Spotlight />}
      <View
        className={`${HOVER_GROUP} pr-3 pt-px web:[touch-action:pan-y] ${endsRun ? 'pb-2.5' : 'pb-px'} ${besideAvatar ? 'pl-12' : 'pl-3'} ${own ? 'items-end' : 'items-start'}`}
      >
        {besideAvatar && startsRun && <SenderAvatar uid={message.senderId} />}
        <View className="max-w-[85%] justify-center">
          <Bubble message={message} own={own} />
          {Platform.OS === 'web' && !message.unsent && (
            <OptionsButton
              side={own ? 'left' : 'right'}
              onPress={() => controls.open('options', message)}
            />
          )}
        </View>
        {message.reactions && <ReactionPills message={message} />}
        {message.waiting?.state === 'failed' && <FailedNotice item={message.waiting} />}
      </View>
    </GestureTarget>
  );
}

function SenderAvatar({ uid }: { uid: string }): ReactElement {
  return (
    <View className="absolute left-3 top-px">
      <Avatar user={useUser(uid)} size={30} />
    </View>
  );
}
