import type { CycleSpan } from '../cycles/cycle';
import { findCycleSpan } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { getMean } from '../math/statistics';
import type { Day, DayRange } from '../time/day';
import { MEASUREMENTS, type Measurements } from './night-record';
import { listMeasuredValues, listUsableNights, type Night } from './nights';

export const MIN_BASELINE_NIGHT_COUNT = 3;
const FIRST_BASELINE_CYCLE_DAY = 4;
const LAST_BASELINE_CYCLE_DAY = 10;
const ROLLING_NIGHT_COUNT = 14;
const ROLLING_LOOKBACK_DAYS = 90;
const MIN_PROVISIONAL_NIGHT_COUNT = 2;
const MAX_PROVISIONAL_NIGHT_COUNT = 7;

export interface Baseline {
  source: 'current_cycle' | 'previous_cycle' | 'rolling' | 'provisional';
  /** A measurement with too few values is absent. */
  means: Measurements;
  nights: Night[];
}

/** The night to compare. Its baseline holds only earlier nights from the same bracelet. */
interface BaselineTarget {
  day: Day;
  deviceId: string;
}

export function getBaselineRange({ start, end }: CycleSpan): DayRange {
  return {
    first: start + FIRST_BASELINE_CYCLE_DAY - 1,
    last: Math.min(start + LAST_BASELINE_CYCLE_DAY - 1, end ?? Infinity),
  };
}

function listEarlierNights(facts: FactTable, range: DayRange, target: BaselineTarget): Night[] {
  return listUsableNights(facts, range).filter(
    (night) => night.day < target.day && night.deviceId === target.deviceId,
  );
}

function createBaseline(source: Baseline['source'], nights: Night[]): Baseline | null {
  if (nights.length < MIN_BASELINE_NIGHT_COUNT) return null;
  const means: Measurements = {};
  for (const measurement of MEASUREMENTS) {
    const values = listMeasuredValues(nights, measurement);
    const mean = getMean(values);
    if (mean !== null && values.length >= MIN_BASELINE_NIGHT_COUNT) means[measurement] = mean;
  }
  return { source, means, nights };
}

function getPreviousCycleBaseline(
  facts: FactTable,
  span: CycleSpan,
  target: BaselineTarget,
): Baseline | null {
  const previousSpan = findCycleSpan(facts, span.start - 1);
  if (!previousSpan || previousSpan.isPregnancy) return null;
  const nights = listEarlierNights(facts, getBaselineRange(previousSpan), target);
  return createBaseline('previous_cycle', nights);
}

/** The means of cycle days 4 to 10. Each measurement falls back to the previous cycle's mean. */
export function getCycleBaseline(
  facts: FactTable,
  span: CycleSpan,
  target: BaselineTarget,
): Baseline | null {
  const nights = listEarlierNights(facts, getBaselineRange(span), target);
  const current = createBaseline('current_cycle', nights);
  if (current && Object.keys(current.means).length === MEASUREMENTS.length) return current;

  const previous = getPreviousCycleBaseline(facts, span, target);
  return current ? { ...current, means: { ...previous?.means, ...current.means } } : previous;
}

/** The means of the 14 usable nights before `target`, for nights that belong to no cycle. */
export function getRollingBaseline(facts: FactTable, target: BaselineTarget): Baseline | null {
  const range = { first: target.day - ROLLING_LOOKBACK_DAYS, last: target.day };
  const nights = listEarlierNights(facts, range, target);
  return createBaseline('rolling', nights.slice(-ROLLING_NIGHT_COUNT));
}

/**
 * The mean temperature of a cycle's first nights. Their cycle phase is unknown, so this is for
 * display only and never decides a fertility status.
 */
export function getProvisionalBaseline(
  facts: FactTable,
  span: CycleSpan,
  target: BaselineTarget,
): Baseline | null {
  const nights = listEarlierNights(facts, { first: span.start, last: target.day }, target)
    .filter((night) => night.skinTempC !== undefined)
    .slice(0, MAX_PROVISIONAL_NIGHT_COUNT);
  const skinTempC = getMean(listMeasuredValues(nights, 'skinTempC'));
  if (skinTempC === null || nights.length < MIN_PROVISIONAL_NIGHT_COUNT) return null;
  return { source: 'provisional', means: { skinTempC }, nights };
}
