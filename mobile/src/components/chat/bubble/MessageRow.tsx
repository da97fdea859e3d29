import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatars/Avatar';
import { useAccount } from '@/hooks/useAccount';
import { usePeerId } from '@/hooks/usePeer';
import { useUser } from '@/hooks/useUser';
import type { ShownMessage } from '../shownMessage';
import { Bubble } from './Bubble';
import { FailedNotice } from './FailedNotice';
import { GestureTarget } from './GestureTarget';
import { ReactionPills } from './ReactionPills';
import { Spotlight } from './Spotlight';

// In a browser, an animated view takes no classes.
const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: 12, paddingVertical: 1 },
  own: { alignItems: 'flex-end' },
  endsRun: { paddingBottom: 10 },
  besideAvatar: { paddingLeft: 48 },
});

interface Props {
  message: ShownMessage;
  startsRun: boolean;
  endsRun: boolean;
  /** Whether a jump has just landed here. */
  sought: boolean;
}

export function MessageRow({ message, startsRun, endsRun, sought }: Props): ReactElement {
  const own = useAccount().uid === message.senderId;
  const besideAvatar = usePeerId(message.chatId) === null && !own;

  return (
    <GestureTarget
      message={message}
      style={[
        styles.row,
        own && styles.own,
        endsRun && styles.endsRun,
        besideAvatar && styles.besideAvatar,
      ]}
    >
      {sought && <Spotlight />}
      {besideAvatar && startsRun && <SenderAvatar uid={message.senderId} />}
      <Bubble message={message} own={own} />
      {message.reactions && <ReactionPills message={message} />}
      {message.waiting?.state === 'failed' && <FailedNotice item={message.waiting} />}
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
