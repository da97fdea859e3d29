import { useStore } from 'zustand';
import { useEngine } from './EngineProvider';

/** Follows "has a username", so someone who quits during Profile Setup returns to it. */
export function useStage(): 'starting' | 'signedOut' | 'settingUp' | 'chatting' {
  return useStore(useEngine().session, ({ status, me }) => {
    if (status !== 'signedIn') return status;
    return me?.username ? 'chatting' : 'settingUp';
  });
}
