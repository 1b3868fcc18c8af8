import { watchDateAndZone } from '../../adapters/clock/watch-date';
import type { Clock } from '../../app/ports/clock';
import type { Observable } from '../observable';

export interface ClockSettings {
  /** The simulated time minus the real time. */
  offsetMs: number;
  timeZone: string;
}

/** A clock that runs at real speed from wherever `settings` puts it. */
export function createSimulatedClock(settings: Observable<ClockSettings>): Clock {
  const clock: Clock = {
    now: () => Date.now() + settings.get().offsetMs,
    getTimeZone: () => settings.get().timeZone,

    subscribe(listener) {
      const stopWatching = watchDateAndZone(clock, listener);
      const unsubscribe = settings.subscribe(() => listener());
      return () => {
        stopWatching();
        unsubscribe();
      };
    },
  };
  return clock;
}
