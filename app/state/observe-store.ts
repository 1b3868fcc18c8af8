import type { Unsubscribe } from '../ports/subscription';
import type { RootState } from './root-reducer';
import type { AppStore } from './store';

/** Calls `listener` after each action that changes the selected value. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
