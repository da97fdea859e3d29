import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Link } from '@/services/link';
import type { Services } from '@/services/services';

/** Long enough that a quick reconnect does not flash the offline banner. */
const GRACE = 1000;

export interface Connection {
  store: StoreApi<{ offline: boolean }>;
  /** Keeps the link up while there is a network and the app is not in the background. */
  open(): void;
  close(): void;
}

export function createConnection(link: Link, { hasNetwork, visibility }: Services): Connection {
  const store = createStore(() => ({ offline: false }));
  let subscriptions: (() => void)[] = [];
  let grace: ReturnType<typeof setTimeout> | undefined;

  const isAwake = (): boolean => visibility.current() !== 'background';

  function showState(): void {
    clearTimeout(grace);
    if (link.isUp() || !isAwake()) store.setState({ offline: false });
    else grace = setTimeout(() => store.setState({ offline: true }), GRACE);
  }

  function followDevice(): void {
    link.setWanted(hasNetwork.current() && isAwake());
    showState();
  }

  return {
    store,
    open() {
      subscriptions = [
        hasNetwork.subscribe(followDevice),
        visibility.subscribe(followDevice),
        link.on('up', showState),
        link.on('down', showState),
      ];
      followDevice();
    },
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(grace);
      link.setWanted(false);
    },
  };
}
