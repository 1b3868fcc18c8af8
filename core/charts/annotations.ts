import type { Timeline } from '../calendar/timeline';
import { isInRange, type Day, type DayRange } from '../time/day';
import type { ChartData } from './chart-data';

/** Clips `timeline` to `range` and places it on the x axis. */
export function buildAnnotations(
  timeline: Timeline,
  range: DayRange,
  getX: (day: Day) => number,
): Pick<ChartData, 'bands' | 'ovulations'> {
  const bands = timeline.phases.flatMap(({ kind, isPredicted, ...phase }) => {
    const first = Math.max(phase.first, range.first);
    const last = Math.min(phase.last, range.last);
    return kind === 'peak' || first > last
      ? []
      : [{ kind, isPredicted, first: getX(first), last: getX(last) }];
  });
  const ovulations = timeline.ovulations
    .filter(({ day }) => isInRange(day, range))
    .map(({ day, isConfirmed }) => ({ x: getX(day), isConfirmed }));
  return { bands, ovulations };
}
