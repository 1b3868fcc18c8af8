import { isAtLeast, isAtMost } from '../math/decimal';
import { getPercentChange } from '../math/statistics';

export type StressLevel = 'low' | 'medium' | 'high';

/** Both bounds are inclusive. */
export const MEDIUM_STRESS_DROP_PERCENT = { min: 10, max: 25 };

/** Zero when `hrvMs` is at or above `baselineHrvMs`. */
export function getHrvDropPercent(hrvMs: number, baselineHrvMs: number): number {
  return Math.max(0, -getPercentChange(hrvMs, baselineHrvMs));
}

export function getStressLevel(hrvDropPercent: number): StressLevel {
  if (!isAtLeast(hrvDropPercent, MEDIUM_STRESS_DROP_PERCENT.min)) return 'low';
  return isAtMost(hrvDropPercent, MEDIUM_STRESS_DROP_PERCENT.max) ? 'medium' : 'high';
}
