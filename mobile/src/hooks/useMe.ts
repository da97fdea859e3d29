import type { Me } from '@linnet/protocol';
import { useStore } from 'zustand';
import { useAccount } from './useAccount';

export function useMe(): Me {
  return useStore(useAccount().me);
}
