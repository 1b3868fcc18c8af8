import type { CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength } from '../cycles/cycle-length';
import { findCycleSpan } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { getPartitionKey, listFacts, type FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { createCache } from '../forecast/cache';
import {
  addDatedOvulation,
  advanceForecaster,
  createForecaster,
  getMaxTrackedCycleDay,
  type DayEvidence,
  type Forecaster,
} from '../forecast/forecaster';
import { learnPersonalModel, type PersonalModel } from '../forecast/personal-model';
import { getMorningForecast } from '../forecast/posterior';
import { getBaselineRange, getCycleBaseline } from '../nights/baseline';
import { listUsableNights, type Night } from '../nights/nights';
import { listDays, toIsoDate, type Day, type DayRange } from '../time/day';
import { advanceProgress, type CycleProgress } from './cycle-progress';
import { createMorning } from './morning';

interface CycleContext {
  facts: FactTable;
  span: CycleSpan;
  model: PersonalModel;
  expectedCycleLength: number;
  isIrregular: boolean;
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
    model: learnPersonalModel(facts, span.start),
    expectedCycleLength: getExpectedCycleLength(facts, span),
    isIrregular: getSetting(facts, 'cycleSettings').isIrregular,
    previousBaselineNights: previousSpan
      ? listUsableNights(facts, getBaselineRange(previousSpan))
      : [],
  };
}

/** Everything that a cycle's mornings depend on, apart from their own evidence. */
function listCacheKeys(context: CycleContext): unknown[] {
  const { facts, span } = context;
  return [
    facts.flow?.[getPartitionKey(toIsoDate(span.start))],
    facts.pregnancy,
    span.start,
    context.model,
    context.expectedCycleLength,
    context.isIrregular,
    ...context.previousBaselineNights,
  ];
}

function createEve(context: CycleContext): CycleEve {
  const { span, model, expectedCycleLength, isIrregular } = context;
  return {
    forecaster: createForecaster(model, {
      cycleStart: span.start,
      expectedCycleLength,
      isIrregular,
    }),
    deviceId: context.previousBaselineNights.at(-1)?.deviceId,
  };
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
  let progress = advanceProgress(previous.progress, morning);
  if (morning.isSteady && progress.window.phase === 'confirmed') {
    const datedForecast = getMorningForecast(addDatedOvulation(forecaster, progress.ovulationDay));
    progress = advanceProgress(previous.progress, { ...morning, forecast: datedForecast });
  }
  return { forecaster, deviceId, progress };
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
export function trackCycle(facts: FactTable, span: CycleSpan, day: Day): TrackedCycle {
  const context = createContext(facts, span);
  const last = Math.min(day, span.start + getMaxTrackedCycleDay(context.expectedCycleLength) - 1);
  const evidence = listEvidence(facts, { first: span.start, last });
  const advanceCycle = (previous: CycleEve | TrackedCycle, next: DayEvidence) =>
    getCachedMorning([previous, next.night, next.testResult], () =>
      trackMorning(context, previous, next),
    );
  const replayFrom = (eve: CycleEve) =>
    evidence.slice(1).reduce(advanceCycle, advanceCycle(eve, evidence[0]));

  // A cached eve keeps every morning after it in memory, so that a new night costs one step.
  const keys = listCacheKeys(context);
  if (span.end === null) return replayFrom(getCachedEve(keys, () => createEve(context)));

  // A closed cycle gains no nights, so only its last morning is kept.
  const evidenceKeys = evidence.flatMap(({ night, testResult }) => [night, testResult]);
  return getCachedMorning([...keys, last, ...evidenceKeys], () => replayFrom(createEve(context)));
}
