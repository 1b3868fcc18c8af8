import { createVector, ZERO_VECTOR, type Vector } from './vector';

/**
 * The mid-luteal change of each signal in a typical woman. Temperature (°C) and pulse (bpm) are
 * published means. HRV (log ratio) and breathing (rpm) are assumed.
 */
export const TYPICAL_RISE: Vector = [0.33, 3.8, -0.1, 0.3];

/** The standard deviation of that change between women. */
export const RISE_SPREAD: Vector = [0.12, 1.5, 0.06, 0.25];

/**
 * The day, counted from ovulation, on which each signal is halfway through its change. Published
 * pulse has made half of its change inside the window; the others follow progesterone.
 */
const MIDPOINT_OFFSETS: Vector = [1.5, -2.5, 1.5, 1.5];

/** The logistic scale of each change, in days. Temperature steps up, while pulse climbs slowly. */
const TRANSITION_SCALES: Vector = [0.9, 2, 2, 2];

/** Further than this from ovulation, a signal is at its follicular or its luteal level. */
export const TRANSITION_DAYS = 8;

const SHAPES = Array.from({ length: 2 * TRANSITION_DAYS + 1 }, (_, index) =>
  createVector((signal) => {
    const daysPastMidpoint = index - TRANSITION_DAYS - MIDPOINT_OFFSETS[signal];
    return 1 / (1 + Math.exp(-daysPastMidpoint / TRANSITION_SCALES[signal]));
  }),
);

/** The share of its full change, from 0 to 1, that each signal shows on a night. */
export function getRiseShape(daysAfterOvulation: number): Vector {
  if (daysAfterOvulation < -TRANSITION_DAYS) return ZERO_VECTOR;
  return SHAPES[Math.min(daysAfterOvulation, TRANSITION_DAYS) + TRANSITION_DAYS] ?? ZERO_VECTOR;
}
