import { sumValues } from './distribution';
import type { NightReading } from './night-reading';
import { getResidual, type Hypothesis, type NightModel } from './night-filter';
import { getNightNoise, getNightWeight, getSquaredDistance } from './noise';
import { getRiseShape, RISE_SPREAD, TYPICAL_RISE } from './rise';
import { createVector, SIGNAL_INDICES, type SignalIndex, type Vector } from './vector';

/** The variance of her rise from cycle to cycle, as a share of its variance between women. */
const CYCLE_VARIANCE_SHARE = 0.5;

/** A slope and its error need at least this many nights. */
const MIN_NIGHT_COUNT = 6;

/** Under this sum of squares, the nights all lie on one side of the rise. */
const MIN_SHAPE_SQUARES = 0.5;

interface Estimate {
  mean: number;
  variance: number;
}

/** Her own mid-luteal change of each signal. */
export interface RiseEstimate {
  mean: Vector;
  variance: Vector;
}

export const RISE_PRIOR: RiseEstimate = {
  mean: TYPICAL_RISE,
  variance: createVector((signal) => RISE_SPREAD[signal] ** 2),
};

interface WeightedNight {
  signals: Vector;
  shape: Vector;
  weight: number;
}

/** Regresses one signal on the shape of the rise. Null when the nights do not span any of it. */
function fitRise(allNights: WeightedNight[], signal: SignalIndex): Estimate | null {
  const nights = allNights.filter(({ signals }) => !Number.isNaN(signals[signal]));
  if (nights.length < MIN_NIGHT_COUNT) return null;
  const totalWeight = sumValues(nights.map(({ weight }) => weight));
  const meanShape =
    sumValues(nights.map(({ shape, weight }) => weight * shape[signal])) / totalWeight;
  const meanValue =
    sumValues(nights.map(({ signals, weight }) => weight * signals[signal])) / totalWeight;

  let shapeSquares = 0;
  let valueSquares = 0;
  let products = 0;
  for (const { signals, shape, weight } of nights) {
    shapeSquares += weight * (shape[signal] - meanShape) ** 2;
    valueSquares += weight * (signals[signal] - meanValue) ** 2;
    products += weight * (shape[signal] - meanShape) * (signals[signal] - meanValue);
  }
  if (shapeSquares < MIN_SHAPE_SQUARES) return null;
  const slope = products / shapeSquares;
  const residualVariance = (valueSquares - slope * products) / (nights.length - 2);
  return { mean: slope, variance: residualVariance / shapeSquares };
}

interface ClosedCycleFit {
  readings: NightReading[];
  model: NightModel;
  /** The likeliest ovulation day, given that the cycle had a rise. */
  hypothesis: Hypothesis;
  riseProbability: number;
}

export function updateRiseEstimate(estimate: RiseEstimate, cycle: ClosedCycleFit): RiseEstimate {
  const { model, hypothesis } = cycle;
  const nights = cycle.readings.map((reading) => {
    const noise = getNightNoise(model.noise, reading.signals);
    const distance = getSquaredDistance(noise, getResidual(reading, hypothesis, model.rise));
    return {
      signals: reading.signals,
      shape: getRiseShape(reading.cycleDay - hypothesis.ovulationCycleDay),
      weight: getNightWeight(noise, distance),
    };
  });

  const estimates = SIGNAL_INDICES.map((signal): Estimate => {
    const mean = estimate.mean[signal];
    const variance = estimate.variance[signal];
    const fit = fitRise(nights, signal);
    if (!fit) return { mean, variance };
    const fitVariance = fit.variance + CYCLE_VARIANCE_SHARE * RISE_PRIOR.variance[signal];
    const gain = (cycle.riseProbability * variance) / (variance + fitVariance);
    return { mean: mean + gain * (fit.mean - mean), variance: (1 - gain) * variance };
  });
  return {
    mean: createVector((signal) => estimates[signal]?.mean ?? 0),
    variance: createVector((signal) => estimates[signal]?.variance ?? 0),
  };
}
