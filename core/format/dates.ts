import { DateTime } from 'luxon';
import type { SleepWindow } from '../nights/sleep-window';
import { MS_PER_DAY, type Day, type DayRange } from '../time/day';
import { getLocalDay, type Instant } from '../time/zone';

const DAY_PATTERNS = {
  /** 12 Mar */
  short: 'd MMM',
  /** Tue 12 Mar */
  weekday: 'ccc d MMM',
  /** Tuesday 12 March */
  long: 'cccc d MMMM',
  /** 12 Mar 2024 */
  withYear: 'd MMM yyyy',
  /** March 2024 */
  month: 'MMMM yyyy',
  /** Mar */
  shortMonth: 'MMM',
};

type DayStyle = keyof typeof DAY_PATTERNS;

// With this locale luxon uses its own English names and avoids Intl, which is slow on Hermes.
const LOCALE = 'en';

export function formatDay(day: Day, style: DayStyle = 'short'): string {
  const date = DateTime.fromMillis(day * MS_PER_DAY, { zone: 'utc', locale: LOCALE });
  return date.toFormat(DAY_PATTERNS[style]);
}

/** Omits what both ends share: "12–15 Mar", "28 Feb – 3 Mar 2024". */
export function formatDayRange(
  { first, last }: DayRange,
  style: 'short' | 'withYear' = 'short',
): string {
  const end = formatDay(last, style);
  if (first === last) return end;
  const firstDate = new Date(first * MS_PER_DAY);
  const lastDate = new Date(last * MS_PER_DAY);
  if (firstDate.getUTCFullYear() !== lastDate.getUTCFullYear()) {
    return `${formatDay(first, style)} – ${end}`;
  }
  if (firstDate.getUTCMonth() !== lastDate.getUTCMonth()) return `${formatDay(first)} – ${end}`;
  return `${firstDate.getUTCDate()}–${end}`;
}

/** For use inside a sentence: "today", "tomorrow", "yesterday" or "on Tue 12 Mar". */
export function formatRelativeDay(day: Day, today: Day): string {
  if (day === today) return 'today';
  if (day === today + 1) return 'tomorrow';
  if (day === today - 1) return 'yesterday';
  return `on ${formatDay(day, 'weekday')}`;
}

/** For use inside a sentence: "today at 07:12". */
export function formatRelativeInstant(instant: Instant, timeZone: string, today: Day): string {
  const time = DateTime.fromMillis(instant, { zone: timeZone, locale: LOCALE }).toFormat('HH:mm');
  return `${formatRelativeDay(getLocalDay(instant, timeZone), today)} at ${time}`;
}

export function formatSleepWindow({ start, end }: SleepWindow): string {
  return start === end ? 'Any time of day' : `${start}–${end}`;
}
