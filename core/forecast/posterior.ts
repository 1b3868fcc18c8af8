import { normalizeWeights, sumValues } from './distribution';
import type { Forecast } from './forecast';
import type { Forecaster } from './forecaster';
import { createDayLikelihood } from './likelihood';
import { MAX_LUTEAL_LENGTH, MIN_LUTEAL_LENGTH } from './luteal-length';
import { findLatestSurge } from './ovulation-test';

/**
 * The probability that no logged period follows an ovulation: she conceived, or did not log it.
 * Without it, a late period would drag a well-seen ovulation later day by day.
 */
const NO_PERIOD_PROBABILITY = 0.005;

/** Ovulation is considered up to this share of her cycle length past today and past her due day. */
const LOOKAHEAD_SHARE = 0.6;

function getLastOvulationCycleDay({ cycleDay, expectedCycleLength }: Forecaster): number {
  const lookaheadDays = Math.round(LOOKAHEAD_SHARE * expectedCycleLength);
  return Math.max(cycleDay, expectedCycleLength) + lookaheadDays;
}

/** Bayes' rule over each pair of ovulation day and luteal length whose sum is within the bounds. */
function computePosterior(
  forecaster: Forecaster,
  minCycleLength: number,
  maxCycleLength: number,
): Forecast {
  const { cycleStart } = forecaster;
  const lastCycleDay = getLastOvulationCycleDay(forecaster);
  const getLikelihood = createDayLikelihood(forecaster.filter, forecaster.tests);
  const noPeriodProbability = maxCycleLength === Infinity ? NO_PERIOD_PROBABILITY : 0;
  const ovulation: number[] = [];
  const ovulationWithRise: number[] = [];
  const period = new Array<number>(lastCycleDay + MAX_LUTEAL_LENGTH + 2).fill(0);

  for (let cycleDay = 0; cycleDay <= lastCycleDay; cycleDay++) {
    const lutealWeights = forecaster.prior(cycleDay);
    const { total: likelihood, riseShare } = getLikelihood(cycleDay);
    const maxLength = Math.min(maxCycleLength - cycleDay, MAX_LUTEAL_LENGTH);
    let dayWeight = 0;
    for (let length = MIN_LUTEAL_LENGTH; length <= maxLength; length++) {
      const weight = likelihood * (lutealWeights[length] ?? 0);
      const cycleLength = cycleDay + length;
      if (cycleLength < minCycleLength) {
        dayWeight += weight * noPeriodProbability;
      } else {
        dayWeight += weight;
        period[cycleLength + 1] = (period[cycleLength + 1] ?? 0) + weight;
      }
    }
    ovulation.push(dayWeight);
    ovulationWithRise.push(dayWeight * riseShare);
  }

  const totalWeight = sumValues(ovulation);
  const surgeCycleDay = findLatestSurge(forecaster.tests);
  return {
    cycleStart,
    day: cycleStart + forecaster.cycleDay - 1,
    ovulation: ovulation.map((weight) => weight / totalWeight),
    ovulationWithRise: ovulationWithRise.map((weight) => weight / totalWeight),
    period: normalizeWeights(period),
    surgeDay: surgeCycleDay === null ? null : cycleStart + surgeCycleDay - 1,
  };
}

/** That no period began before this morning is evidence too: it rules out the shorter cycles. */
export function getMorningForecast(forecaster: Forecaster): Forecast {
  return computePosterior(forecaster, forecaster.cycleDay - 1, Infinity);
}

/** The posterior once it is known that the forecaster's latest day was the cycle's last. */
export function getClosedCycleForecast(forecaster: Forecaster): Forecast {
  return computePosterior(forecaster, forecaster.cycleDay, forecaster.cycleDay);
}
