import NetInfo from '@react-native-community/netinfo';
import { createSignal } from '../createSignal';
import type { Signal } from '../services';

export function watchNetwork(): Signal<boolean> {
  // The reachability check would call Google. Our own socket says whether the server is in reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const hasNetwork = createSignal(true);
  NetInfo.addEventListener(({ isConnected }) => hasNetwork.set(isConnected !== false));
  return hasNetwork;
}
