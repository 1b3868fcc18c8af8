import type { OvulationTest } from './evidence';
import { findBestHypothesis, type NightFilter, type NightModel } from './night-filter';
import { getTestLikelihood } from './ovulation-test';
import type { Vector } from './vector';

/** The share of cycles with no rise at the wrist, whether or not ovulation took place. */
const NO_RISE_PROBABILITY = 0.08;

/** How well one ovulation day explains her nights and tests, on a scale shared by all days. */
export interface DayLikelihood {
  cycleDay: number;
  withRise: number;
  /** With or without a rise. */
  total: number;
}

/** The first hypothesis is "no rise". One for each cycle day from `first` to `last` follows. */
export function createNightFilter(
  model: NightModel,
  level: Vector,
  first: number,
  last: number,
): NightFilter {
  const cycleDays = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  const hypotheses = [Infinity, ...cycleDays].map((ovulationCycleDay) => ({
    ovulationCycleDay,
    level,
    logLikelihood: 0,
  }));
  return { ...model, hypotheses };
}

export function listDayLikelihoods(filter: NightFilter, tests: OvulationTest[]): DayLikelihood[] {
  const maxLogLikelihood = findBestHypothesis(filter).logLikelihood;
  const [noRise, ...hypotheses] = filter.hypotheses;
  const withoutRise =
    NO_RISE_PROBABILITY * Math.exp((noRise?.logLikelihood ?? 0) - maxLogLikelihood);
  return hypotheses.map(({ ovulationCycleDay: cycleDay, logLikelihood }) => {
    let testLikelihood = 1;
    for (const test of tests) testLikelihood *= getTestLikelihood(test, cycleDay);
    const withRise = (1 - NO_RISE_PROBABILITY) * Math.exp(logLikelihood - maxLogLikelihood);
    return {
      cycleDay,
      withRise: withRise * testLikelihood,
      total: (withRise + withoutRise) * testLikelihood,
    };
  });
}
