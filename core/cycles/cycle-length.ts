import { CYCLE_LENGTH_LIMITS } from '../facts/fact-kinds';
import { getValue, type FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { getMedian } from '../math/statistics';
import { toIsoDate, type Day } from '../time/day';
import type { CycleSpan } from './cycle';
import { listCycleSpans, MIN_CYCLE_LENGTH } from './cycle-spans';

export const RECENT_CYCLE_COUNT = 6;

/** A longer span is treated as a gap in logging, such as months away from the app. */
export const MAX_COUNTED_CYCLE_LENGTH = 99;

const MAX_REGULAR_CYCLE_LENGTH = 45;

export type ClosedCycleSpan = CycleSpan & { end: Day };

export function isClosedCycle<Span extends CycleSpan>(span: Span): span is Span & ClosedCycleSpan {
  return span.end !== null;
}

export function getCycleLength(span: ClosedCycleSpan): number {
  return span.end - span.start + 1;
}

/** Whether a cycle would enter her averages if she had not excluded it. */
export function isCountableCycle(span: CycleSpan): boolean {
  if (span.isPregnancy || !isClosedCycle(span)) return false;
  // Only an override starts a cycle sooner than MIN_CYCLE_LENGTH, which leaves no time to ovulate.
  const length = getCycleLength(span);
  return length >= MIN_CYCLE_LENGTH && length <= MAX_COUNTED_CYCLE_LENGTH;
}

/** Whether a cycle enters her averages. */
export function isCountedCycle<Span extends CycleSpan>(span: Span): span is Span & ClosedCycleSpan {
  return !span.isExcluded && isCountableCycle(span);
}

/** Returns the last `count` counted cycles that ended before `day`, oldest first. */
export function listRecentCycles(
  facts: FactTable,
  day: Day,
  count = RECENT_CYCLE_COUNT,
): ClosedCycleSpan[] {
  const spans = listCycleSpans(facts);
  const recent: ClosedCycleSpan[] = [];
  for (let index = spans.length - 1; index >= 0 && recent.length < count; index--) {
    const span = spans[index];
    if (span && span.start < day && isCountedCycle(span) && span.end < day) recent.unshift(span);
  }
  return recent;
}

/** The rounded median of the 6 counted cycles before `span`, or the typed length without any. */
export function getExpectedCycleLength(facts: FactTable, span: Pick<CycleSpan, 'start'>): number {
  const median = getMedian(listRecentCycles(facts, span.start).map(getCycleLength));
  if (median !== null) return Math.round(median);
  return (
    getValue(facts, 'cycleLengthSnapshot', toIsoDate(span.start)) ??
    getSetting(facts, 'cycleSettings').typicalCycleLength
  );
}

export function getMaxTypicalCycleLength(isIrregular: boolean): number {
  return isIrregular ? CYCLE_LENGTH_LIMITS.max : MAX_REGULAR_CYCLE_LENGTH;
}
