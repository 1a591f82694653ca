import { useSyncExternalStore } from 'react';

/** A value that lives outside React, so that plain functions can change it and components can follow it. */
export function createStore<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<() => void>();
  const get = () => value;
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return {
    get,
    subscribe,
    use: () => useSyncExternalStore(subscribe, get),
    set(next: Value) {
      value = next;
      for (const listener of listeners) listener();
    },
  };
}
