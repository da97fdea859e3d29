import type { ReactElement } from 'react';
import { Ticks } from '@/components/ui/Ticks';
import { useTickState } from '@/hooks/useTickState';
import type { ShownMessage } from './shownMessage';

/** Follows the receipts by itself, so that one renders nothing around it. */
export function LiveTicks({ message }: { message: ShownMessage }): ReactElement {
  return <Ticks state={useTickState(message)} />;
}
