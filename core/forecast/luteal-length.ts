import {
  createDistribution,
  getStudentWeight,
  normalizeWeights,
  sumValues,
  type Distribution,
} from './distribution';

/** The luteal length is the number of days after ovulation and before the next period. */
export const MIN_LUTEAL_LENGTH = 4;
export const MAX_LUTEAL_LENGTH = 22;

/** The published mean. The two spreads below add up to the published 95% range of 7 to 17 days. */
const TYPICAL_LUTEAL_LENGTH = 12.4;
const BETWEEN_WOMEN_SCALE = 1.4;
const WITHIN_WOMAN_SCALE = 1.3;

function createLutealDistribution(getWeight: (length: number) => number): Distribution {
  return createDistribution(MIN_LUTEAL_LENGTH, MAX_LUTEAL_LENGTH, getWeight);
}

/** The distribution of a woman's usual luteal length before any of her cycles is seen. */
export const USUAL_LUTEAL_LENGTH_PRIOR = createLutealDistribution((length) =>
  getStudentWeight(length - TYPICAL_LUTEAL_LENGTH, BETWEEN_WOMEN_SCALE),
);

const WITHIN_WOMAN_WEIGHTS = Array.from({ length: MAX_LUTEAL_LENGTH + 1 }, (_, deviation) =>
  getStudentWeight(deviation, WITHIN_WOMAN_SCALE),
);

/** The mean of `values`, which is indexed by length, over the cycle-to-cycle spread of `length`. */
function averageAround(length: number, values: readonly number[]): number {
  let total = 0;
  let totalWeight = 0;
  for (let other = MIN_LUTEAL_LENGTH; other <= MAX_LUTEAL_LENGTH; other++) {
    const weight = WITHIN_WOMAN_WEIGHTS[Math.abs(other - length)] ?? 0;
    total += weight * (values[other] ?? 0);
    totalWeight += weight;
  }
  return total / totalWeight;
}

/** `likelihoods` holds the likelihood of one closed cycle's evidence for each luteal length. */
export function updateUsualLutealLength(
  usual: Distribution,
  likelihoods: readonly number[],
): Distribution {
  return normalizeWeights(usual.map((mass, length) => mass * averageAround(length, likelihoods)));
}

/** The luteal length of one future cycle. */
export function predictLutealLength(usual: Distribution): Distribution {
  return createLutealDistribution((length) => averageAround(length, usual));
}

/** The probability of a luteal length of at least each index. */
export function listSurvivalProbabilities(lutealLength: Distribution): number[] {
  return lutealLength.map((_, length) => sumValues(lutealLength.slice(length)));
}
