import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import type { ColorToken } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'ink' }: Props): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
