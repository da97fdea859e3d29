import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PersonRow } from '@/components/lists/PersonRow';
import { MemberSheet } from '@/components/sheets/MemberSheet';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/hooks/useMembers';
import { useSheet } from '@/hooks/useSheet';

export function MemberRow({ chatId, member }: { chatId: string; member: Member }): ReactElement {
  const { user, isMe, isAdmin } = member;
  const actions = useSheet();

  const badge = isAdmin && (
    <View className="rounded-full bg-well px-2.5 py-1">
      <Text size={12} weight="semibold" color="accentText">
        Admin
      </Text>
    </View>
  );

  if (isMe) return <PersonRow user={user} name="You" avatarSize={44} trailing={badge} />;
  return (
    <>
      <PersonRow
        user={user}
        avatarSize={44}
        trailing={badge}
        aria-label={`${user.displayName}, @${user.username}${isAdmin ? ', Admin' : ''}`}
        onPress={actions.open}
      />
      {actions.isOpen && <MemberSheet chatId={chatId} member={member} onClose={actions.close} />}
    </>
  );
}
