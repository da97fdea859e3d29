import type { User } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatars/Avatar';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { personName } from '@/wording/names';
import { presenceText } from '@/wording/time';

export function ContactCard({ user }: { user: User }): ReactElement {
  const presence = presenceText(user, useNow());
  return (
    <View>
      <View className="h-24 bg-tint" />
      <View className="-mt-[50px] self-center rounded-full bg-page p-1">
        <Avatar user={user} size={92} />
      </View>
      <View className="gap-0.5 px-6 pt-2">
        <Text role="heading" aria-level={2} size={24} weight="bold" className="text-center">
          {personName(user)}
        </Text>
        <Text selectable size={15} color="muted" className="text-center">
          {user.deleted ? 'This account no longer exists.' : `@${user.username}`}
        </Text>
        {presence !== null && !user.deleted && (
          <Text size={13} color={user.online ? 'accentText' : 'muted'} className="text-center">
            {presence}
          </Text>
        )}
        {user.bio !== '' && (
          <Text selectable size={15} className="pt-3 text-center web:text-balance">
            {user.bio}
          </Text>
        )}
      </View>
    </View>
  );
}
