import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/services/services';
import { internet } from '@/services/transport';
import { createEngine, type Engine } from '@/sync/engine';
import { createQueryClient } from '@/sync/queryClient';

const EngineContext = createContext<Engine | null>(null);
const signedOutQueries = createQueryClient();

interface Props {
  services: Services;
  children: ReactNode;
}

export function EngineProvider({ services, children }: Props): ReactElement {
  const [engine] = useState(() => createEngine(services, internet));
  const account = useStore(engine.session, (session) => session.account);

  useEffect(() => {
    void engine.start();
    return () => void engine.stop();
  }, [engine]);

  return (
    <EngineContext value={engine}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueries}>
        {children}
      </QueryClientProvider>
    </EngineContext>
  );
}

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('useEngine needs an EngineProvider above it');
  return engine;
}
