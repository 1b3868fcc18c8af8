import {
  getFertileProbability,
  getOvulatedProbability,
  getRiseProbability,
} from '../forecast/forecast';
import type { Day } from '../time/day';
import { listCurrentWarmNights, WARM_NIGHT_SPAN_DAYS } from './confirmation';
import { areNightsMissing } from './missed-nights';
import type { Morning } from './morning';
import { isTemperatureAtBaseline } from './withdrawal';

/** With her nights worn and no sign either way, the window stays open for at most this long. */
export const MAX_OPEN_DAYS = 14;

/** On noisy nights the window ends once ovulation is this likely to be behind her. */
const ENDING_PROBABILITY = 0.6;

/** On steady nights the warm nights get their five dates first, and a rise must be this sure. */
const STEADY_ENDING_PROBABILITY = 0.9;

/** On noisy nights an opening was mistaken once today is less likely than this to be fertile. */
const LAPSING_PROBABILITY = 0.17;

export function isOvulationPast(morning: Morning): boolean {
  const { day, forecast } = morning;
  if (!morning.isSteady) return getOvulatedProbability(forecast) >= ENDING_PROBABILITY;
  const riseProbability = getRiseProbability(forecast, day - WARM_NIGHT_SPAN_DAYS);
  return riseProbability >= STEADY_ENDING_PROBABILITY;
}

/** Whether a window that opened on `openingDay` ends this morning without a confirmation. */
export function hasWindowEnded(morning: Morning, openingDay: Day): boolean {
  if (areNightsMissing(morning)) return false;
  const isOverlong = morning.day - openingDay >= MAX_OPEN_DAYS;
  if (morning.isSteady) {
    if (listCurrentWarmNights(morning, openingDay).length > 0) return false;
    return isOverlong || (isOvulationPast(morning) && !isTemperatureAtBaseline(morning));
  }
  return (
    isOverlong ||
    isOvulationPast(morning) ||
    getFertileProbability(morning.forecast) < LAPSING_PROBABILITY
  );
}
