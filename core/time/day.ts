/** A calendar date as the number of days since 1970-01-01. It has no time zone. */
export type Day = number;

/** A calendar date in YYYY-MM-DD form, as stored and transmitted. */
export type IsoDate = string;

/** Both ends are inclusive. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const MS_PER_DAY = 86_400_000;

export function toDay(date: IsoDate): Day {
  // ECMAScript parses a date-only string as UTC, so the device's zone cannot shift it.
  return Date.parse(date) / MS_PER_DAY;
}

export function toIsoDate(day: Day): IsoDate {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getRangeLength({ first, last }: DayRange): number {
  return last - first + 1;
}

export function listDays(range: DayRange): Day[] {
  return Array.from({ length: getRangeLength(range) }, (_, offset) => range.first + offset);
}

export function isInRange(day: Day, { first, last }: DayRange): boolean {
  return day >= first && day <= last;
}

/** Null when `sortedDates` is empty. */
export function getCoveringRange(sortedDates: readonly IsoDate[]): DayRange | null {
  const firstDate = sortedDates.at(0);
  const lastDate = sortedDates.at(-1);
  return firstDate && lastDate ? { first: toDay(firstDate), last: toDay(lastDate) } : null;
}
