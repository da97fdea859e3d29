import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function RoundCheck({ checked }: { checked: boolean }): ReactElement {
  return checked ? (
    <Icon name="check-circle" size={26} color="accentText" />
  ) : (
    <Icon name="radio-button-unchecked" size={26} color="muted" />
  );
}
