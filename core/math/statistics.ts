/** Null for an empty list. */
export function getMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Null for an empty list. */
export function getMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return getMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** Negative when `value` is below `baseline`. */
export function getPercentChange(value: number, baseline: number): number {
  return ((value - baseline) / baseline) * 100;
}
