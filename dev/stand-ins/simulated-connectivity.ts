import type { Connectivity } from '../../app/ports/connectivity';
import type { Observable } from '../observable';

export function createSimulatedConnectivity(isOnline: Observable<boolean>): Connectivity {
  return {
    subscribe(listener) {
      listener(isOnline.get());
      return isOnline.subscribe(listener);
    },
  };
}

/** Returns a fetch that fails as React Native's does while `isOnline` is false. */
export function createSimulatedFetch(isOnline: Observable<boolean>): typeof fetch {
  return async (input, init) => {
    if (!isOnline.get()) throw new TypeError('Network request failed');
    return fetch(input, init);
  };
}
