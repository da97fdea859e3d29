import { directChatId } from '@linnet/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PersonRow } from '@/components/lists/PersonRow';
import { IconRow } from '@/components/ui/IconRow';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useChatValue } from '@/hooks/useChatValue';
import type { Member } from '@/hooks/useMembers';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useSheet } from '@/hooks/useSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

interface MemberSheetProps {
  chatId: string;
  member: Member;
  onClose: () => void;
}

export function MemberSheet({ chatId, member, onClose }: MemberSheetProps): ReactElement {
  const { uid, username, displayName } = member.user;
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const { uid: myUid, commands } = useAccount();
  const amAdmin = useChatValue(chatId, (chat) => chat?.adminIds[myUid] === true);
  const promotion = useAction(() => commands.makeAdmin(chatId, uid));
  const removal = useSheet();

  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };
  const write = closeAnd(() => openChat(directChatId(myUid, uid)));
  const view = closeAnd(() =>
    navigation.navigate('ContactInfo', { uid, username: username ?? uid }),
  );

  if (removal.isOpen) {
    return (
      <ConfirmSheet
        title={`Remove ${displayName}?`}
        message="They lose access to this group and its messages."
        confirmLabel="Remove"
        onConfirm={() => commands.removeMember(chatId, uid)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet label={displayName} onClose={onClose}>
      <PersonRow user={member.user} />
      <IconRow icon="chat-bubble-outline" label="Message" onPress={write} />
      <IconRow icon="person-outline" label="Contact Info" onPress={view} />
      {amAdmin && !member.isAdmin && (
        <IconRow icon="add-moderator" label="Make Admin" onPress={closeAnd(promotion.run)} />
      )}
      {amAdmin && (
        <IconRow icon="person-remove" label="Remove Member" danger onPress={removal.open} />
      )}
    </Sheet>
  );
}
