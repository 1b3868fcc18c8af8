import { listDays, toDay, toIsoDate, type IsoDate } from '../time/day';
import type { Collector } from './collector';
import { MAX_PERIOD_DAYS } from './limits';

/** Returns only `start`, and reports it, when `end` is unreadable (null) or implausible. */
export function expandPeriod(start: IsoDate, end: IsoDate | null, collector: Collector): IsoDate[] {
  if (end === null || end < start || toDay(end) - toDay(start) >= MAX_PERIOD_DAYS) {
    collector.skipItem('invalid_period_end', 'Period', start);
    return [start];
  }
  return listDays({ first: toDay(start), last: toDay(end) }).map(toIsoDate);
}
