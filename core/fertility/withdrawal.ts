import { getRiseProbability } from '../forecast/forecast';
import { isAtLeast } from '../math/decimal';
import { CONFIRMING_RISE_PROBABILITY, type WarmNights } from './confirmation';
import type { Morning } from './morning';

/** A night has fallen back when it is under half of the rise that confirms. */
const FALLEN_BACK_BELOW_C = 0.1;

/** One cool night is common after ovulation, so it takes two in a row. */
const COOL_NIGHT_COUNT = 2;

/** A fall later than this after the third warm night may be the approach of her period. */
const MAX_DAYS_TO_FALL = 5;

/** A period would have begun within this many cool nights, so such a fall counts however late. */
const LASTING_FALL_NIGHT_COUNT = 5;

/** On noisy nights, a rise less likely than this is withdrawn even without two cool nights. */
const WITHDRAWING_PROBABILITY = 0.75;

export function isTemperatureAtBaseline(
  { temperatures }: Morning,
  nightCount = COOL_NIGHT_COUNT,
): boolean {
  return temperatures
    .slice(-nightCount)
    .every(({ skinTempC, baselineC }) => !isAtLeast(skinTempC - baselineC, FALLEN_BACK_BELOW_C));
}

/** Whether the temperature fell back after the warm nights, as it does after a fever. */
export function isConfirmationWithdrawn(
  morning: Morning,
  [, , thirdWarmNight]: WarmNights,
): boolean {
  const coolNightCount =
    morning.day - thirdWarmNight <= MAX_DAYS_TO_FALL ? COOL_NIGHT_COUNT : LASTING_FALL_NIGHT_COUNT;
  const hasFallenBack = isTemperatureAtBaseline(morning, coolNightCount);
  if (morning.isSteady) return hasFallenBack;
  const requiredProbability = hasFallenBack ? CONFIRMING_RISE_PROBABILITY : WITHDRAWING_PROBABILITY;
  return getRiseProbability(morning.forecast, morning.day) < requiredProbability;
}
