import { useEffect, useEffectEvent } from 'react';
import type { AccountEvents } from '@/sync/core';
import { useAccount } from './useAccount';

export function useAccountEvent<Name extends keyof AccountEvents>(
  name: Name,
  listener: (payload: AccountEvents[Name]) => void,
): void {
  const { events } = useAccount();
  const onEvent = useEffectEvent(listener);
  useEffect(() => events.on(name, (payload) => onEvent(payload)), [events, name]);
}
