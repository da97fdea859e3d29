import { AppState, type AppStateStatus } from 'react-native';
import { createSignal } from './createSignal';
import type { Signal, Visibility } from './services';

export function watchVisibility(whenAway: 'hidden' | 'background'): Signal<Visibility> {
  // iOS is `inactive` under a system prompt or the app switcher, with the app still in view.
  const visibilityIn = (state: AppStateStatus): Visibility =>
    state === 'background' ? whenAway : 'foreground';

  const visibility = createSignal(visibilityIn(AppState.currentState));
  AppState.addEventListener('change', (state) => visibility.set(visibilityIn(state)));
  return visibility;
}
