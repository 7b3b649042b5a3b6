import type { Unsubscribe } from '../platform/service-adapters';

/** A value that services change and the state layer follows. */
export interface Observable<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
