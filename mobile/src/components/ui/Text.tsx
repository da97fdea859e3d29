import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const sizes = {
  11: 'text-[11px] leading-[14px]',
  12: 'text-[12px] leading-[16px]',
  13: 'text-[13px] leading-[18px]',
  14: 'text-[14px] leading-[20px]',
  15: 'text-[15px] leading-[21px]',
  16: 'text-[16px] leading-[22px]',
  18: 'text-[18px] leading-[24px]',
  20: 'text-[20px] leading-[26px]',
  24: 'text-[24px] leading-[30px]',
  32: 'text-[32px] leading-[40px]',
};

// A browser needs the weight as well, for the scripts that Inter lacks.
const weights = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold web:[font-synthesis:style] web:[font-weight:600]',
  bold: 'font-bold web:[font-synthesis:style] web:[font-weight:700]',
};

const colors = {
  ink: 'text-ink',
  muted: 'text-muted',
  accentText: 'text-accent-text',
  onAccent: 'text-on-accent',
  dangerText: 'text-danger-text',
  online: 'text-online',
  onInverse: 'text-on-inverse',
};

export type TextColor = keyof typeof colors;

interface Face {
  size?: keyof typeof sizes;
  weight?: keyof typeof weights;
  color?: TextColor;
}

export function textClasses({ size = 16, weight = 'regular', color = 'ink' }: Face): string {
  return `${sizes[size]} ${weights[weight]} ${colors[color]}`;
}

export function Text({
  size,
  weight,
  color,
  className = '',
  ...props
}: Face & TextProps): ReactElement {
  return (
    <NativeText className={`${textClasses({ size, weight, color })} ${className}`} {...props} />
  );
}
