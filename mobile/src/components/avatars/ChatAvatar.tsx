import type { Chat } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { usePeer } from '@/hooks/usePeer';
import { Avatar } from './Avatar';
import { Disc } from './Disc';
import { MemberCluster } from './MemberCluster';

interface Props {
  chat: Pick<Chat, 'id' | 'type' | 'photoUrl' | 'memberIds'>;
  size: number;
}

export function ChatAvatar({ chat, size }: Props): ReactElement {
  const peer = usePeer(chat.id);

  if (chat.type === 'direct') return <Avatar user={peer} size={size} online={peer?.online} />;
  if (chat.photoUrl === null)
    return <MemberCluster uids={Object.keys(chat.memberIds)} size={size} />;
  return (
    <Disc id={chat.id} size={size} photoUrl={chat.photoUrl}>
      <Icon name="group" size={size / 2} color="onAccent" />
    </Disc>
  );
}
