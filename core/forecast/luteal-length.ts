import {
  createDistribution,
  getStudentWeight,
  normalizeWeights,
  type Distribution,
} from './distribution';

/** The luteal length is the number of days after ovulation and before the next period. */
export const MIN_LUTEAL_LENGTH = 4;
export const MAX_LUTEAL_LENGTH = 22;

/** The customary 14 days from the LH peak, less the day from that peak to ovulation. */
export const TYPICAL_LUTEAL_LENGTH = 13;

/** Student-t scales, in days. Together they put 95% of luteal phases between 9 and 17 days. */
const BETWEEN_WOMEN_SCALE = 1;
const WITHIN_WOMAN_SCALE = 1.4;

/** Each day by which her cycles are shorter than 30 days takes this much off the luteal phase. */
const SHORT_CYCLE_SLOPE = 0.2;
const SHORT_CYCLE_LENGTH = 30;

function createLutealDistribution(getWeight: (length: number) => number): Distribution {
  return createDistribution(MIN_LUTEAL_LENGTH, MAX_LUTEAL_LENGTH, getWeight);
}

/** The distribution of a woman's usual luteal length before any of her cycles is seen. */
export function createUsualLutealLengthPrior(cycleLength: number): Distribution {
  const shortening = SHORT_CYCLE_SLOPE * Math.max(SHORT_CYCLE_LENGTH - cycleLength, 0);
  const center = TYPICAL_LUTEAL_LENGTH - shortening;
  return createLutealDistribution((length) =>
    getStudentWeight(length - center, BETWEEN_WOMEN_SCALE),
  );
}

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
