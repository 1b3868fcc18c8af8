export interface OvulationTest {
  cycleDay: number;
  isPositive: boolean;
}

/** The probability of a positive test, by the number of days from the test to ovulation. */
const POSITIVE_PROBABILITIES = new Map([
  [-1, 0.05],
  [0, 0.35],
  [1, 0.8],
  [2, 0.35],
  [3, 0.08],
]);

/** A surge can occur without ovulation, so no test rules out any day. */
const UNRELATED_POSITIVE_PROBABILITY = 0.001;

/** Positive tests that are at most this many days apart show the same surge. */
const MAX_SURGE_GAP_DAYS = 2;

/** The cycle day of the first positive test of her latest surge. `tests` are oldest first. */
export function findLatestSurge(tests: OvulationTest[]): number | null {
  const days = tests.filter((test) => test.isPositive).map((test) => test.cycleDay);
  const startsSurge = (day: number, index: number) =>
    day - (days[index - 1] ?? -Infinity) > MAX_SURGE_GAP_DAYS;
  return days.findLast(startsSurge) ?? null;
}

/**
 * Of her positive tests, only the start of the latest surge counts. The rest of that surge is no
 * new evidence, and a surge that repeats suggests that the earlier one failed.
 */
export function listInformativeTests(tests: OvulationTest[]): OvulationTest[] {
  const surgeCycleDay = findLatestSurge(tests);
  return tests.filter((test) => !test.isPositive || test.cycleDay === surgeCycleDay);
}

export function getTestLikelihood(test: OvulationTest, ovulationCycleDay: number): number {
  const positiveProbability =
    POSITIVE_PROBABILITIES.get(ovulationCycleDay - test.cycleDay) ?? UNRELATED_POSITIVE_PROBABILITY;
  return test.isPositive ? positiveProbability : 1 - positiveProbability;
}
