import type { Cycle, CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength } from '../cycles/cycle-length';
import { getCycleDay, MIN_CYCLE_LENGTH } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { FERTILE_DAYS_BEFORE_OVULATION } from '../forecast/forecast';
import { MAX_LUTEAL_LENGTH, TYPICAL_LUTEAL_LENGTH } from '../forecast/luteal-length';
import { getClosedCycleForecast } from '../forecast/posterior';
import type { Day, DayRange } from '../time/day';
import { estimateOvulationDay, type CycleProgress } from './cycle-progress';
import { MAX_OPEN_DAYS } from './ending';
import { trackCycle } from './track-cycle';
import type { CycleState } from './track-morning';

/** Even on steady nights, a window that ended and reopened is never drawn longer than this. */
const MAX_STEADY_WINDOW_DAYS = 28;

/** The six days that end on `ovulation`, and the day after. */
export function getWindowAround(ovulation: Day, cycleStart: Day): DayRange {
  return {
    first: Math.max(ovulation - FERTILE_DAYS_BEFORE_OVULATION, cycleStart),
    last: ovulation + 1,
  };
}

/** Whether the day on which a window first opened is too long before `lastDay` to be its start. */
function isStartStale({ morning }: CycleProgress, start: Day, lastDay: Day): boolean {
  return lastDay - start >= (morning.isSteady ? MAX_STEADY_WINDOW_DAYS : MAX_OPEN_DAYS);
}

type WindowDates = Pick<Cycle, 'fertileStart' | 'fertileEnd' | 'ovulationEstimate'>;

const NO_WINDOW: WindowDates = { fertileStart: null, fertileEnd: null, ovulationEstimate: null };

/** Keeps the day on which the window opened, unless `ovulation` turned out to be far from it. */
function getDatedWindow(progress: CycleProgress, ovulation: Day): WindowDates {
  const { first, last } = getWindowAround(ovulation, progress.morning.cycleStart);
  const { start } = progress.window;
  const keepsStart =
    start !== null &&
    !isStartStale(progress, start, last) &&
    start <= (progress.morning.isSteady ? last : first);
  return {
    fertileStart: keepsStart ? start : first,
    fertileEnd: last,
    ovulationEstimate: ovulation,
  };
}

function getOpenCycleWindow(progress: CycleProgress): WindowDates {
  const { window } = progress;
  if (window.phase === 'waiting') return NO_WINDOW;
  if (window.phase === 'confirmed') return getDatedWindow(progress, progress.ovulationDay);
  const { start, opening } = window;
  return {
    fertileStart: isStartStale(progress, start, opening.day) ? opening.day : start,
    fertileEnd: window.phase === 'ended' ? window.end : null,
    ovulationEstimate: null,
  };
}

function getClosedCycleWindow(
  { forecaster, progress }: CycleState,
  span: CycleSpan,
  end: Day,
): WindowDates {
  const { morning, window, ovulationDay } = progress;
  if (getCycleDay(span, end) < MIN_CYCLE_LENGTH) return NO_WINDOW;
  // The end of a pregnancy, or of two cycles logged as one, says nothing about this ovulation.
  const isEndUnrelated =
    span.isPregnancy || (window.phase === 'confirmed' && end - ovulationDay > MAX_LUTEAL_LENGTH);
  if (isEndUnrelated) return getDatedWindow(progress, ovulationDay);
  const isTrackedToEnd = morning.day === end;
  if (!isTrackedToEnd) return getDatedWindow(progress, end - TYPICAL_LUTEAL_LENGTH);
  const forecast = getClosedCycleForecast(forecaster);
  return getDatedWindow(progress, estimateOvulationDay({ ...morning, forecast }, window));
}

export function createCycle(span: CycleSpan, progress: CycleProgress): Cycle {
  return {
    baseline: progress.morning.baseline,
    fertileConfirmed: progress.window.phase === 'confirmed',
    ...span,
    ...getOpenCycleWindow(progress),
  };
}

/** The cycle as known on `today`. A closed cycle has an ovulation estimate, confirmed or not. */
export function deriveCycle(facts: FactTable, span: CycleSpan, today: Day): Cycle {
  const lastConceptionDay = span.start + getExpectedCycleLength(facts, span) + MAX_OPEN_DAYS;
  const lastDay = Math.min(
    today,
    span.end ?? Infinity,
    span.isPregnancy ? lastConceptionDay : Infinity,
  );
  const tracked = trackCycle(facts, span, lastDay);
  const cycle = createCycle(span, tracked.progress);
  if (span.end === null || span.end >= today) return cycle;
  return { ...cycle, ...getClosedCycleWindow(tracked, span, span.end) };
}
