import {
  addOuterProduct,
  createMatrix,
  createVector,
  getDotProduct,
  multiplyByVector,
  SIGNAL_INDICES,
  type Matrix,
  type Vector,
} from './vector';

/** Nights follow a Student-t distribution, so one fever or late drink cannot decide a cycle. */
const DEGREES_OF_FREEDOM = 6;

/** The night-to-night standard deviation of each signal that is independent of the others. */
const TYPICAL_INDEPENDENT_NOISE: Vector = [0.25, 2, 0.1, 0.45];

/** A restless night moves all four signals together, by this much for one standard deviation. */
const TYPICAL_SHARED_NOISE: Vector = [0.05, 1.8, -0.07, 0.22];

/** The typical noise counts as this many of her own nights. */
const PRIOR_NIGHT_COUNT = 20;

/** Her night-to-night noise. Keeping the covariance inverted avoids any matrix inversion. */
export interface NoiseModel {
  precision: Matrix;
  nightCount: number;
}

/** Adds `weight × vector × vectorᵀ` to the covariance, by the Sherman–Morrison formula. */
function addCovariance(precision: Matrix, vector: Vector, weight: number): Matrix {
  const projected = multiplyByVector(precision, vector);
  return addOuterProduct(
    precision,
    projected,
    -weight / (1 + weight * getDotProduct(vector, projected)),
  );
}

export const TYPICAL_NOISE: NoiseModel = {
  precision: addCovariance(
    createMatrix((row) =>
      createVector((column) => (row === column ? TYPICAL_INDEPENDENT_NOISE[row] ** -2 : 0)),
    ),
    TYPICAL_SHARED_NOISE,
    1,
  ),
  nightCount: PRIOR_NIGHT_COUNT,
};

/** The noise of the signals that one night measured. */
interface NightNoise {
  precision: Matrix;
  signalCount: number;
}

/** Marginalizes out the signals that are NaN, so that an absent measurement casts no vote. */
export function getNightNoise(noise: NoiseModel, signals: Vector): NightNoise {
  const absentSignals = SIGNAL_INDICES.filter((signal) => Number.isNaN(signals[signal]));
  return {
    precision: absentSignals.reduce(
      (precision, signal) =>
        addOuterProduct(precision, precision[signal], -1 / precision[signal][signal]),
      noise.precision,
    ),
    signalCount: SIGNAL_INDICES.length - absentSignals.length,
  };
}

/** The squared Mahalanobis distance. */
export function getSquaredDistance({ precision }: NightNoise, residual: Vector): number {
  return getDotProduct(residual, multiplyByVector(precision, residual));
}

export function getLogLikelihood({ signalCount }: NightNoise, squaredDistance: number): number {
  return (
    (-(DEGREES_OF_FREEDOM + signalCount) / 2) * Math.log1p(squaredDistance / DEGREES_OF_FREEDOM)
  );
}

/** About 1 for an ordinary night and near 0 for an outlier. */
export function getNightWeight({ signalCount }: NightNoise, squaredDistance: number): number {
  return (DEGREES_OF_FREEDOM + signalCount) / (DEGREES_OF_FREEDOM + squaredDistance);
}

/** Averages one night's residual into the covariance. */
export function updateNoise(noise: NoiseModel, residual: Vector, weight: number): NoiseModel {
  const precision = addCovariance(noise.precision, residual, weight / noise.nightCount);
  const nightCount = noise.nightCount + 1;
  const scale = nightCount / noise.nightCount;
  return {
    precision: createMatrix((row) => createVector((column) => precision[row][column] * scale)),
    nightCount,
  };
}
