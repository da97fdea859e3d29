import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatAvatar } from '@/components/avatars/ChatAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useChatFace } from '@/hooks/useChatFace';
import { useOpenChat } from '@/hooks/useOpenChat';
import type { ChatAlert } from '@/services/services';
import { useColors } from '@/theme/useTheme';

interface Props {
  alert: ChatAlert;
  onDismiss: () => void;
}

export function MessageBanner({ alert: { chatId, title, body }, onDismiss }: Props): ReactElement {
  const chat = useChatFace(chatId);
  const openChat = useOpenChat();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}: ${body}`);
  }, [title, body]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={{ position: 'absolute', top: insets.top + 4, left: 8, right: 8 }}
    >
      <View
        role="alert"
        className="flex-row items-center rounded-2xl border border-line bg-card pr-1"
        style={{ boxShadow: `0 6px 20px ${colors.shadow}` }}
      >
        <Touchable
          feedback="dim"
          onPress={() => openChat(chatId)}
          className="flex-1 flex-row items-center gap-3 rounded-2xl py-2.5 pl-3"
        >
          {chat && <ChatAvatar chat={chat} size={40} />}
          <View className="flex-1 items-start">
            <Text size={15} weight="bold" numberOfLines={1}>
              {title}
            </Text>
            <Text size={14} color="muted" numberOfLines={1}>
              {body}
            </Text>
          </View>
        </Touchable>
        <IconButton icon="close" label="Dismiss" size={20} color="muted" onPress={onDismiss} />
      </View>
    </Animated.View>
  );
}
