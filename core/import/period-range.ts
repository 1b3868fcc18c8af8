import { toDay, toIsoDate, type IsoDate } from '../time/day';
import type { Collector } from './collector';
import { MAX_PERIOD_DAYS } from './limits';

export function countPeriodDays(start: IsoDate, end: IsoDate | null): number | null {
  return end === null ? null : toDay(end) - toDay(start) + 1;
}

/** Returns only `start`, and reports it, when `dayCount` is unknown (null) or implausible. */
export function expandPeriod(
  start: IsoDate,
  dayCount: number | null,
  collector: Collector,
): IsoDate[] {
  if (dayCount === null || dayCount < 1 || dayCount > MAX_PERIOD_DAYS) {
    collector.skipItem('invalid_period_end', 'Period', start);
    return [start];
  }
  return Array.from({ length: dayCount }, (_, offset) => toIsoDate(toDay(start) + offset));
}
