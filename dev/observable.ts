import type { KeyValueStore } from '../app/ports/storage';
import type { Unsubscribe } from '../app/ports/subscription';

const WAIT_TIMEOUT_MS = 60_000;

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
      for (const listener of [...listeners]) listener(value);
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

export function updateFields<Value>(observable: Observable<Value>, changes: Partial<Value>): void {
  observable.set({ ...observable.get(), ...changes });
}

/** Resolves to the first truthy result of `selectResult`, starting with the current value. */
export function waitForResult<Value, Result>(
  observable: Pick<Observable<Value>, 'get' | 'subscribe'>,
  description: string,
  selectResult: (value: Value) => Result | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = observable.subscribe(checkValue);
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${description}`));
    }, WAIT_TIMEOUT_MS);

    function checkValue() {
      const result = selectResult(observable.get());
      if (!result) return;
      unsubscribe();
      clearTimeout(timer);
      resolve(result);
    }
    checkValue();
  });
}
