export interface OvulationTest {
  cycleDay: number;
  isPositive: boolean;
}

/** The probability of a positive test, by the number of days from the test to ovulation. */
const POSITIVE_PROBABILITIES = new Map([
  [-1, 0.08],
  [0, 0.45],
  [1, 0.8],
  [2, 0.35],
  [3, 0.08],
]);

/** A surge can occur without ovulation and then repeat, so no test rules out any day. */
const UNRELATED_POSITIVE_PROBABILITY = 0.01;

export function getTestLikelihood(test: OvulationTest, ovulationCycleDay: number): number {
  const positiveProbability =
    POSITIVE_PROBABILITIES.get(ovulationCycleDay - test.cycleDay) ?? UNRELATED_POSITIVE_PROBABILITY;
  return test.isPositive ? positiveProbability : 1 - positiveProbability;
}
