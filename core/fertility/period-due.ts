import { FERTILE_DAYS_BEFORE_OVULATION, getPeriodDay } from '../forecast/forecast';
import type { Day } from '../time/day';
import { getFallbackDay } from './fallback';
import type { Morning } from './mornings';
import type { WindowState } from './window-state';

/** From this many days after the expected cycle length, there is no forecast. */
export const LONG_OVERDUE_DAYS = 60;

/** A period that has come due stays due unless the forecast puts it further ahead than this. */
const MAX_IGNORED_DELAY_DAYS = 4;

function isOvulationSeenOrOverdue(morning: Morning, window: WindowState): boolean {
  if (window.phase === 'confirmed' || window.phase === 'ended') return true;
  const calendarOvulationDay = getFallbackDay(morning) + FERTILE_DAYS_BEFORE_OVULATION;
  return morning.temperatures.some((night) => night.day > calendarOvulationDay + 2);
}

/** The day on which her period is or was due. It does not recede while she waits for it. */
export function getPeriodDueDay(morning: Morning, window: WindowState, previousDueDay: Day): Day {
  if (!isOvulationSeenOrOverdue(morning, window))
    return morning.cycleStart + morning.expectedCycleLength;
  const forecastDay = getPeriodDay(morning.forecast);
  const staysDue =
    previousDueDay <= morning.day && forecastDay - morning.day <= MAX_IGNORED_DELAY_DAYS;
  return staysDue ? previousDueDay : Math.max(forecastDay, morning.day);
}
