import { DateTime } from 'luxon';
import { MS_PER_DAY, type Day } from './day';

export function countWholeMonths(first: Day, last: Day): number {
  const start = DateTime.fromMillis(first * MS_PER_DAY, { zone: 'utc' });
  const end = DateTime.fromMillis(last * MS_PER_DAY, { zone: 'utc' });
  return Math.floor(end.diff(start, 'months').months);
}
