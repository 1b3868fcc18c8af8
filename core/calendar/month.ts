import { MS_PER_DAY, type Day, type DayRange } from '../time/day';

/** A calendar month as the number of months since January 1970. */
export type Month = number;

const DAYS_PER_WEEK = 7;

const EPOCH_YEAR = 1970;

export function getMonth(day: Day): Month {
  const date = new Date(day * MS_PER_DAY);
  return (date.getUTCFullYear() - EPOCH_YEAR) * 12 + date.getUTCMonth();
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
