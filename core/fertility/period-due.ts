import {
  FERTILE_DAYS_BEFORE_OVULATION,
  getPeriodDay,
  getRiseProbability,
} from '../forecast/forecast';
import type { Day } from '../time/day';
import { getFallbackDay } from './fallback';
import type { Morning } from './morning';
import type { WindowState } from './window-state';

/** There is no forecast once the period is this many days past her expected cycle length. */
export const LONG_OVERDUE_DAYS = 60;

/** A period that has come due stays due, unless a rise this likely puts it this far ahead. */
const LATE_RISE_PROBABILITY = 0.5;
const MAX_IGNORED_DAYS_AHEAD = 4;

/** Within this many days of the period, the newest estimate matters more than a stable date. */
const FINAL_DAYS = 7;

function isOvulationSeenOrOverdue(morning: Morning, window: WindowState): boolean {
  const isSeen =
    window.phase === 'confirmed' || window.phase === 'ended' || morning.forecast.surgeDay !== null;
  return isSeen || morning.day > getFallbackDay(morning) + FERTILE_DAYS_BEFORE_OVULATION;
}

function getCalendarDueDay({ cycleStart, expectedCycleLength }: Morning): Day {
  return cycleStart + expectedCycleLength;
}

/**
 * Each day without a period moves the forecast later, so a wide one might never come due. Past her
 * usual length, a due day that is only one day away therefore counts as reached.
 */
function isDueDayReached(morning: Morning, dueDay: Day): boolean {
  return dueDay <= (morning.day > getCalendarDueDay(morning) ? morning.day + 1 : morning.day);
}

function hasLateRise({ day, forecast }: Morning, window: WindowState): boolean {
  const hasRise =
    window.phase === 'confirmed' || getRiseProbability(forecast, day) >= LATE_RISE_PROBABILITY;
  return hasRise && getPeriodDay(forecast) - day > MAX_IGNORED_DAYS_AHEAD;
}

/** The cycle's start plus its expected length, until a night or a test moves it. */
export function getPeriodDueDay(
  morning: Morning,
  window: WindowState,
  previousDueDay = getCalendarDueDay(morning),
): Day {
  if (!isOvulationSeenOrOverdue(morning, window)) return getCalendarDueDay(morning);
  if (!morning.hasNewEvidence) return previousDueDay;
  if (isDueDayReached(morning, previousDueDay) && !hasLateRise(morning, window))
    return previousDueDay;
  const isFarOff = previousDueDay - morning.day > FINAL_DAYS;
  return getPeriodDay(morning.forecast, isFarOff ? previousDueDay : undefined);
}
