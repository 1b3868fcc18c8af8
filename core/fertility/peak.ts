import type { Day, DayRange } from '../time/day';

const PEAK_DAY_COUNT = 2;

/** The two days before `ovulation`: the forecast day on Today, the final estimate in history. */
export function getPeakRange(ovulation: Day): DayRange {
  return { first: ovulation - PEAK_DAY_COUNT, last: ovulation - 1 };
}
