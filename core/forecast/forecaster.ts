import { MAX_COUNTED_CYCLE_LENGTH } from '../cycles/cycle-length';
import type { FactValue } from '../facts/fact';
import type { Night } from '../nights/nights';
import type { Day } from '../time/day';
import { predictLutealLength } from './luteal-length';
import { addNight, createNightFilter, type NightFilter } from './night-filter';
import { createNightReading, FIRST_READING_CYCLE_DAY } from './night-reading';
import type { OvulationTest } from './ovulation-test';
import type { PersonalModel } from './personal-model';
import { createTimingPrior, MIN_OVULATION_CYCLE_DAY, type TimingPrior } from './timing-prior';

/** There is no forecast once the period is this many days past her expected cycle length. */
export const LONG_OVERDUE_DAYS = 60;

/** Ovulation days are considered this far past the last tracked day, so the tail is not cut off. */
const LOOKAHEAD_DAYS = 10;

/** The prior of one cycle and the evidence gathered since it began. */
export interface Forecaster {
  cycleStart: Day;
  cycleDay: number;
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

/** Bounds the cost of a cycle that stays open for months. */
export function getMaxTrackedCycleDay(expectedCycleLength: number): number {
  return Math.max(expectedCycleLength + LONG_OVERDUE_DAYS, MAX_COUNTED_CYCLE_LENGTH);
}

/** The forecaster on the eve of cycle day 1. */
export function createForecaster(model: PersonalModel, expectation: CycleExpectation): Forecaster {
  const lutealLength = predictLutealLength(model.usualLutealLength);
  const maxCycleDay = getMaxTrackedCycleDay(expectation.expectedCycleLength) + LOOKAHEAD_DAYS;
  return {
    cycleStart: expectation.cycleStart,
    cycleDay: 0,
    prior: createTimingPrior({ ...model, ...expectation }, lutealLength, maxCycleDay),
    filter: createNightFilter(model.nights, model.level, MIN_OVULATION_CYCLE_DAY),
    tests: [],
  };
}

export function advanceForecaster(
  forecaster: Forecaster,
  { night, testResult }: DayEvidence,
): Forecaster {
  const { cycleStart, filter, tests } = forecaster;
  const cycleDay = forecaster.cycleDay + 1;
  const hasReading = night !== undefined && cycleDay >= FIRST_READING_CYCLE_DAY;
  return {
    ...forecaster,
    cycleDay,
    filter: hasReading ? addNight(filter, createNightReading(night, cycleStart)) : filter,
    tests: testResult ? [...tests, { cycleDay, isPositive: testResult === 'positive' }] : tests,
  };
}
