import { getOvulatedProbability, getRiseProbability } from '../forecast/forecast';
import type { Day } from '../time/day';
import { listCurrentWarmNights, WARM_NIGHT_SPAN_DAYS } from './confirmation';
import { listMissedNights } from './missed-nights';
import type { Morning } from './mornings';

/** With her nights worn and no sign either way, the window stays open for at most this long. */
export const MAX_OPEN_DAYS = 14;

/** On noisy nights the window ends once ovulation is this likely to be behind her. */
const ENDING_PROBABILITY = 0.62;

/** On steady nights only a clear rise that stays too small to confirm ends the window early. */
const STEADY_ENDING_PROBABILITY = 0.9;

/** Whether a window that opened on `openingDay` ends this morning without a confirmation. */
export function hasWindowEnded(morning: Morning, openingDay: Day): boolean {
  const { day, forecast, isSteady } = morning;
  if (listMissedNights(morning).length > 0) return false;
  if (isSteady && listCurrentWarmNights(morning, openingDay).length > 0) return false;
  if (day - openingDay >= MAX_OPEN_DAYS) return true;
  return isSteady
    ? getRiseProbability(forecast, day - WARM_NIGHT_SPAN_DAYS) >= STEADY_ENDING_PROBABILITY
    : getOvulatedProbability(forecast) >= ENDING_PROBABILITY;
}
