import {
  createDistribution,
  getExpectedValue,
  getStudentWeight,
  interpolateProbability,
  sumValues,
  type Distribution,
} from './distribution';

export const MIN_OVULATION_CYCLE_DAY = 6;

// The follicular phase varies in proportion to its length, so these scales are log ratios.

const REGULAR_SCALE = 0.105;
const IRREGULAR_SCALE = 0.25;

/** Long cycles vary more: between these lengths the prior scale moves from regular to irregular. */
const MAX_REGULAR_CYCLE_LENGTH = 30;
const MIN_IRREGULAR_CYCLE_LENGTH = 50;

/** The prior scale counts as this many of her own cycles. */
const PRIOR_SCALE_WEIGHT = 4;

/** The length expected before her first learned cycle counts as this many cycles. */
const INITIAL_LENGTH_WEIGHT = 2;

/** The commonest length, and the number of her own cycles that it counts as. */
const TYPICAL_CYCLE_LENGTH = 28;
const TYPICAL_LENGTH_WEIGHT = 0.7;

/** Each cycle counts this much of the one after it, because her usual length drifts. */
const RECENCY_DECAY = 0.9;

/** A deviation is capped at this many scales, so that one odd cycle does not reshape the prior. */
const MAX_DEVIATION_SCALES = 2.5;

const FIT_ITERATION_COUNT = 4;

/** The share of the variance in her cycle length that comes from the follicular phase. */
const FOLLICULAR_VARIANCE_SHARE = 0.7;

/** Within one woman, a day more of luteal phase goes with this much less of follicular phase. */
const PHASE_COMPENSATION = 0.6;

interface CycleLengthHistory {
  /** The length that was expected of the first of `cycleLengths`, such as the one she typed. */
  initialCycleLength: number;
  /** Her recent cycles, oldest first. */
  cycleLengths: number[];
  expectedCycleLength: number;
  /** She described her cycles as longer or irregular. */
  isIrregular: boolean;
}

/** A weight for each ovulation cycle day (outer index) and luteal length (inner index). */
export type TimingPrior = readonly (readonly number[])[];

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** From 0 for cycles of an ordinary length to 1 for long ones or ones that she calls irregular. */
function getIrregularity({ isIrregular, expectedCycleLength }: CycleLengthHistory): number {
  if (isIrregular) return 1;
  const excessLength = expectedCycleLength - MAX_REGULAR_CYCLE_LENGTH;
  return clampValue(excessLength / (MIN_IRREGULAR_CYCLE_LENGTH - MAX_REGULAR_CYCLE_LENGTH), 0, 1);
}

/** Estimates the centre and scale of her log follicular length, with outliers winsorized. */
function fitFollicularLength(history: CycleLengthHistory, meanLutealLength: number) {
  const toLogLength = (cycleLength: number) =>
    Math.log(Math.max(cycleLength - meanLutealLength, MIN_OVULATION_CYCLE_DAY));
  const cycleCount = history.cycleLengths.length;
  const irregularity = getIrregularity(history);
  const priorScale = REGULAR_SCALE + irregularity * (IRREGULAR_SCALE - REGULAR_SCALE);
  const ownSamples = [history.initialCycleLength, ...history.cycleLengths].map((length, index) => ({
    value: toLogLength(length),
    weight: (index === 0 ? INITIAL_LENGTH_WEIGHT : 1) * RECENCY_DECAY ** (cycleCount - index),
  }));
  const samples = [
    ...ownSamples,
    {
      value: toLogLength(TYPICAL_CYCLE_LENGTH),
      weight: TYPICAL_LENGTH_WEIGHT * (1 - irregularity),
    },
  ];
  const totalWeight = sumValues(samples.map(({ weight }) => weight));

  let center = toLogLength(history.expectedCycleLength);
  let scale = priorScale;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const limit = MAX_DEVIATION_SCALES * scale;
    const getDeviation = (value: number) => clampValue(value - center, -limit, limit);
    const sumOfSquares = sumValues(ownSamples.map(({ value }) => getDeviation(value) ** 2));
    center +=
      sumValues(samples.map(({ value, weight }) => weight * getDeviation(value))) / totalWeight;
    const scatter = PRIOR_SCALE_WEIGHT * priorScale ** 2 + FOLLICULAR_VARIANCE_SHARE * sumOfSquares;
    scale = Math.sqrt(scatter / (PRIOR_SCALE_WEIGHT + cycleCount));
  }
  // The centre is itself uncertain while there are few cycles.
  return { center, scale: scale * Math.sqrt(1 + 1 / (1 + cycleCount)) };
}

/** The timing of one cycle, judged from her earlier cycles alone. */
export function createTimingPrior(
  history: CycleLengthHistory,
  lutealLength: Distribution,
  maxCycleDay: number,
): TimingPrior {
  const meanLutealLength = getExpectedValue(lutealLength);
  const { center, scale } = fitFollicularLength(history, meanLutealLength);
  const follicularLength = createDistribution(
    1,
    maxCycleDay + lutealLength.length,
    (length) => getStudentWeight(Math.log(length) - center, scale) / length,
  );
  return Array.from({ length: maxCycleDay + 1 }, (_, cycleDay) => {
    if (cycleDay < MIN_OVULATION_CYCLE_DAY) return [];
    return lutealLength.map((probability, length) => {
      const shift = PHASE_COMPENSATION * (length - meanLutealLength);
      return probability * interpolateProbability(follicularLength, cycleDay + shift);
    });
  });
}
