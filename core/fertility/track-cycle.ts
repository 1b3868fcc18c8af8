import type { CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength, MAX_COUNTED_CYCLE_LENGTH } from '../cycles/cycle-length';
import { findCycleSpan } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { createCache } from '../forecast/cache';
import { learnPersonalModel } from '../forecast/personal-model';
import { getBaselineRange } from '../nights/baseline';
import { listUsableNights } from '../nights/nights';
import type { Day } from '../time/day';
import { LONG_OVERDUE_DAYS } from './period-due';
import {
  createInitialState,
  trackMorning,
  type CycleContext,
  type InitialCycleState,
  type CycleState,
} from './track-morning';

/** Cycles that teach nothing, such as one that she left out, share a model with the next one. */
const CACHED_CYCLES_PER_MODEL = 8;

/** Yesterday, and today before and after its night and test, so that each costs only one step. */
const CACHED_MORNINGS_PER_CYCLE = 4;

const getCachedInitialState = createCache<InitialCycleState>(CACHED_CYCLES_PER_MODEL);
const getCachedState = createCache<CycleState>(CACHED_MORNINGS_PER_CYCLE);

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

/** Everything that a cycle's mornings depend on, apart from her model and their own evidence. */
function listCycleInputs(context: CycleContext): unknown[] {
  const { facts, span } = context;
  return [
    facts.pregnancy,
    span.start,
    context.expectedCycleLength,
    context.isIrregular,
    ...context.previousBaselineNights,
  ];
}

/** Bounds the cost of a cycle that stays open for months. */
function getLastTrackedDay({ span, expectedCycleLength }: CycleContext): Day {
  const dayCount = Math.max(expectedCycleLength + LONG_OVERDUE_DAYS, MAX_COUNTED_CYCLE_LENGTH);
  return span.start + dayCount - 1;
}

/** Replays a cycle morning by morning up to `lastDay`, so the window keeps the dates that she saw. */
export function trackCycle(facts: FactTable, span: CycleSpan, lastDay: Day): CycleState {
  const context = createContext(facts, span);
  const range = { first: span.start, last: Math.min(lastDay, getLastTrackedDay(context)) };
  const allNights = listUsableNights(facts, range);
  const allTests = listFacts(facts, 'ovulationTest', range);
  const initialState = getCachedInitialState(context.model, listCycleInputs(context), () =>
    createInitialState(context),
  );

  function getState(day: Day): CycleState {
    const nights = allNights.filter((night) => night.day <= day);
    const tests = allTests.filter((test) => getFactDay(test) <= day);
    return getCachedState(initialState, [day, ...nights, ...tests], () =>
      trackMorning(context, day > span.start ? getState(day - 1) : initialState, {
        night: nights.findLast((night) => night.day === day),
        testResult: tests.findLast((test) => getFactDay(test) === day)?.value,
      }),
    );
  }
  return getState(range.last);
}
