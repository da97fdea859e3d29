import { sumBy } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { avatarColors } from '@/theme/colors';

interface Props {
  /** Picks the colour, so that it is the same on every device. */
  id: string;
  size: number;
  /** A path on the server, or the address of a photo just picked. */
  photoUrl: string | null;
  /** Shown when there is no photo, and until it has loaded. */
  children: ReactNode;
}

export function Disc({ id, size, photoUrl, children }: Props): ReactElement {
  const { serverUrl } = useServices();
  const colorIndex = sumBy([...id], (character) => character.charCodeAt(0)) % avatarColors.length;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <View
        // Smaller under a photo, or its colour would fringe the photo's edge.
        className={`absolute rounded-full ${photoUrl === null ? 'inset-0' : 'inset-px'}`}
        style={{ backgroundColor: avatarColors[colorIndex] }}
      />
      <View>{children}</View>
      {photoUrl !== null && (
        <Image
          accessibilityLabel=""
          source={photoUrl.startsWith('/media/') ? serverUrl + photoUrl : photoUrl}
          recyclingKey={photoUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
