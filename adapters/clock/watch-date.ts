import type { Clock } from '../../app/ports/clock';
import type { Unsubscribe } from '../../app/ports/subscription';
import { getLocalDay } from '../../core/time/zone';

const MS_PER_MINUTE = 60_000;

/**
 * Calls `listener` when the local date or the time zone changes.
 * React Native has no event for a change of zone or system time, and either would make a single
 * timer for midnight wrong, so the check runs at the start of every minute.
 */
export function watchDateAndZone(
  clock: Omit<Clock, 'subscribe'>,
  listener: () => void,
): Unsubscribe {
  let previousKey = getDateAndZoneKey();
  let timer: ReturnType<typeof setTimeout>;

  function getDateAndZoneKey(): string {
    const timeZone = clock.getTimeZone();
    return `${getLocalDay(clock.now(), timeZone)} ${timeZone}`;
  }

  function scheduleCheck(): void {
    timer = setTimeout(checkDateAndZone, MS_PER_MINUTE - (clock.now() % MS_PER_MINUTE));
  }

  function checkDateAndZone(): void {
    scheduleCheck();
    const key = getDateAndZoneKey();
    if (key === previousKey) return;
    previousKey = key;
    listener();
  }

  scheduleCheck();
  return () => clearTimeout(timer);
}
