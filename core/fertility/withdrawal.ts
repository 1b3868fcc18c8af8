import { getRiseProbability } from '../forecast/forecast';
import { isAtLeast } from '../nights/thresholds';
import { CONFIRMING_PROBABILITY, type WarmNights } from './confirmation';
import type { Morning } from './morning';

/** A night has fallen back when it is under half of the rise that confirms. */
const FALLEN_BACK_BELOW_C = 0.1;

/** One cool night is common after ovulation, so it takes two in a row. */
const COOL_NIGHT_COUNT = 2;

/** A fall later than this after the third warm night is the approach of her period. */
const MAX_DAYS_TO_FALL = 5;

/** On noisy nights, a rise less likely than this is withdrawn even without two cool nights. */
const WITHDRAWING_PROBABILITY = 0.5;

export function isTemperatureAtBaseline({ temperatures }: Morning): boolean {
  return temperatures
    .slice(-COOL_NIGHT_COUNT)
    .every(({ skinTempC, baselineC }) => !isAtLeast(skinTempC - baselineC, FALLEN_BACK_BELOW_C));
}

/** Whether the temperature fell back within days of `warmNights`, as it does after a fever. */
export function isConfirmationWithdrawn(
  morning: Morning,
  [, , thirdWarmNight]: WarmNights,
): boolean {
  const hasFallenBack =
    morning.day - thirdWarmNight <= MAX_DAYS_TO_FALL && isTemperatureAtBaseline(morning);
  if (morning.isSteady) return hasFallenBack;
  const requiredProbability = hasFallenBack ? CONFIRMING_PROBABILITY : WITHDRAWING_PROBABILITY;
  return getRiseProbability(morning.forecast, morning.day) < requiredProbability;
}
