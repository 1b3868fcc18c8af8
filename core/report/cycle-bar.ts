import { findPhase, type Phase } from '../calendar/timeline';
import {
  getCycleLength,
  MAX_COUNTED_CYCLE_LENGTH,
  type ClosedCycleSpan,
} from '../cycles/cycle-length';
import { listDays } from '../time/day';
import type { CycleSummary } from './cycle-summary';

const MIN_SCALE_DAY_COUNT = 30;

export type DayPhase = Phase['kind'] | 'other';

/** A pregnancy or a gap in logging is truncated to the longest countable cycle. */
export function listDayPhases({ days, timeline }: CycleSummary): DayPhase[] {
  const last = Math.min(days.last, days.first + MAX_COUNTED_CYCLE_LENGTH - 1);
  return listDays({ ...days, last }).map((day) => findPhase(timeline.phases, day)?.kind ?? 'other');
}

/** The scale that the bars of `cycles` share, so that their lengths can be compared. */
export function getScaleDayCount(cycles: readonly ClosedCycleSpan[]): number {
  return Math.min(
    Math.max(MIN_SCALE_DAY_COUNT, ...cycles.map(getCycleLength)),
    MAX_COUNTED_CYCLE_LENGTH,
  );
}
