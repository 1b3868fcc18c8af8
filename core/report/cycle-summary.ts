import { getCycleTimeline, type Ovulation, type Timeline } from '../calendar/timeline';
import type { CycleSpan } from '../cycles/cycle';
import { getCycleDay } from '../cycles/cycle-spans';
import { getValue, type FactTable } from '../facts/fact-table';
import { listUsableNights } from '../nights/nights';
import { toIsoDate, type Day, type DayRange } from '../time/day';

/** The observed values of one cycle, without predictions. */
export interface CycleSummary extends CycleSpan {
  /** Ends today while the cycle is open. */
  days: DayRange;
  length: number;
  /** Null when she logged only the first day, so that its end is unknown. */
  periodLength: number | null;
  window: DayRange | null;
  /** `window` ends today only because its later days have not happened yet. */
  isWindowOpen: boolean;
  ovulation: Ovulation | null;
  /** Null unless the cycle is closed and its ovulation is confirmed. */
  lutealLength: number | null;
  /** Counted nights only. */
  nightCount: number;
  /** Its ovulation is unconfirmed and over half of its nights are missing. */
  hasTooFewNights: boolean;
  timeline: Timeline;
}

function getObservedTimeline(facts: FactTable, span: CycleSpan, today: Day): Timeline {
  const { phases, ovulations } = getCycleTimeline(facts, span, today);
  return {
    phases: phases.filter(({ isPredicted }) => !isPredicted),
    ovulations: ovulations.filter(({ isConfirmed }) => isConfirmed || span.end !== null),
  };
}

export function summarizeCycle(facts: FactTable, span: CycleSpan, today: Day): CycleSummary {
  const days = { first: span.start, last: span.end ?? Math.max(today, span.start) };
  const timeline = getObservedTimeline(facts, span, today);
  const ovulation = timeline.ovulations[0] ?? null;
  const window = timeline.phases.find(({ kind }) => kind === 'fertile') ?? null;
  const isStartOnly =
    span.periodEnd === span.start && getValue(facts, 'flow', toIsoDate(span.start + 1)) === null;
  const length = getCycleDay(span, days.last);
  const nightCount = listUsableNights(facts, days).length;
  return {
    ...span,
    days,
    length,
    periodLength: isStartOnly ? null : getCycleDay(span, span.periodEnd),
    window,
    isWindowOpen: ovulation === null && window?.last === today,
    ovulation,
    lutealLength: ovulation?.isConfirmed && span.end !== null ? span.end - ovulation.day : null,
    nightCount,
    hasTooFewNights: !ovulation?.isConfirmed && nightCount < length / 2,
    timeline,
  };
}
