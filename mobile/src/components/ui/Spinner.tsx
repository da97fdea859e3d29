import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

interface Props {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'accentText', size = 'small' }: Props): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useColors()[color]} size={size} />;
}
