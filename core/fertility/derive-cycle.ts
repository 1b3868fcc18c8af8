import type { Cycle, CycleSpan } from '../cycles/cycle';
import type { FactTable } from '../facts/fact-table';
import { FERTILE_DAYS_BEFORE_OVULATION } from '../forecast/forecast';
import type { Day, DayRange } from '../time/day';
import { MAX_OPEN_DAYS } from './ending';
import { trackCycle, type CycleProgress } from './track-cycle';

/** The six days that end on `ovulation`, and the day after. */
export function getWindowAround(ovulation: Day, cycleStart: Day): DayRange {
  return {
    first: Math.max(ovulation - FERTILE_DAYS_BEFORE_OVULATION, cycleStart),
    last: ovulation + 1,
  };
}

/** Keeps the day on which the window opened, unless ovulation turned out to be far from it. */
function getFinalWindow({ morning, window, ovulationDay }: CycleProgress): DayRange {
  const estimated = getWindowAround(ovulationDay, morning.cycleStart);
  if (window.start === null || window.start > estimated.last) return estimated;
  const keepsStart = morning.isSteady || estimated.last - window.start < MAX_OPEN_DAYS;
  return keepsStart ? { first: window.start, last: estimated.last } : estimated;
}

export function createCycle(span: CycleSpan, progress: CycleProgress, today: Day): Cycle {
  const { morning, window, ovulationDay } = progress;
  const fertileConfirmed = window.phase === 'confirmed';
  const cycle = { ...span, baseline: morning.baseline, fertileConfirmed };
  if (fertileConfirmed || (span.end !== null && span.end < today)) {
    const { first, last } = getFinalWindow(progress);
    return { ...cycle, fertileStart: first, fertileEnd: last, ovulationEstimate: ovulationDay };
  }
  if (window.phase === 'ended') {
    return {
      ...cycle,
      fertileStart: window.start,
      fertileEnd: window.end,
      ovulationEstimate: null,
    };
  }
  return { ...cycle, fertileStart: window.start, fertileEnd: null, ovulationEstimate: null };
}

/** The cycle as known on `today`. Every closed cycle has an ovulation estimate. */
export function deriveCycle(facts: FactTable, span: CycleSpan, today: Day): Cycle {
  return createCycle(span, trackCycle(facts, span, today), today);
}
