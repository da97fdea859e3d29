import type { Message } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';

const EMOJI = ['❤️', '👍', '😂', '😮', '😢', '🙏'];

interface Props {
  message: Message;
  onChosen: () => void;
}

export function QuickReactions({ message, onChosen }: Props): ReactElement {
  const { uid, commands } = useAccount();
  const mine = message.reactions?.[uid];
  const react = useAction((emoji: string | null) => commands.react(message, emoji));

  function toggle(emoji: string): void {
    react.run(emoji === mine ? null : emoji);
    onChosen();
  }

  return (
    <View className="flex-row justify-between rounded-full border border-line bg-card p-1">
      {EMOJI.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={emoji === mine ? `Remove ${emoji}` : `React with ${emoji}`}
          onPress={() => toggle(emoji)}
          className={`size-11 items-center justify-center rounded-full ${emoji === mine ? 'bg-tint' : ''}`}
        >
          <Text size={24} allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
