import type { ReactElement } from 'react';
import type { ColorToken } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  className = '',
  ...props
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`size-11 items-center justify-center rounded-full ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
