import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Message } from '@linnet/protocol';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChatAvatar } from '@/components/avatars/ChatAvatar';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { RoundCheck } from '@/components/ui/RoundCheck';
import { SearchPill } from '@/components/ui/SearchPill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/stores/toast';
import { count } from '@/wording/count';
import { useForwardTargets, type ForwardTarget } from './useForwardTargets';

interface Props {
  message: Message;
  onClose: () => void;
}

export function ForwardSheet(props: Props): ReactElement {
  return (
    <Sheet label="Forward" title="Forward to" height="80%" onClose={props.onClose}>
      <ForwardForm {...props} />
    </Sheet>
  );
}

function ForwardForm({ message, onClose }: Props): ReactElement {
  const { commands } = useAccount();
  const [search, setSearch] = useState('');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const targets = useForwardTargets(search);
  const chosen = count(chosenIds.length, 'chat');

  const forward = useAction(async () => {
    await commands.forward(message, chosenIds);
    showToast(`Forwarded to ${chosen}`);
    onClose();
  });

  return (
    <>
      <View className="px-4 pb-1">
        <SearchPill label="Search chats" value={search} onChangeText={setSearch} />
      </View>
      <BottomSheetFlatList
        data={targets}
        keyExtractor={({ chat }: ForwardTarget) => chat.id}
        renderItem={({ item }: { item: ForwardTarget }) => (
          <TargetRow
            {...item}
            checked={chosenIds.includes(item.chat.id)}
            onPress={() => setChosenIds((ids) => xor(ids, [item.chat.id]))}
          />
        )}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="muted" className="p-8 text-center">
            No chat with that name
          </Text>
        }
      />
      <Button
        label={chosenIds.length > 0 ? `Forward to ${chosen}` : 'Forward'}
        disabled={chosenIds.length === 0}
        busy={forward.busy}
        onPress={forward.run}
        className="mx-4 mb-4 mt-2"
      />
    </>
  );
}

interface RowProps extends ForwardTarget {
  checked: boolean;
  onPress: () => void;
}

function TargetRow({ chat, title, checked, onPress }: RowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={checked}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2"
    >
      <ChatAvatar chat={chat} size={44} />
      <Text weight="semibold" numberOfLines={1} className="flex-1 text-left">
        {title}
      </Text>
      <RoundCheck checked={checked} />
    </Touchable>
  );
}
