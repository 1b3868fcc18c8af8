/** Far below any sensor's resolution and far above double-precision rounding error. */
const TOLERANCE = 1e-9;

/** Compares as decimal arithmetic would: 35.3 - 35.1 is 0.19999999999999574 in floating point. */
export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold - TOLERANCE;
}

export function isAtMost(value: number, threshold: number): boolean {
  return value <= threshold + TOLERANCE;
}

/** Rounds half away from zero as decimal arithmetic would, and never returns negative zero. */
export function roundDecimal(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const magnitude = Math.round((Math.abs(value) + TOLERANCE) * scale) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
