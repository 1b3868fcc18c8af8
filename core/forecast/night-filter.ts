import type { NightReading } from './night-reading';
import {
  getLogLikelihood,
  getNightNoise,
  getNightWeight,
  getSquaredDistance,
  updateNoise,
  type NoiseModel,
} from './noise';
import { getRiseShape, TRANSITION_DAYS } from './rise';
import { addScaledVector, createVector, type Vector } from './vector';

// Level variances are multiples of her noise covariance, which makes the Kalman gain a scalar.

/** Her follicular level drifts with season and fitness by this variance a day. */
const LEVEL_DRIFT_PER_DAY = 0.005;

/** The level variance before the first night on a bracelet. */
const UNKNOWN_LEVEL_VARIANCE = 1000;

/** Consecutive nights are correlated, so each counts as less than one independent observation. */
const NIGHT_EVIDENCE_WEIGHT = 0.55;

/** A night this far from even the best hypothesis, as in a fever, favours none of them. */
const OUTLIER_SQUARED_DISTANCE = 25;

/** What the nights so far imply if ovulation falls on one particular day. */
export interface Hypothesis {
  /** Infinity stands for a cycle without a rise. */
  ovulationCycleDay: number;
  /** Her follicular level. A signal that has never been measured is NaN. */
  level: Vector;
  logLikelihood: number;
}

/** What is known about her nights, apart from the timing of this cycle. */
export interface NightModel {
  /** Her own mid-luteal change of each signal. */
  rise: Vector;
  noise: NoiseModel;
  levelVariance: number;
  lastReading: NightReading | null;
}

/** One robust Kalman filter of her level for each hypothesis. */
export interface NightFilter {
  model: NightModel;
  noRise: Hypothesis;
  /**
   * One for each cycle day from `firstCycleDay` on. A day whose rise has not begun is absent,
   * because it explains the nights so far exactly as `noRise` does.
   */
  hypotheses: Hypothesis[];
  firstCycleDay: number;
}

export function createNightFilter(
  model: NightModel,
  level: Vector,
  firstCycleDay: number,
): NightFilter {
  const noRise = { ovulationCycleDay: Infinity, level, logLikelihood: 0 };
  return { model, noRise, hypotheses: [], firstCycleDay };
}

export function getHypothesis(filter: NightFilter, ovulationCycleDay: number): Hypothesis {
  return filter.hypotheses[ovulationCycleDay - filter.firstCycleDay] ?? filter.noRise;
}

export function findBestHypothesis({ noRise, hypotheses }: NightFilter): Hypothesis {
  return hypotheses.reduce(
    (best, next) => (next.logLikelihood > best.logLikelihood ? next : best),
    noRise,
  );
}

function listActiveHypotheses(filter: NightFilter, cycleDay: number): Hypothesis[] {
  const hypotheses = [...filter.hypotheses];
  for (
    let day = filter.firstCycleDay + hypotheses.length;
    day <= cycleDay + TRANSITION_DAYS;
    day++
  ) {
    hypotheses.push({ ...filter.noRise, ovulationCycleDay: day });
  }
  return hypotheses;
}

function getLevelVariance(
  { levelVariance, lastReading }: NightModel,
  reading: NightReading,
): number {
  if (lastReading?.deviceId !== reading.deviceId) return UNKNOWN_LEVEL_VARIANCE;
  return levelVariance + LEVEL_DRIFT_PER_DAY * (reading.day - lastReading.day);
}

/** The reading minus its expected value, with 0 in place of NaN for an absent signal. */
export function getResidual(reading: NightReading, hypothesis: Hypothesis, rise: Vector): Vector {
  const { signals } = reading;
  const { level } = hypothesis;
  const shape = getRiseShape(reading.cycleDay - hypothesis.ovulationCycleDay);
  return [
    signals[0] - level[0] - rise[0] * shape[0] || 0,
    signals[1] - level[1] - rise[1] * shape[1] || 0,
    signals[2] - level[2] - rise[2] * shape[2] || 0,
    signals[3] - level[3] - rise[3] * shape[3] || 0,
  ];
}

function initializeLevel(level: Vector, signals: Vector): Vector {
  if (!level.includes(NaN)) return level;
  return createVector((signal) => (Number.isNaN(level[signal]) ? signals[signal] : level[signal]));
}

export function addNight(filter: NightFilter, reading: NightReading): NightFilter {
  const { rise, noise } = filter.model;
  const nightNoise = getNightNoise(noise, reading.signals);
  const levelVariance = getLevelVariance(filter.model, reading);
  const residualVariance = 1 + levelVariance;
  const getDistance = (residual: Vector) =>
    getSquaredDistance(nightNoise, residual) / residualVariance;

  const bestResidual = getResidual(reading, findBestHypothesis(filter), rise);
  const bestDistance = getDistance(bestResidual);
  const evidenceWeight = bestDistance > OUTLIER_SQUARED_DISTANCE ? 0 : NIGHT_EVIDENCE_WEIGHT;

  function updateHypothesis(hypothesis: Hypothesis): Hypothesis {
    const residual = getResidual(reading, hypothesis, rise);
    const distance = getDistance(residual);
    const gain = levelVariance / (levelVariance + 1 / getNightWeight(nightNoise, distance));
    return {
      ovulationCycleDay: hypothesis.ovulationCycleDay,
      level: addScaledVector(initializeLevel(hypothesis.level, reading.signals), residual, gain),
      logLikelihood:
        hypothesis.logLikelihood + evidenceWeight * getLogLikelihood(nightNoise, distance),
    };
  }

  const noiseWeight = getNightWeight(nightNoise, bestDistance) / residualVariance;
  return {
    model: {
      rise,
      noise: updateNoise(noise, bestResidual, noiseWeight),
      levelVariance: levelVariance / residualVariance,
      lastReading: reading,
    },
    noRise: updateHypothesis(filter.noRise),
    hypotheses: listActiveHypotheses(filter, reading.cycleDay).map(updateHypothesis),
    firstCycleDay: filter.firstCycleDay,
  };
}
