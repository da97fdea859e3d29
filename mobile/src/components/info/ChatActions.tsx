import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MuteSheet } from '@/components/sheets/MuteSheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useChatValue } from '@/hooks/useChatValue';
import { useNow } from '@/hooks/useNow';
import { useSheet } from '@/hooks/useSheet';
import { muteText } from '@/wording/mute';
import { ActionDisc } from '@/components/ui/ActionDisc';

interface ChatActionsProps {
  chatId: string;
  /** More discs, which go first. */
  children: ReactNode;
}

/** The row of discs on Contact Info and Group Info, with the two that every chat has. */
export function ChatActions({ chatId, children }: ChatActionsProps): ReactElement {
  const navigation = useNavigation();
  const { commands } = useAccount();
  const mutedUntil = useChatValue(chatId, (chat) => chat?.mutedUntil ?? null);
  const muted = muteText(mutedUntil, useNow());
  const mute = useAction((until: number | null) => commands.mute(chatId, until));
  const durations = useSheet();

  return (
    <View className="gap-1 px-2 py-3">
      <View className="flex-row justify-center">
        {children}
        <ActionDisc
          icon="search"
          label="Search"
          onPress={() => navigation.navigate('MessageSearch', { chatId })}
        />
        <ActionDisc
          icon={muted ? 'notifications-off' : 'notifications'}
          label={muted ? 'Unmute' : 'Mute'}
          busy={mute.busy}
          onPress={muted ? () => mute.run(null) : durations.open}
        />
      </View>
      {muted !== null && (
        <Text size={13} color="muted" className="text-center">
          {muted}
        </Text>
      )}
      {durations.isOpen && <MuteSheet onMute={mute.run} onClose={durations.close} />}
    </View>
  );
}
