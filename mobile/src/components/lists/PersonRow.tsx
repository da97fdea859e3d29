import type { User } from '@linnet/protocol';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatars/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { personName } from '@/wording/names';

const ROW = 'flex-row items-center gap-3 px-4 py-2.5';

interface Props extends TouchableProps {
  user: User;
  /** Takes the display name's place. */
  name?: string;
  avatarSize?: number;
  trailing?: ReactNode;
}

export function PersonRow({
  user,
  name = personName(user),
  avatarSize = 40,
  trailing,
  ...touchable
}: Props): ReactElement {
  const handle = user.username === null ? null : `@${user.username}`;
  const content = (
    <>
      <Avatar user={user} size={avatarSize} />
      <View className="flex-1 items-start">
        <Text weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        {handle !== null && (
          <Text size={14} color="muted" numberOfLines={1}>
            {handle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!touchable.onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touchable
      aria-label={handle === null ? name : `${name}, ${handle}`}
      className={ROW}
      {...touchable}
    >
      {content}
    </Touchable>
  );
}
