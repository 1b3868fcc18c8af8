import { getRiseProbability } from '../forecast/forecast';
import { isAtLeast } from '../nights/thresholds';
import type { WarmNights } from './confirmation';
import type { Morning, TemperatureNight } from './mornings';

/** A night has fallen back when it is under half of the rise that confirms. */
const FALLEN_BACK_BELOW_C = 0.1;

/** One cool night is common after ovulation, so it takes two in a row. */
const COOL_NIGHT_COUNT = 2;

/** A fall that begins later than this after the third warm night is the approach of her period. */
const MAX_DAYS_TO_FALL = 4;

/** The forecast agrees with a withdrawal when the rise has become less likely than this. */
const WITHDRAWING_PROBABILITY = 0.5;

function isCoolNight({ skinTempC, baselineC }: TemperatureNight): boolean {
  return !isAtLeast(skinTempC - baselineC, FALLEN_BACK_BELOW_C);
}

/** Whether the temperature fell back within days of `warmNights`, as it does after a fever. */
export function isConfirmationWithdrawn(morning: Morning, warmNights: WarmNights): boolean {
  if (!morning.isSteady)
    return getRiseProbability(morning.forecast, morning.day) < WITHDRAWING_PROBABILITY;
  const latestNights = morning.temperatures.slice(-COOL_NIGHT_COUNT);
  return (
    latestNights.every(isCoolNight) &&
    latestNights.some((night) => night.day - warmNights[2] <= MAX_DAYS_TO_FALL)
  );
}
