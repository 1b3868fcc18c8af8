import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
