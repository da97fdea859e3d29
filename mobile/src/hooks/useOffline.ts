import { createStore, useStore } from 'zustand';
import { useEngine } from './EngineProvider';

const beforeSignIn = createStore(() => ({ offline: false }));

/** True once the link has been down for about a second. */
export function useOffline(): boolean {
  const connection = useStore(useEngine().session, ({ account }) => account?.connection);
  return useStore(connection ?? beforeSignIn, ({ offline }) => offline);
}
