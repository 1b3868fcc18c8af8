import { createDistribution, getStudentWeight, sumValues, type Distribution } from './distribution';

export const MIN_OVULATION_CYCLE_DAY = 6;

// The follicular phase varies in proportion to its length, so these scales are log ratios.

const REGULAR_SCALE = 0.11;
const IRREGULAR_SCALE = 0.25;

/** The scales above count as this many of her own cycles. */
const PRIOR_CYCLE_COUNT = 3;

/** A deviation is capped at this many scales, so that one odd cycle does not reshape the prior. */
const MAX_DEVIATION_SCALES = 2.5;

/** The share of the variance in cycle length that comes from the follicular phase. */
const FOLLICULAR_VARIANCE_SHARE = 0.65;

const FIT_ITERATION_COUNT = 4;

export interface CycleTiming {
  /** The lengths of her recent cycles. */
  cycleLengths: number[];
  expectedCycleLength: number;
  meanLutealLength: number;
  /** She described her cycles as longer or irregular. */
  isIrregular: boolean;
}

/** Estimates the centre and scale of her log follicular length, with outliers winsorized. */
function fitFollicularLength(timing: CycleTiming): { center: number; scale: number } {
  const toLogLength = (cycleLength: number) =>
    Math.log(Math.max(cycleLength - timing.meanLutealLength, MIN_OVULATION_CYCLE_DAY));
  const samples = timing.cycleLengths.map(toLogLength);
  const priorScale = timing.isIrregular ? IRREGULAR_SCALE : REGULAR_SCALE;

  let center = toLogLength(timing.expectedCycleLength);
  let scale = priorScale;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT && samples.length > 0; iteration++) {
    const limit = MAX_DEVIATION_SCALES * scale;
    const deviations = samples.map((sample) => Math.min(Math.max(sample - center, -limit), limit));
    const sumOfSquares =
      FOLLICULAR_VARIANCE_SHARE * sumValues(deviations.map((value) => value ** 2));
    center += sumValues(deviations) / samples.length;
    scale = Math.sqrt(
      (PRIOR_CYCLE_COUNT * priorScale ** 2 + sumOfSquares) /
        (PRIOR_CYCLE_COUNT + samples.length - 1),
    );
  }
  // The centre is itself uncertain while there are few cycles.
  return { center, scale: scale * Math.sqrt(1 + 1 / Math.max(samples.length, 1)) };
}

/** The cycle day of ovulation, judged from her cycle lengths alone. */
export function createOvulationPrior(timing: CycleTiming, maxCycleDay: number): Distribution {
  const { center, scale } = fitFollicularLength(timing);
  return createDistribution(
    MIN_OVULATION_CYCLE_DAY,
    maxCycleDay,
    (cycleDay) => getStudentWeight(Math.log(cycleDay) - center, scale) / cycleDay,
  );
}
