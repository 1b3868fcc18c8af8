import {
  findBestHypothesis,
  getHypothesis,
  type Hypothesis,
  type NightFilter,
} from './night-filter';
import { getTestLikelihood, listInformativeTests, type OvulationTest } from './ovulation-test';

/** The share of cycles with no rise at the wrist, whether or not ovulation took place. */
const NO_RISE_PROBABILITY = 0.1;

/** Keeps every likelihood above zero, so that the posterior can always be normalized. */
const MIN_LOG_LIKELIHOOD_RATIO = -100;

/** How well one ovulation day explains her nights and tests, on a scale shared by all days. */
interface DayLikelihood {
  total: number;
  /** The share of `total` in which the cycle has a rise. */
  riseShare: number;
}

export function createDayLikelihood(
  filter: NightFilter,
  tests: OvulationTest[],
): (ovulationCycleDay: number) => DayLikelihood {
  const best = findBestHypothesis(filter);
  const getRatio = ({ logLikelihood }: Hypothesis) =>
    Math.exp(Math.max(logLikelihood - best.logLikelihood, MIN_LOG_LIKELIHOOD_RATIO));
  const withoutRise = NO_RISE_PROBABILITY * getRatio(filter.noRise);
  const informativeTests = listInformativeTests(tests);

  return (cycleDay) => {
    const withRise = (1 - NO_RISE_PROBABILITY) * getRatio(getHypothesis(filter, cycleDay));
    let total = withRise + withoutRise;
    for (const test of informativeTests) total *= getTestLikelihood(test, cycleDay);
    return { total, riseShare: withRise / (withRise + withoutRise) };
  };
}
