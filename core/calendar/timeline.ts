import type { Cycle, CycleSpan } from '../cycles/cycle';
import { isCountableCycle } from '../cycles/cycle-length';
import { listCycleSpans } from '../cycles/cycle-spans';
import { listFacts, type FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { deriveCycle } from '../fertility/derive-cycle';
import type { Outlook } from '../fertility/outlook';
import { getPeakRange } from '../fertility/peak';
import { predictCycles } from '../fertility/predict-cycles';
import { deriveTrackingState } from '../status/daily-status';
import { isInRange, type Day, type DayRange } from '../time/day';

const PREDICTED_CYCLE_COUNT = 3;

const PHASE_PRECEDENCE: Phase['kind'][] = ['period', 'peak', 'fertile'];

export interface Phase extends DayRange {
  kind: 'period' | 'peak' | 'fertile';
  isPredicted: boolean;
}

export interface Ovulation {
  day: Day;
  isConfirmed: boolean;
}

/** What the calendar and the charts mark. A peak phase overlaps its fertile phase. */
export interface Timeline {
  phases: Phase[];
  ovulations: Ovulation[];
}

const EMPTY_TIMELINE: Timeline = { phases: [], ovulations: [] };

export function findPhase(phases: Phase[], day: Day): Phase | null {
  for (const kind of PHASE_PRECEDENCE) {
    const match = phases.find((phase) => phase.kind === kind && isInRange(day, phase));
    if (match) return match;
  }
  return null;
}

export function mergeTimelines(timelines: Timeline[]): Timeline {
  return {
    phases: timelines.flatMap(({ phases }) => phases).filter(({ first, last }) => first <= last),
    ovulations: timelines.flatMap(({ ovulations }) => ovulations),
  };
}

/** The days of `window` after `lastKnownDay` are predicted. */
function createWindowTimeline(window: DayRange, ovulation: Ovulation, lastKnownDay: Day): Timeline {
  const phases: Phase[] = [
    { kind: 'fertile', ...window, last: Math.min(window.last, lastKnownDay), isPredicted: false },
    {
      kind: 'fertile',
      ...window,
      first: Math.max(window.first, lastKnownDay + 1),
      isPredicted: true,
    },
  ];
  if (!isInRange(ovulation.day, window)) return { phases, ovulations: [] };

  const isPredicted = !ovulation.isConfirmed && window.last >= lastKnownDay;
  const peak: Phase = { kind: 'peak', ...getPeakRange(ovulation.day), isPredicted };
  return { phases: [...phases, peak], ovulations: [ovulation] };
}

/** The window of a cycle that has closed or whose ovulation is confirmed. */
function getFinalWindow(cycle: Cycle): Timeline {
  const { fertileStart, fertileEnd, fertileConfirmed, ovulationEstimate } = cycle;
  if (fertileStart === null || fertileEnd === null || ovulationEstimate === null)
    return EMPTY_TIMELINE;
  // An unconfirmed estimate is unreliable for a span too long or too short to be one cycle.
  if (!fertileConfirmed && !isCountableCycle(cycle)) return EMPTY_TIMELINE;

  const ovulation = { day: ovulationEstimate, isConfirmed: fertileConfirmed };
  return createWindowTimeline({ first: fertileStart, last: fertileEnd }, ovulation, Infinity);
}

function getOpenWindow({ cycle, window, ovulation }: Outlook, today: Day): Timeline {
  if (cycle.fertileConfirmed && !window) return getFinalWindow(cycle);
  if (!window || !ovulation) return EMPTY_TIMELINE;
  const lastKnownDay = cycle.fertileStart === null ? -Infinity : today;
  return createWindowTimeline(
    window,
    { day: ovulation.day, isConfirmed: cycle.fertileConfirmed },
    lastKnownDay,
  );
}

/** The days that the current period is still expected to last, until she logs that it stopped. */
function predictPeriodRemainder(facts: FactTable, span: CycleSpan, today: Day): Timeline {
  const { typicalPeriodLength } = getSetting(facts, 'cycleSettings');
  const remainder = { first: span.periodEnd + 1, last: span.start + typicalPeriodLength - 1 };
  if (today > remainder.last || listFacts(facts, 'flow', remainder).length > 0)
    return EMPTY_TIMELINE;
  return createPeriodTimeline({ ...remainder, isPredicted: true });
}

function createPeriodTimeline(period: Omit<Phase, 'kind'>): Timeline {
  return { phases: [{ kind: 'period', ...period }], ovulations: [] };
}

/** A pregnancy, and the open cycle during a break, show their period only. */
export function getCycleTimeline(facts: FactTable, span: CycleSpan, today: Day): Timeline {
  const period = createPeriodTimeline({
    first: span.start,
    last: span.periodEnd,
    isPredicted: false,
  });
  if (span.isPregnancy) return period;
  if (span.end !== null)
    return mergeTimelines([period, getFinalWindow(deriveCycle(facts, span, today))]);

  const state = deriveTrackingState(facts, today);
  return state.mode === 'cycle'
    ? mergeTimelines([period, getOpenWindow(state.outlook, today)])
    : period;
}

/** Derives only the cycles that overlap `range`. */
export function getRangeTimeline(facts: FactTable, range: DayRange, today: Day): Timeline {
  const spans = listCycleSpans(facts).filter(
    ({ start, end }) => start <= range.last && (end ?? Infinity) >= range.first,
  );
  return mergeTimelines(spans.map((span) => getCycleTimeline(facts, span, today)));
}

/** The rest of the current period and the next three cycles. Empty when no period is predicted. */
export function predictTimeline(facts: FactTable, today: Day): Timeline {
  const state = deriveTrackingState(facts, today);
  if (state.mode !== 'cycle' || !state.outlook.nextPeriod) return EMPTY_TIMELINE;
  const cycles = predictCycles(facts, today, PREDICTED_CYCLE_COUNT).flatMap(
    ({ period, window, ovulation }) => [
      createPeriodTimeline({ ...period, isPredicted: true }),
      createWindowTimeline(window, { day: ovulation, isConfirmed: false }, -Infinity),
    ],
  );
  return mergeTimelines([predictPeriodRemainder(facts, state.outlook.cycle, today), ...cycles]);
}
