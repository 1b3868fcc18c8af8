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

/** Ovulation is considered up to this share of her cycle length past today and past her due day. */
const LOOKAHEAD_SHARE = 0.6;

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

/** Bounds the cost of a cycle that stays open for months. */
export function getMaxCycleStateDay(expectedCycleLength: number): number {
  return Math.max(expectedCycleLength + LONG_OVERDUE_DAYS, MAX_COUNTED_CYCLE_LENGTH);
}

export function getLastOvulationCycleDay({
  cycleDay,
  expectedCycleLength,
}: Pick<Forecaster, 'cycleDay' | 'expectedCycleLength'>): number {
  return (
    Math.max(cycleDay, expectedCycleLength) + Math.round(LOOKAHEAD_SHARE * expectedCycleLength)
  );
}

/** The forecaster before cycle day 1. */
export function createForecaster(model: PersonalModel, expectation: CycleExpectation): Forecaster {
  const lutealLength = predictLutealLength(model.usualLutealLength);
  const { expectedCycleLength } = expectation;
  const cycleDay = getMaxCycleStateDay(expectedCycleLength);
  const maxCycleDay = getLastOvulationCycleDay({ cycleDay, expectedCycleLength });
  return {
    cycleStart: expectation.cycleStart,
    cycleDay: 0,
    expectedCycleLength,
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

/** An ovulation dated by the thresholds weighs as much as a positive test on the day before it. */
export function addDatedOvulation(forecaster: Forecaster, ovulationDay: Day): Forecaster {
  const test = { cycleDay: ovulationDay - forecaster.cycleStart, isPositive: true };
  return { ...forecaster, tests: [...forecaster.tests, test] };
}
