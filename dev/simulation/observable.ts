import type { KeyValueStore } from '../../app/ports/storage';
import type { Unsubscribe } from '../../app/ports/subscription';

export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** `Value` must be JSON-serializable. */
export function createPersistedObservable<Value>(
  store: KeyValueStore,
  key: string,
  defaultValue: Value,
): Observable<Value> {
  const storedJson = store.get(key);
  const observable = createObservable<Value>(storedJson ? JSON.parse(storedJson) : defaultValue);
  observable.subscribe((value) => store.set(key, JSON.stringify(value)));
  return observable;
}
