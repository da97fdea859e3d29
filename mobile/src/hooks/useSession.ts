import { useStore } from 'zustand';
import type { Session } from '@/stores/session';
import { useEngine } from './EngineProvider';

export function useSession(): Pick<Session, 'status' | 'me'> {
  return useStore(useEngine().session);
}
