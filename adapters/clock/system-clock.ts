import type { AppStateStatic } from 'react-native';
import type { Clock } from '../../app/ports/clock';
import { getLocalDay } from '../../core/time/zone';

const MS_PER_MINUTE = 60_000;

export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function getDateAndZoneKey(): string {
  const timeZone = getTimeZone();
  return `${getLocalDay(Date.now(), timeZone)} ${timeZone}`;
}

export function createSystemClock(appState: Pick<AppStateStatic, 'addEventListener'>): Clock {
  return {
    now: () => Date.now(),
    getTimeZone,

    subscribe(listener) {
      let notifiedKey = getDateAndZoneKey();
      let timer: ReturnType<typeof setTimeout>;

      function notifyListener(): void {
        notifiedKey = getDateAndZoneKey();
        listener();
      }

      // React Native has no event for a change of zone or system time, and either would make a
      // single timer for midnight wrong, so the check runs at the start of every minute.
      function scheduleCheck(): void {
        timer = setTimeout(checkDateAndZone, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
      }

      function checkDateAndZone(): void {
        scheduleCheck();
        if (getDateAndZoneKey() !== notifiedKey) notifyListener();
      }

      scheduleCheck();
      const subscription = appState.addEventListener('change', (status) => {
        if (status === 'active') notifyListener();
      });
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
  };
}
