import type { Message } from '@linnet/protocol';
import { memo, type ReactElement } from 'react';
import { ChatAvatar } from '@/components/avatars/ChatAvatar';
import { Avatar } from '@/components/avatars/Avatar';
import { ChatRowFrame } from '@/components/lists/ChatRowFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCast } from '@/hooks/useCast';
import { useChatFace } from '@/hooks/useChatFace';
import { useOpenChat } from '@/hooks/useOpenChat';
import { excerpt } from '@/wording/highlight';
import { personName, shortName } from '@/wording/names';

interface Props {
  message: Message;
  query: string;
  /** Within one chat a row is headed by the sender, and otherwise by the chat. */
  withinChat: boolean;
}

export const FoundMessage = memo(function FoundMessage({
  message: { chatId, senderId, serverAt, text, photoUrl },
  query,
  withinChat,
}: Props): ReactElement | null {
  const openChat = useOpenChat();
  const chat = useChatFace(chatId);
  const cast = useCast([senderId]);
  if (!chat) return null;

  const sender = cast.users[senderId];
  const isOwn = senderId === cast.myUid;
  const heading = withinChat
    ? { avatar: <Avatar user={sender} size={48} />, title: isOwn ? 'You' : personName(sender) }
    : { avatar: <ChatAvatar chat={chat} size={48} />, title: chat.title };
  const namesSender = !withinChat && (isOwn || chat.type === 'group');

  return (
    <ChatRowFrame {...heading} at={serverAt} onPress={() => openChat(chatId, serverAt)}>
      {photoUrl !== undefined && <Icon name="photo" size={16} color="muted" />}
      <Text size={14} color="muted" numberOfLines={2} className="shrink">
        {namesSender && `${shortName(senderId, cast)}: `}
        {excerpt(text, query).map((stretch, index) =>
          stretch.matched ? (
            <Text key={index} size={14} weight="semibold" className="rounded-sm bg-tint">
              {stretch.text}
            </Text>
          ) : (
            stretch.text
          ),
        )}
      </Text>
    </ChatRowFrame>
  );
});
