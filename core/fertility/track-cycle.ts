import type { CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength } from '../cycles/cycle-length';
import { findCycleSpan } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { createCache, getCacheOwner } from '../forecast/cache';
import { getMaxCycleStateDay, type DayEvidence } from '../forecast/forecaster';
import { learnPersonalModel } from '../forecast/personal-model';
import { getBaselineRange } from '../nights/baseline';
import { listUsableNights } from '../nights/nights';
import { listDays, type Day, type DayRange } from '../time/day';
import {
  createInitialState,
  trackMorning,
  type CycleContext,
  type InitialCycleState,
  type CycleState,
} from './track-morning';

const getCachedInitialState = createCache<InitialCycleState>();
const getCachedState = createCache<CycleState>();

function createContext(facts: FactTable, span: CycleSpan): CycleContext {
  const previousSpan = findCycleSpan(facts, span.start - 1);
  return {
    facts,
    span,
    model: learnPersonalModel(facts, span.start),
    expectedCycleLength: getExpectedCycleLength(facts, span),
    isIrregular: getSetting(facts, 'cycleSettings').isIrregular,
    previousBaselineNights: previousSpan
      ? listUsableNights(facts, getBaselineRange(previousSpan))
      : [],
  };
}

/** Everything that a cycle's mornings depend on, apart from their own evidence. */
function listCycleInputs(context: CycleContext): unknown[] {
  const { facts, span } = context;
  return [
    facts.pregnancy,
    span.start,
    context.model,
    context.expectedCycleLength,
    context.isIrregular,
    ...context.previousBaselineNights,
  ];
}

/** One entry for each day of `range`, which holds at least its first day. */
function listEvidence(facts: FactTable, range: DayRange): [DayEvidence, ...DayEvidence[]] {
  const nights = new Map(listUsableNights(facts, range).map((night) => [night.day, night]));
  const tests = new Map(
    listFacts(facts, 'ovulationTest', range).map((fact) => [getFactDay(fact), fact.value]),
  );
  const getEvidence = (day: Day) => ({ night: nights.get(day), testResult: tests.get(day) });
  return [getEvidence(range.first), ...listDays(range).slice(1).map(getEvidence)];
}

/** Replays a cycle morning by morning up to `day`, so the window keeps the dates that she saw. */
export function trackCycle(facts: FactTable, span: CycleSpan, day: Day): CycleState {
  const context = createContext(facts, span);
  const last = Math.min(day, span.start + getMaxCycleStateDay(context.expectedCycleLength) - 1);
  const evidence = listEvidence(facts, { first: span.start, last });
  const advanceCycle = (previous: InitialCycleState | CycleState, next: DayEvidence) =>
    getCachedState(previous, [next.night, next.testResult], () =>
      trackMorning(context, previous, next),
    );
  const replayFrom = (initialState: InitialCycleState) =>
    evidence.slice(1).reduce(advanceCycle, advanceCycle(initialState, evidence[0]));

  // A cached initial state keeps every morning after it in memory, so a new night costs one step.
  const owner = getCacheOwner(facts, span.start);
  const inputs = listCycleInputs(context);
  if (span.end === null)
    return replayFrom(getCachedInitialState(owner, inputs, () => createInitialState(context)));

  // A closed cycle gains no nights, so only its last morning is kept.
  const evidenceInputs = evidence.flatMap(({ night, testResult }) => [night, testResult]);
  return getCachedState(owner, [...inputs, last, ...evidenceInputs], () =>
    replayFrom(createInitialState(context)),
  );
}
