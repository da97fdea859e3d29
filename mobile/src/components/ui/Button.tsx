import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { ground: 'bg-accent', color: 'onAccent' },
  secondary: { ground: 'bg-chip', color: 'ink' },
  danger: { ground: 'bg-danger', color: 'onAccent' },
  plain: { ground: '', color: 'accentText' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  className = '',
}: Props): ReactElement {
  const { ground, color } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      feedback={ground ? 'dim' : 'highlight'}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-full px-6 py-2.5 ${ground} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
