import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useUsers } from '@/hooks/useUser';
import { Avatar } from './Avatar';
import { BlankAvatar } from './BlankAvatar';
import { DiscText } from './DiscText';

const FACE_SHARE = 0.55;
const RING = 1.5;
const MOST_FACES = 4;

/** Where each face sits, from 0 to 1 across and down, by the number of faces. */
const places: Record<number, { x: number; y: number }[]> = {
  2: [
    { x: 0.06, y: 0.06 },
    { x: 0.94, y: 0.94 },
  ],
  3: [
    { x: 0.5, y: 0.03 },
    { x: 0, y: 0.93 },
    { x: 1, y: 0.93 },
  ],
  4: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 0, y: 1 },
    { x: 1, y: 1 },
  ],
};

interface Props {
  uids: string[];
  size: number;
}

export function MemberCluster({ uids, size }: Props): ReactElement {
  const members = useUsers(uids.length > MOST_FACES ? uids.slice(0, MOST_FACES - 1) : uids);
  const faceSize = Math.round(size * FACE_SHARE);
  const faces: ReactNode[] = members.map((member) => (
    <Avatar key={member.uid} user={member} size={faceSize} />
  ));
  if (uids.length > members.length) {
    faces.push(
      <DiscText discSize={faceSize} color="ink">{`+${uids.length - members.length}`}</DiscText>,
    );
  }

  const layout = places[faces.length];
  if (!layout) return <BlankAvatar icon="group" size={size} />;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {layout.map(({ x, y }, index) => (
        <View
          key={index}
          className="absolute items-center justify-center rounded-full border-page bg-chip"
          style={{
            left: x * (size - faceSize) - RING,
            top: y * (size - faceSize) - RING,
            width: faceSize + 2 * RING,
            height: faceSize + 2 * RING,
            borderWidth: RING,
          }}
        >
          {faces[index]}
        </View>
      ))}
    </View>
  );
}
