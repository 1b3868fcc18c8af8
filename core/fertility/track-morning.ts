import type { CycleSpan } from '../cycles/cycle';
import type { FactTable } from '../facts/fact-table';
import {
  addDatedOvulation,
  advanceForecaster,
  createForecaster,
  type DayEvidence,
  type Forecaster,
} from '../forecast/forecaster';
import type { PersonalModel } from '../forecast/personal-model';
import { getMorningForecast } from '../forecast/posterior';
import { getBaselineRange, getCycleBaseline } from '../nights/baseline';
import type { Night } from '../nights/nights';
import type { Day } from '../time/day';
import { advanceProgress, type CycleProgress } from './cycle-progress';
import { createMorning, type Reference } from './morning';
import { areNightsSteady } from './steadiness';

export interface CycleContext {
  facts: FactTable;
  span: CycleSpan;
  model: PersonalModel;
  expectedCycleLength: number;
  isIrregular: boolean;
  previousBaselineNights: Night[];
}

export interface CycleState {
  forecaster: Forecaster;
  /** The bracelet that recorded her latest usable night. */
  deviceId: string | undefined;
  progress: CycleProgress;
}

/** A cycle before its first morning has no progress yet. */
export type InitialCycleState = Omit<CycleState, 'progress'> & { progress?: undefined };

export function createInitialState(context: CycleContext): InitialCycleState {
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

/** What the night of `day` is judged against. */
function getReference(
  { facts, span, previousBaselineNights }: CycleContext,
  previous: InitialCycleState | CycleState,
  day: Day,
  deviceId: string | undefined,
): Reference {
  const yesterday = previous.progress?.morning;
  const isBaselineFinal = yesterday && yesterday.day > getBaselineRange(span).last;
  if (isBaselineFinal && deviceId === previous.deviceId)
    return { baseline: yesterday.baseline, isSteady: yesterday.isSteady };

  const baseline = deviceId ? getCycleBaseline(facts, span, { day, deviceId }) : null;
  // A new bracelet has no baseline yet, which must not move the dates that the old one gave.
  if (!baseline) return { baseline: null, isSteady: yesterday?.isSteady ?? false };
  const earlierNights = previousBaselineNights.filter((night) => night.deviceId === deviceId);
  return {
    baseline: baseline.means,
    isSteady: [baseline.nights, earlierNights].every(areNightsSteady),
  };
}

export function trackMorning(
  context: CycleContext,
  previous: InitialCycleState | CycleState,
  evidence: DayEvidence,
): CycleState {
  const forecaster = advanceForecaster(previous.forecaster, evidence);
  const forecast = getMorningForecast(forecaster);
  const deviceId = evidence.night?.deviceId ?? previous.deviceId;
  const morning = createMorning(previous.progress?.morning, {
    evidence,
    forecast,
    expectedCycleLength: context.expectedCycleLength,
    reference: getReference(context, previous, forecast.day, deviceId),
  });
  let progress = advanceProgress(previous.progress, morning);
  if (morning.isSteady && progress.window.phase === 'confirmed') {
    // The ranges and the next period must follow the day that the thresholds gave.
    const datedForecast = getMorningForecast(addDatedOvulation(forecaster, progress.ovulationDay));
    progress = advanceProgress(previous.progress, { ...morning, forecast: datedForecast });
  }
  return { forecaster, deviceId, progress };
}
