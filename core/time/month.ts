import { DateTime } from 'luxon';
import { MS_PER_DAY, type Day, type DayRange } from './day';

/** A calendar month as the number of months since January 1970. */
export type Month = number;

const DAYS_PER_WEEK = 7;

const EPOCH_YEAR = 1970;

export function getMonth(day: Day): Month {
  const date = new Date(day * MS_PER_DAY);
  return (date.getUTCFullYear() - EPOCH_YEAR) * 12 + date.getUTCMonth();
}

/** Returns YYYY-MM. Every range read calls this, so it avoids the slower Date.toISOString. */
export function toIsoMonth(month: Month): string {
  const yearOffset = Math.floor(month / 12);
  const monthOfYear = month - yearOffset * 12 + 1;
  return `${EPOCH_YEAR + yearOffset}-${String(monthOfYear).padStart(2, '0')}`;
}

export function getMonthRange(month: Month): DayRange {
  // Date.UTC carries a month index outside 0-11 into the year.
  return {
    first: Date.UTC(EPOCH_YEAR, month) / MS_PER_DAY,
    last: Date.UTC(EPOCH_YEAR, month + 1) / MS_PER_DAY - 1,
  };
}

/** Returns the Monday-to-Sunday weeks that overlap `month`. */
export function listWeeks(month: Month): DayRange[] {
  const { first, last } = getMonthRange(month);
  const daysSinceMonday = (new Date(first * MS_PER_DAY).getUTCDay() + 6) % DAYS_PER_WEEK;
  const weeks: DayRange[] = [];
  for (let monday = first - daysSinceMonday; monday <= last; monday += DAYS_PER_WEEK) {
    weeks.push({ first: monday, last: monday + DAYS_PER_WEEK - 1 });
  }
  return weeks;
}

export function countWholeMonths(first: Day, last: Day): number {
  const start = DateTime.fromMillis(first * MS_PER_DAY, { zone: 'utc' });
  const end = DateTime.fromMillis(last * MS_PER_DAY, { zone: 'utc' });
  return Math.floor(end.diff(start, 'months').months);
}

export function countWholeYears(first: Day, last: Day): number {
  return Math.floor(countWholeMonths(first, last) / 12);
}
