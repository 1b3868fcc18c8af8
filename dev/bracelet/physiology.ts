export type HormonalState =
  | {
      kind: 'cycle';
      cycleDay: number;
      /** Null for a cycle without ovulation. */
      ovulationCycleDay: number | null;
      cycleLength: number;
    }
  | { kind: 'pregnant'; week: number };

/** Changes from the early follicular level. A ratio of 0.05 is a rise of 5%. */
export interface HormonalEffect {
  skinTempC: number;
  pulseBpm: number;
  breathingRpm: number;
  hrvRatio: number;
  perfusionRatio: number;
  bioImpedanceRatio: number;
  awakeMin: number;
}

/** Each curve has one value for each position, and is linear between positions. */
type EffectCurves = Record<keyof HormonalEffect, number[]>;

/**
 * The pulse rises (2.1 and 3.8 bpm) follow Shilaih and others, 2017, and the early luteal
 * temperature rise (0.33 °C) Shilaih and others, 2018. Every other value is an assumption.
 * Positions: the day before the fertile window, its first day, ovulation, the day after,
 * mid-luteal, three days before the cycle ends, and its last day.
 */
const OVULATORY_CURVES: EffectCurves = {
  skinTempC: [0, 0, -0.04, 0.33, 0.4, 0.36, 0.22],
  pulseBpm: [0, 2.1, 2.1, 2.6, 3.8, 3.4, 2],
  breathingRpm: [0, 0.1, 0.2, 0.3, 0.5, 0.6, 0.4],
  hrvRatio: [0, -0.06, -0.07, -0.08, -0.11, -0.13, -0.13],
  perfusionRatio: [0, -0.03, -0.06, -0.03, 0.04, 0.04, 0.02],
  bioImpedanceRatio: [0, -0.01, -0.02, -0.02, -0.03, -0.035, -0.03],
  awakeMin: [0, 0, 0, 1, 3, 6, 8],
};

const PREGNANCY_WEEKS = [2, 4, 8, 13, 20, 32, 40];

/** Assumed values at PREGNANCY_WEEKS. */
const PREGNANCY_CURVES: EffectCurves = {
  skinTempC: [0, 0.38, 0.45, 0.33, 0.15, 0, -0.05],
  pulseBpm: [0, 3.8, 5, 6, 9, 13, 11],
  breathingRpm: [0, 0.5, 0.7, 0.7, 0.8, 1.1, 1.1],
  hrvRatio: [0, -0.11, -0.14, -0.17, -0.26, -0.38, -0.33],
  perfusionRatio: [0, 0.04, 0.08, 0.13, 0.2, 0.26, 0.26],
  bioImpedanceRatio: [0, -0.03, -0.04, -0.05, -0.08, -0.12, -0.15],
  awakeMin: [0, 3, 10, 10, 12, 28, 42],
};

/** Holds the first and last values outside the range of `positions`. */
function interpolateCurve(values: number[], positions: number[], position: number): number {
  const points = positions.map((x, index) => ({ x, y: values[index] ?? 0 }));
  const before = points.findLast(({ x }) => x <= position);
  const after = points.find(({ x }) => x > position);
  if (!before || !after) return (before ?? after)?.y ?? 0;
  return before.y + ((after.y - before.y) * (position - before.x)) / (after.x - before.x);
}

function sampleCurves(curves: EffectCurves, positions: number[], position: number): HormonalEffect {
  const sampleCurve = (values: number[]) => interpolateCurve(values, positions, position);
  return {
    skinTempC: sampleCurve(curves.skinTempC),
    pulseBpm: sampleCurve(curves.pulseBpm),
    breathingRpm: sampleCurve(curves.breathingRpm),
    hrvRatio: sampleCurve(curves.hrvRatio),
    perfusionRatio: sampleCurve(curves.perfusionRatio),
    bioImpedanceRatio: sampleCurve(curves.bioImpedanceRatio),
    awakeMin: sampleCurve(curves.awakeMin),
  };
}

/** Returns the cycle days at which OVULATORY_CURVES apply: none without ovulation. */
function listCyclePositions(ovulationDay: number | null, cycleLength: number): number[] {
  if (ovulationDay === null) return [];
  const lastDay = Math.max(cycleLength, ovulationDay + 7);
  const midLutealDay = (ovulationDay + lastDay) / 2;
  const aroundOvulation = [-6, -5, 0, 1].map((offset) => ovulationDay + offset);
  return [...aroundOvulation, midLutealDay, lastDay - 3, lastDay];
}

export function getHormonalEffect(state: HormonalState): HormonalEffect {
  if (state.kind === 'pregnant') return sampleCurves(PREGNANCY_CURVES, PREGNANCY_WEEKS, state.week);
  const positions = listCyclePositions(state.ovulationCycleDay, state.cycleLength);
  return sampleCurves(OVULATORY_CURVES, positions, state.cycleDay);
}
