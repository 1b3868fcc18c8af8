import type { FactValue } from '../facts/fact';
import type { Night } from '../nights/nights';
import type { Day } from '../time/day';
import { predictLutealLength } from './luteal-length';
import { addNight, createNightFilter, type NightFilter } from './night-filter';
import { createNightReading, FIRST_READING_CYCLE_DAY } from './night-reading';
import type { OvulationTest } from './ovulation-test';
import type { PersonalModel } from './personal-model';
import { createTimingPrior, MIN_OVULATION_CYCLE_DAY, type TimingPrior } from './timing-prior';

/** The prior of one cycle and the evidence gathered since it began. */
export interface Forecaster {
  cycleStart: Day;
  cycleDay: number;
  expectedCycleLength: number;
  prior: TimingPrior;
  filter: NightFilter;
  tests: OvulationTest[];
}

interface CycleExpectation {
  cycleStart: Day;
  expectedCycleLength: number;
  isIrregular: boolean;
}

/** What was recorded for one date. */
export interface DayEvidence {
  /** Only a usable night. */
  night: Night | undefined;
  testResult: FactValue<'ovulationTest'> | undefined;
}

/** The forecaster before cycle day 1. */
export function createForecaster(model: PersonalModel, expectation: CycleExpectation): Forecaster {
  const lutealLength = predictLutealLength(model.usualLutealLength);
  const { expectedCycleLength } = expectation;
  return {
    cycleStart: expectation.cycleStart,
    cycleDay: 0,
    expectedCycleLength,
    prior: createTimingPrior({ ...model, ...expectation }, lutealLength),
    filter: createNightFilter(model.nights, model.level, MIN_OVULATION_CYCLE_DAY),
    tests: [],
  };
}

export function advanceForecaster(
  forecaster: Forecaster,
  { night, testResult }: DayEvidence,
): Forecaster {
  const { cycleStart, expectedCycleLength, prior, filter, tests } = forecaster;
  const cycleDay = forecaster.cycleDay + 1;
  const hasReading = night !== undefined && cycleDay >= FIRST_READING_CYCLE_DAY;
  return {
    cycleStart,
    cycleDay,
    expectedCycleLength,
    prior,
    filter: hasReading ? addNight(filter, createNightReading(night, cycleStart)) : filter,
    tests: testResult ? [...tests, { cycleDay, isPositive: testResult === 'positive' }] : tests,
  };
}

/** An ovulation dated by the thresholds replaces her tests with a positive one on the day before. */
export function addDatedOvulation(forecaster: Forecaster, ovulationDay: Day): Forecaster {
  const test = { cycleDay: ovulationDay - forecaster.cycleStart, isPositive: true };
  return { ...forecaster, tests: [test] };
}
