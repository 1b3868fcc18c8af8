import { getMean } from '../math/statistics';
import { listDays, type Day } from '../time/day';

export const TREND_DAY_COUNT = 7;

/**
 * The mean over the 7 dates that end on `day`, or null if none has a value. `valuesByDay` must
 * hold usable nights only.
 */
export function getTrendValue(valuesByDay: ReadonlyMap<Day, number>, day: Day): number | null {
  const days = listDays({ first: day - TREND_DAY_COUNT + 1, last: day });
  return getMean(days.flatMap((trendDay) => valuesByDay.get(trendDay) ?? []));
}
