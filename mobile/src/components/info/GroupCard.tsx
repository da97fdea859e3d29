import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatAvatar } from '@/components/avatars/ChatAvatar';
import { PhotoField } from '@/components/forms/PhotoField';
import { RenameGroupSheet } from '@/components/sheets/RenameGroupSheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useChatValue } from '@/hooks/useChatValue';
import { useChatFace } from '@/hooks/useChatFace';
import { useSheet } from '@/hooks/useSheet';
import { ActionDisc } from '@/components/ui/ActionDisc';
import { ChatActions } from './ChatActions';

export function GroupCard({ chatId }: { chatId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { uid, commands } = useAccount();
  const group = useChatFace(chatId);
  const amAdmin = useChatValue(chatId, (chat) => chat?.adminIds[uid] === true);
  const rename = useSheet();
  if (!group) return null;

  const hasPhoto = group.photoUrl !== null;
  // A cluster of members is square, so it is drawn smaller to fit the disc and clear the badge.
  const avatar = (
    <View className="size-24 items-center justify-center rounded-full bg-tint">
      <ChatAvatar chat={group} size={hasPhoto ? 96 : 70} />
    </View>
  );

  return (
    <View className="pt-6">
      {amAdmin ? (
        <PhotoField
          hasPhoto={hasPhoto}
          onChange={(photoUrl) => commands.changeGroup(chatId, { photoUrl })}
        >
          {avatar}
        </PhotoField>
      ) : (
        <View className="self-center">{avatar}</View>
      )}
      <Text role="heading" aria-level={2} size={24} weight="bold" className="px-6 pt-3 text-center">
        {group.title}
      </Text>
      <ChatActions chatId={chatId}>
        {amAdmin && (
          <>
            <ActionDisc
              icon="person-add-alt-1"
              label="Add Member"
              onPress={() => navigation.navigate('AddMembers', { chatId })}
            />
            <ActionDisc icon="edit" label="Rename" onPress={rename.open} />
          </>
        )}
      </ChatActions>
      {rename.isOpen && (
        <RenameGroupSheet chatId={chatId} title={group.title} onClose={rename.close} />
      )}
    </View>
  );
}
