import type { User } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { initials } from '@/wording/names';
import { BlankAvatar } from './BlankAvatar';
import { Disc } from './Disc';
import { DiscText } from './DiscText';

const DOT_SHARE = 0.3;

interface Props {
  user: (Pick<User, 'uid' | 'displayName' | 'photoUrl'> & { deleted?: boolean }) | undefined;
  size: number;
  online?: boolean;
}

export function Avatar({ user, size, online }: Props): ReactElement {
  if (!user || user.deleted) return <BlankAvatar icon="person" size={size} />;
  const dot = Math.round(size * DOT_SHARE);
  return (
    <View style={{ width: size, height: size }}>
      <Disc id={user.uid} size={size} photoUrl={user.photoUrl}>
        <DiscText discSize={size} color="onAccent">
          {initials(user.displayName)}
        </DiscText>
      </Disc>
      {online && (
        <View
          className="absolute bottom-0 right-0 rounded-full border-page bg-online"
          style={{ width: dot, height: dot, borderWidth: Math.round(dot / 6) }}
        />
      )}
    </View>
  );
}
