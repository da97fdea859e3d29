import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import mark from '../../../assets/splash.png';

export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Image source={mark} accessibilityLabel="Linnet logo" style={{ width: size, height: size }} />
  );
}
