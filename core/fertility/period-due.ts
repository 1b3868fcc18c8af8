import { FERTILE_DAYS_BEFORE_OVULATION, getPeriodDay } from '../forecast/forecast';
import type { Day } from '../time/day';
import { getFallbackDay } from './fallback';
import type { Morning } from './morning';
import type { WindowState } from './window-state';

/** A period that has come due stays due, unless the forecast puts it further ahead than this. */
const MAX_IGNORED_DAYS_AHEAD = 4;

function isOvulationSeenOrOverdue(morning: Morning, window: WindowState): boolean {
  const isSeen =
    window.phase === 'confirmed' || window.phase === 'ended' || morning.positiveTestDay !== null;
  return isSeen || morning.day > getFallbackDay(morning) + FERTILE_DAYS_BEFORE_OVULATION;
}

function getCalendarDueDay({ cycleStart, expectedCycleLength }: Morning): Day {
  return cycleStart + expectedCycleLength;
}

/**
 * Each day without a period moves the forecast later, so a wide one might never come due. Past her
 * usual length, a due day that is only one day away is therefore kept too.
 */
function isDueDayKept(morning: Morning, dueDay: Day, forecastDay: Day): boolean {
  const lastKeptDay = morning.day > getCalendarDueDay(morning) ? morning.day + 1 : morning.day;
  return dueDay <= lastKeptDay && forecastDay - morning.day <= MAX_IGNORED_DAYS_AHEAD;
}

/** The cycle's start plus its expected length, until a night or a test moves it. */
export function getPeriodDueDay(
  morning: Morning,
  window: WindowState,
  previousDueDay = getCalendarDueDay(morning),
): Day {
  if (!morning.hasNewEvidence || !isOvulationSeenOrOverdue(morning, window)) return previousDueDay;
  const forecastDay = getPeriodDay(morning.forecast);
  return isDueDayKept(morning, previousDueDay, forecastDay) ? previousDueDay : forecastDay;
}
