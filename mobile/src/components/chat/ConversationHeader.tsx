import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatars/Avatar';
import { ChatAvatar } from '@/components/avatars/ChatAvatar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useChatFace } from '@/hooks/useChatFace';
import { useChatValue } from '@/hooks/useChatValue';
import { usePeerId } from '@/hooks/usePeer';
import { useFreshUser } from '@/hooks/useUser';
import { personName } from '@/wording/names';
import { useStatus } from './useStatus';

const AVATAR_SIZE = 44;

export function ConversationHeader({ chatId }: { chatId: string }): ReactElement {
  const navigation = useNavigation();
  const peerId = usePeerId(chatId);
  const exists = useChatValue(chatId, (chat) => chat !== undefined);

  const search = exists && (
    <IconButton
      icon="search"
      label="Search in chat"
      onPress={() => navigation.navigate('MessageSearch', { chatId })}
    />
  );
  return (
    <Header actions={search}>
      {peerId ? <PeerTitle chatId={chatId} peerId={peerId} /> : <GroupTitle chatId={chatId} />}
    </Header>
  );
}

function PeerTitle({ chatId, peerId }: { chatId: string; peerId: string }): ReactElement | null {
  const navigation = useNavigation();
  const peer = useFreshUser(peerId);
  if (!peer) return null;
  const { username } = peer;
  return (
    <Title
      chatId={chatId}
      name={personName(peer)}
      avatar={<Avatar user={peer} size={AVATAR_SIZE} online={peer.online} />}
      opens="Contact Info"
      onPress={
        username ? () => navigation.navigate('ContactInfo', { username, uid: peerId }) : undefined
      }
    />
  );
}

function GroupTitle({ chatId }: { chatId: string }): ReactElement | null {
  const navigation = useNavigation();
  const group = useChatFace(chatId);
  if (!group) return null;
  return (
    <Title
      chatId={chatId}
      name={group.title}
      avatar={<ChatAvatar chat={group} size={AVATAR_SIZE} />}
      opens="Group Info"
      onPress={() => navigation.navigate('GroupInfo', { chatId })}
    />
  );
}

interface TitleProps {
  chatId: string;
  name: string;
  avatar: ReactElement;
  opens: string;
  onPress: (() => void) | undefined;
}

function Title({ chatId, name, avatar, opens, onPress }: TitleProps): ReactElement {
  const status = useStatus(chatId);
  return (
    <Touchable
      aria-label={compact([opens, name, status.text]).join(', ')}
      disabled={!onPress}
      onPress={onPress}
      className="-ml-1 flex-row items-center gap-2.5 rounded-xl p-1"
    >
      {avatar}
      <View className="flex-1 items-start">
        <Text size={18} weight="bold" numberOfLines={1}>
          {name}
        </Text>
        {status.text !== null && (
          <Text size={13} color={status.typing ? 'accentText' : 'muted'} numberOfLines={1}>
            {status.text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
