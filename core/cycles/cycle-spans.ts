import { weakMapMemoize } from 'reselect';
import { getFactDay } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import {
  isPregnancyActive,
  isRecoveryDay,
  listPregnancies,
  type Pregnancy,
} from '../pregnancy/pregnancy';
import type { Day, DayRange } from '../time/day';
import { listBleeds, type Bleed } from './bleeds';
import type { CycleSpan } from './cycle';

export const MIN_CYCLE_LENGTH = 10;

/** Flow this early in a cycle belongs to its period, even if the days before it are unlogged. */
const TYPICAL_PERIOD_DAYS = 5;

/** `lastPeriodDay` is approximate, so a bleed within MIN_CYCLE_LENGTH days of it is that period. */
function isPregnancyBleed(pregnancy: Pregnancy, day: Day): boolean {
  return isPregnancyActive(pregnancy, day) && day - pregnancy.lastPeriodDay >= MIN_CYCLE_LENGTH;
}

function listCycleStarts(bleed: Bleed, previousStart: Day, pregnancies: Pregnancy[]): Day[] {
  const startsByRule =
    !bleed.isMarkedNotPeriod &&
    bleed.first - previousStart >= MIN_CYCLE_LENGTH &&
    !isRecoveryDay(pregnancies, bleed.first);
  const candidates = startsByRule
    ? [bleed.first, ...bleed.markedPeriodDays]
    : bleed.markedPeriodDays;

  const starts: Day[] = [];
  for (const day of candidates) {
    const isSamePeriod = starts.some((start) => day - start < MIN_CYCLE_LENGTH);
    const isPregnant = pregnancies.some((pregnancy) => isPregnancyBleed(pregnancy, day));
    if (!isSamePeriod && !isPregnant) starts.push(day);
  }
  return starts;
}

function listPeriods(bleeds: Bleed[], pregnancies: Pregnancy[]): DayRange[] {
  const periods: DayRange[] = [];
  for (const bleed of bleeds) {
    const latest = periods.at(-1);
    const starts = listCycleStarts(bleed, latest?.first ?? -Infinity, pregnancies);
    const resumesLatest =
      latest && bleed.first - latest.first < TYPICAL_PERIOD_DAYS && !bleed.isMarkedNotPeriod;
    if (resumesLatest && starts.length === 0) latest.last = bleed.last;
    for (const start of starts) periods.push({ first: start, last: bleed.last });
  }
  return periods;
}

function deriveCycleSpans(facts: FactTable): CycleSpan[] {
  const pregnancies = listPregnancies(facts);
  const excludedStarts = new Set(listFacts(facts, 'cycleExclusion').map(getFactDay));
  return listPeriods(listBleeds(facts), pregnancies).map((period, index, periods) => {
    const nextStart = periods[index + 1]?.first ?? Infinity;
    const pregnancy = pregnancies.find(
      ({ lastPeriodDay, endDay }) =>
        nextStart - lastPeriodDay >= MIN_CYCLE_LENGTH && period.first < (endDay ?? Infinity),
    );
    const end = Math.min(nextStart - 1, pregnancy?.endDay ?? Infinity);
    return {
      start: period.first,
      end: end === Infinity ? null : end,
      periodEnd: Math.min(period.last, end),
      isExcluded: excludedStarts.has(period.first),
      isPregnancy: pregnancy !== undefined,
    };
  });
}

// Keyed on the four kinds that decide the spans, so a new night does not derive them again.
const getMemoizedSpans = weakMapMemoize(
  (
    flow: FactTable['flow'],
    periodOverride: FactTable['periodOverride'],
    cycleExclusion: FactTable['cycleExclusion'],
    pregnancy: FactTable['pregnancy'],
  ) => deriveCycleSpans({ flow, periodOverride, cycleExclusion, pregnancy }),
);

/** Returns every cycle, oldest first. The array is shared between callers: do not mutate it. */
export function listCycleSpans(facts: FactTable): CycleSpan[] {
  return getMemoizedSpans(facts.flow, facts.periodOverride, facts.cycleExclusion, facts.pregnancy);
}

/** Null before the first period, and between the end of a pregnancy and the next period. */
export function findCycleSpan(facts: FactTable, day: Day): CycleSpan | null {
  const span = listCycleSpans(facts).findLast(({ start }) => start <= day);
  return span && day <= (span.end ?? Infinity) ? span : null;
}

/** The cycle that was open on `today`, as it was known then. Null during and after a pregnancy. */
export function getOpenCycleSpan(facts: FactTable, today: Day): CycleSpan | null {
  const span = findCycleSpan(facts, today);
  if (!span) return null;
  if (span.end === null && span.periodEnd <= today && !span.isPregnancy) return span;

  const hasPregnancyBegun = listPregnancies(facts).some(
    ({ lastPeriodDay, endDay }) => lastPeriodDay <= today && span.start < (endDay ?? Infinity),
  );
  if (hasPregnancyBegun) return null;
  const bleeds = listBleeds(facts, { first: span.start, last: Math.min(today, span.periodEnd) });
  return { ...span, end: null, periodEnd: bleeds.at(-1)?.last ?? span.start, isPregnancy: false };
}

/** The first day of the period is cycle day 1. */
export function getCycleDay(span: CycleSpan, day: Day): number {
  return day - span.start + 1;
}
