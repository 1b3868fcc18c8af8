import type { AppStateStatic } from 'react-native';
import type { Clock } from '../../app/ports/clock';
import { watchDateAndZone } from './watch-date';

export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createSystemClock(appState: Pick<AppStateStatic, 'addEventListener'>): Clock {
  const clock: Clock = {
    now: () => Date.now(),
    getTimeZone,

    subscribe(listener) {
      const stopWatching = watchDateAndZone(clock, listener);
      const subscription = appState.addEventListener('change', (status) => {
        if (status === 'active') listener();
      });
      return () => {
        stopWatching();
        subscription.remove();
      };
    },
  };
  return clock;
}
