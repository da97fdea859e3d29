import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChatAvatar } from '@/components/avatars/ChatAvatar';
import { Icon } from '@/components/ui/Icon';
import { UnreadPill } from '@/components/ui/UnreadPill';
import { useChatValue } from '@/hooks/useChatValue';
import { useChatFace } from '@/hooks/useChatFace';
import { useOpenChat } from '@/hooks/useOpenChat';
import { isMuted } from '@/sync/chatRow';
import { ChatPreview } from './ChatPreview';
import { ChatRowFrame } from './ChatRowFrame';

export const ChatRow = memo(function ChatRow({ chatId }: { chatId: string }): ReactElement | null {
  const openChat = useOpenChat();
  const face = useChatFace(chatId);
  const news = useChatValue(
    chatId,
    (chat) => chat && { at: chat.lastMessageAt, unread: chat.unreadCount, muted: isMuted(chat) },
  );

  if (!face || !news) return null;
  return (
    <ChatRowFrame
      avatar={<ChatAvatar chat={face} size={48} />}
      title={face.title}
      at={news.at}
      onPress={() => openChat(chatId)}
    >
      <View className="flex-1 flex-row items-center gap-1">
        <ChatPreview chatId={chatId} chatType={face.type} />
      </View>
      {news.muted && (
        <View role="img" aria-label="Muted">
          <Icon name="notifications-off" size={16} color="muted" />
        </View>
      )}
      <UnreadPill count={news.unread} muted={news.muted} />
    </ChatRowFrame>
  );
});
