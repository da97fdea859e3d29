import { createStore } from 'zustand/vanilla';
import type { Signal } from './services';

export interface SettableSignal<Value> extends Signal<Value> {
  set(value: Value): void;
}

/** Listeners hear only of real changes. */
export function createSignal<Value>(initial: Value): SettableSignal<Value> {
  const store = createStore<Value>(() => initial);
  return {
    current: store.getState,
    subscribe: (listener) => store.subscribe((value) => listener(value)),
    set: (value) => store.setState(() => value, true),
  };
}
