import { attempt } from 'es-toolkit';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { App } from './App';
import { NoticeScreen } from './screens/NoticeScreen';
import { claimTabLock } from './services/browser/tabLock';
import { createProductionServices } from './services/productionServices';
import type { Services } from './services/services';

/** The app on its real services. */
export function ProductionApp(): ReactElement {
  const [[fault, services]] = useState(() => attempt<Services, Error>(createProductionServices));
  if (fault) {
    return <NoticeScreen icon="error-outline" title="Linnet can't start" hint={fault.message} />;
  }
  const app = <App services={services} />;
  return services.platform === 'web' ? <InOneTab>{app}</InOneTab> : app;
}

function InOneTab({ children }: { children: ReactElement }): ReactElement | null {
  const lock = claimTabLock();
  const holder = useSyncExternalStore(lock.subscribe, lock.current);
  if (holder === 'unknown') return null;
  if (holder === 'thisTab') return children;
  return (
    <NoticeScreen
      icon="tab"
      title="Linnet is open in another tab"
      hint="It runs in one tab at a time."
      action={{ label: 'Use here', onPress: lock.takeOver }}
    />
  );
}
