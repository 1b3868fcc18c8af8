import { clampValue } from '../math/clamp';
import { getExpectedValue, getStudentWeight, sumValues, type Distribution } from './distribution';

export const MIN_OVULATION_CYCLE_DAY = 6;

// The follicular phase varies in proportion to its length, so these scales are log ratios.

const REGULAR_SCALE = 0.1;
const IRREGULAR_SCALE = 0.21;

/** Long cycles vary more: between these lengths the prior scale moves from regular to irregular. */
const REGULAR_SCALE_CYCLE_LENGTH = 30;
const IRREGULAR_SCALE_CYCLE_LENGTH = 50;

/** Her own scale as a multiple of the prior scale, with the assumed share of women who have each. */
const SCALE_CANDIDATES = [
  { multiple: 0.8, share: 0.45 },
  { multiple: 1.1, share: 0.4 },
  { multiple: 1.6, share: 0.1 },
  { multiple: 2.5, share: 0.05 },
];

/** The length expected before her first learned cycle counts as this many cycles. */
const INITIAL_LENGTH_WEIGHT = 2;

/** The commonest length. Unless her cycles are long or irregular, it counts as one of her own. */
const TYPICAL_CYCLE_LENGTH = 28;

/** A deviation is capped at this many scales, so that one odd cycle barely moves the centre. */
const MAX_DEVIATION_SCALES = 2.5;

/** Within one woman, a day more of luteal phase goes with this much less of follicular phase. */
const PHASE_COMPENSATION = 0.55;

interface CycleLengthHistory {
  /** The length that was expected of the first of `cycleLengths`, such as the one she typed. */
  initialCycleLength: number;
  cycleLengths: number[];
  expectedCycleLength: number;
  /** She described her cycles as longer or irregular. */
  isIrregular: boolean;
}

/** Returns the joint weight of one ovulation day with each luteal length, which is the index. */
export type TimingPrior = (ovulationCycleDay: number) => readonly number[];

/** From 0 for cycles of an ordinary length to 1 for long ones or ones that she calls irregular. */
function getIrregularity({ isIrregular, expectedCycleLength }: CycleLengthHistory): number {
  if (isIrregular) return 1;
  const excessLength = expectedCycleLength - REGULAR_SCALE_CYCLE_LENGTH;
  return clampValue(
    excessLength / (IRREGULAR_SCALE_CYCLE_LENGTH - REGULAR_SCALE_CYCLE_LENGTH),
    0,
    1,
  );
}

/** The posterior mean of her scale, given how far each of her cycles fell from their median. */
function estimateScale(deviations: number[], irregularity: number): number {
  const priorScale = REGULAR_SCALE + irregularity * (IRREGULAR_SCALE - REGULAR_SCALE);
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { multiple, share } of SCALE_CANDIDATES) {
    const scale = multiple * priorScale;
    // The extra factor of `scale` gives back the degree of freedom that the median took.
    let weight = share * scale;
    for (const deviation of deviations) weight *= getStudentWeight(deviation, scale) / scale;
    weightedSum += weight * scale;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/** Estimates the centre and scale of her log follicular length. */
function fitFollicularLength(history: CycleLengthHistory, meanLutealLength: number) {
  const toLogLength = (cycleLength: number) =>
    Math.log(Math.max(cycleLength - meanLutealLength, MIN_OVULATION_CYCLE_DAY));
  const median = toLogLength(history.expectedCycleLength);
  const getDeviation = (cycleLength: number) => toLogLength(cycleLength) - median;
  const { initialCycleLength, cycleLengths } = history;
  const irregularity = getIrregularity(history);
  const scale = estimateScale(
    [initialCycleLength, ...cycleLengths].map(getDeviation),
    irregularity,
  );

  const samples = [
    ...cycleLengths.map((length) => ({ length, weight: 1 })),
    { length: initialCycleLength, weight: INITIAL_LENGTH_WEIGHT },
    { length: TYPICAL_CYCLE_LENGTH, weight: 1 - irregularity },
  ];
  const limit = MAX_DEVIATION_SCALES * scale;
  const weightedSum = sumValues(
    samples.map(({ length, weight }) => weight * clampValue(getDeviation(length), -limit, limit)),
  );
  const totalWeight = sumValues(samples.map(({ weight }) => weight));
  return {
    center: median + weightedSum / totalWeight,
    // The centre is itself uncertain while there are few cycles.
    scale: scale * Math.sqrt(1 + 1 / totalWeight),
  };
}

/** The timing of one cycle, judged from her earlier cycles alone. */
export function createTimingPrior(
  history: CycleLengthHistory,
  lutealLength: Distribution,
): TimingPrior {
  const meanLutealLength = getExpectedValue(lutealLength);
  const { center, scale } = fitFollicularLength(history, meanLutealLength);
  const computeWeights = (cycleDay: number) =>
    lutealLength.map((probability, length) => {
      const follicularLength = cycleDay + PHASE_COMPENSATION * (length - meanLutealLength);
      if (cycleDay < MIN_OVULATION_CYCLE_DAY || follicularLength < 1) return 0;
      const density = getStudentWeight(Math.log(follicularLength) - center, scale);
      return (probability * density) / follicularLength;
    });
  // Every morning of the cycle reads the same days again.
  const weightsByDay: number[][] = [];
  return (cycleDay) => (weightsByDay[cycleDay] ??= computeWeights(cycleDay));
}
