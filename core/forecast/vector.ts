/** One number for each signal: skin temperature, pulse, log HRV and breathing rate. */
export type Vector = readonly [number, number, number, number];

export type Matrix = readonly [Vector, Vector, Vector, Vector];

export type SignalIndex = 0 | 1 | 2 | 3;

export const SIGNAL_INDICES: readonly SignalIndex[] = [0, 1, 2, 3];

export const ZERO_VECTOR: Vector = [0, 0, 0, 0];

export function createVector(getValue: (signal: SignalIndex) => number): Vector {
  return [getValue(0), getValue(1), getValue(2), getValue(3)];
}

export function createMatrix(getRow: (signal: SignalIndex) => Vector): Matrix {
  return [getRow(0), getRow(1), getRow(2), getRow(3)];
}

// The next three run in the innermost loop. They are unrolled because Hermes has no JIT.

export function getDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2] + left[3] * right[3];
}

/** Returns `base + scale × addend`. */
export function addScaledVector(base: Vector, addend: Vector, scale: number): Vector {
  return [
    base[0] + scale * addend[0],
    base[1] + scale * addend[1],
    base[2] + scale * addend[2],
    base[3] + scale * addend[3],
  ];
}

export function multiplyByVector(matrix: Matrix, vector: Vector): Vector {
  return [
    getDotProduct(matrix[0], vector),
    getDotProduct(matrix[1], vector),
    getDotProduct(matrix[2], vector),
    getDotProduct(matrix[3], vector),
  ];
}

/** Returns `matrix + scale × vector × vectorᵀ`. */
export function addOuterProduct(matrix: Matrix, vector: Vector, scale: number): Matrix {
  return createMatrix((row) => addScaledVector(matrix[row], vector, scale * vector[row]));
}
