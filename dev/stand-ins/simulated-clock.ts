import type { Clock } from '../../app/ports/clock';
import type { Observable } from '../simulation/observable';

export interface ClockSettings {
  /** The simulated time minus the real time. */
  offsetMs: number;
  timeZone: string;
}

const TICK_INTERVAL_MS = 30_000;

/** A clock that runs at real speed from wherever `settings` puts it. */
export function createSimulatedClock(settings: Observable<ClockSettings>): Clock {
  return {
    now: () => Date.now() + settings.get().offsetMs,
    getTimeZone: () => settings.get().timeZone,
    subscribe(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      const unsubscribe = settings.subscribe(() => listener());
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
