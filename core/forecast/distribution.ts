/** A probability for each whole number, which is its index: a cycle day or a length in days. */
export type Distribution = readonly number[];

/** Tails heavy enough that a cycle far from her usual one is surprising but never impossible. */
const TIMING_DEGREES_OF_FREEDOM = 5;

export function sumValues(values: readonly number[]): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

export function normalizeWeights(weights: readonly number[]): Distribution {
  const total = sumValues(weights);
  return weights.map((weight) => weight / total);
}

/** Both `min` and `max` are inclusive. */
export function createDistribution(
  min: number,
  max: number,
  getWeight: (value: number) => number,
): Distribution {
  return normalizeWeights(
    Array.from({ length: max + 1 }, (_, value) => (value < min ? 0 : getWeight(value))),
  );
}

/** The Student-t density up to a constant factor. */
export function getStudentWeight(deviation: number, scale: number): number {
  const exponent = -(TIMING_DEGREES_OF_FREEDOM + 1) / 2;
  return (1 + (deviation / scale) ** 2 / TIMING_DEGREES_OF_FREEDOM) ** exponent;
}

/** The probability of a value from `min` to `max`, both inclusive. */
export function getProbabilityBetween(
  distribution: Distribution,
  min: number,
  max: number,
): number {
  return sumValues(distribution.slice(Math.max(min, 0), Math.max(max + 1, 0)));
}

/** The smallest value at which the cumulative probability reaches `probability`. */
export function getQuantile(distribution: Distribution, probability: number): number {
  let cumulative = 0;
  return distribution.findIndex((mass) => {
    cumulative += mass;
    return cumulative >= probability;
  });
}

export function getExpectedValue(distribution: Distribution): number {
  return sumValues(distribution.map((mass, value) => mass * value));
}

/**
 * The central interval whose probability is nearest to `probability`. A value at its edge belongs
 * to it when most of that value's mass does; rounding outward would make narrow intervals too wide.
 */
export function getCentralInterval(
  distribution: Distribution,
  probability: number,
): { min: number; max: number } {
  let cumulative = 0;
  const isInside = distribution.map((mass) => {
    cumulative += mass;
    return Math.abs(cumulative - mass / 2 - 0.5) <= probability / 2;
  });
  return { min: isInside.indexOf(true), max: isInside.lastIndexOf(true) };
}
