import { roundDecimal } from '../math/decimal';
import type { Measurements } from './night-record';

const FULL_SLEEP_MINUTES = 480;
const DURATION_WEIGHT = 60;
const DEEP_AND_REM_WEIGHT = 80;
const MAX_SCORE = 100;

/** Returns 0 to 100. Null without sleep, or when a phase is absent, which must not read as zero. */
export function getSleepScore({ sleepMinutes, deepMin, remMin }: Measurements): number | null {
  if (!sleepMinutes || deepMin === undefined || remMin === undefined) return null;
  const durationPoints = Math.min(1, sleepMinutes / FULL_SLEEP_MINUTES) * DURATION_WEIGHT;
  const phasePoints = ((deepMin + remMin) / sleepMinutes) * DEEP_AND_REM_WEIGHT;
  return roundDecimal(Math.min(MAX_SCORE, durationPoints + phasePoints), 0);
}
