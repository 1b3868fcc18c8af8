import type { Unsubscribe } from '../ports/subscription';
import type { RootState } from './root-reducer';
import type { AppStore } from './store';

/** Calls `listener` after each action that changes the selected value. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previous = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previous) return;
    previous = value;
    listener(value);
  });
}

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
