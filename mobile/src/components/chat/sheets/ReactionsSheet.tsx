import type { Message } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PersonRow } from '@/components/lists/PersonRow';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import { useSenderName } from '../useSenderName';
import { QuickReactions } from './QuickReactions';

interface Props {
  message: Message;
  onClose: () => void;
}

export function ReactionsSheet({ message, onClose }: Props): ReactElement {
  return (
    <Sheet label="Reactions" title="Reactions" onClose={onClose}>
      <View className="px-4 pb-2 pt-1">
        <QuickReactions message={message} onChosen={onClose} />
      </View>
      {Object.entries(message.reactions ?? {}).map(([uid, emoji]) => (
        <Reaction key={uid} uid={uid} emoji={emoji} />
      ))}
    </Sheet>
  );
}

function Reaction({ uid, emoji }: { uid: string; emoji: string }): ReactElement | undefined {
  const user = useUser(uid);
  const name = useSenderName(uid);
  return user && <PersonRow user={user} name={name} trailing={<Text size={24}>{emoji}</Text>} />;
}
