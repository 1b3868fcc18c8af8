import type { CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength } from '../cycles/cycle-length';
import { findCycleSpan } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { createCache } from '../forecast/cache';
import {
  advanceForecaster,
  createForecaster,
  getMaxTrackedCycleDay,
  type DayEvidence,
  type Forecaster,
} from '../forecast/forecaster';
import { learnPersonalModel } from '../forecast/personal-model';
import { getMorningForecast } from '../forecast/posterior';
import { getBaselineRange, getCycleBaseline } from '../nights/baseline';
import { listUsableNights, type Night } from '../nights/nights';
import type { Day, DayRange } from '../time/day';
import { advanceProgress, type CycleProgress } from './cycle-progress';
import { createMorning } from './morning';

interface CycleContext {
  facts: FactTable;
  span: CycleSpan;
  expectedCycleLength: number;
  previousBaselineNights: Night[];
}

export interface TrackedCycle {
  forecaster: Forecaster;
  /** The bracelet that recorded her latest usable night. */
  deviceId: string | undefined;
  progress: CycleProgress;
}

/** A cycle on the eve of its first morning has no progress yet. */
type CycleEve = Omit<TrackedCycle, 'progress'> & { progress?: undefined };

const getCachedEve = createCache<CycleEve>();
const getCachedMorning = createCache<TrackedCycle>();

function createContext(facts: FactTable, span: CycleSpan): CycleContext {
  const previousSpan = findCycleSpan(facts, span.start - 1);
  return {
    facts,
    span,
    expectedCycleLength: getExpectedCycleLength(facts, span),
    previousBaselineNights: previousSpan
      ? listUsableNights(facts, getBaselineRange(previousSpan))
      : [],
  };
}

function getCycleEve({
  facts,
  span,
  expectedCycleLength,
  previousBaselineNights,
}: CycleContext): CycleEve {
  const model = learnPersonalModel(facts, span.start);
  const { isIrregular } = getSetting(facts, 'cycleSettings');
  const createEve = () => ({
    forecaster: createForecaster(model, {
      cycleStart: span.start,
      expectedCycleLength,
      isIrregular,
    }),
    deviceId: previousBaselineNights.at(-1)?.deviceId,
  });
  // A cached eve keeps every morning after it in memory, which only the open cycle repays.
  if (span.end !== null) return createEve();
  const keys = [facts.flow, facts.pregnancy, model, span.start, expectedCycleLength, isIrregular];
  return getCachedEve([...keys, ...previousBaselineNights], createEve);
}

function trackMorning(
  context: CycleContext,
  previous: CycleEve | TrackedCycle,
  evidence: DayEvidence,
): TrackedCycle {
  const { facts, span, expectedCycleLength, previousBaselineNights } = context;
  const forecaster = advanceForecaster(previous.forecaster, evidence);
  const forecast = getMorningForecast(forecaster);
  const deviceId = evidence.night?.deviceId ?? previous.deviceId;
  const morning = createMorning(previous.progress?.morning, {
    ...evidence,
    forecast,
    expectedCycleLength,
    baseline: deviceId ? getCycleBaseline(facts, span, { day: forecast.day, deviceId }) : null,
    earlierNights: previousBaselineNights.filter((night) => night.deviceId === deviceId),
  });
  return { forecaster, deviceId, progress: advanceProgress(previous.progress, morning) };
}

function indexEvidence(facts: FactTable, range: DayRange): (day: Day) => DayEvidence {
  const nights = new Map(listUsableNights(facts, range).map((night) => [night.day, night]));
  const tests = new Map(
    listFacts(facts, 'ovulationTest', range).map((fact) => [getFactDay(fact), fact.value]),
  );
  return (day) => ({ night: nights.get(day), testResult: tests.get(day) });
}

/**
 * Replays a cycle morning by morning up to `day`, so that the window keeps the dates that she saw.
 * Each morning is cached on the one before and its own evidence, so a new night costs one step.
 */
export function trackCycle(facts: FactTable, span: CycleSpan, day: Day): TrackedCycle {
  const context = createContext(facts, span);
  const last = Math.min(day, span.start + getMaxTrackedCycleDay(context.expectedCycleLength) - 1);
  const getEvidence = indexEvidence(facts, { first: span.start, last });
  const advanceCycle = (previous: CycleEve | TrackedCycle, evidence: DayEvidence) =>
    getCachedMorning([previous, evidence.night, evidence.testResult], () =>
      trackMorning(context, previous, evidence),
    );

  let tracked = advanceCycle(getCycleEve(context), getEvidence(span.start));
  for (let next = span.start + 1; next <= last; next++)
    tracked = advanceCycle(tracked, getEvidence(next));
  return tracked;
}
