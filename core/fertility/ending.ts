import {
  findRecentSurge,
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

/** Without signs, a reopened window lasts only while today is this likely to be fertile. */
const SUSTAINING_PROBABILITY = 0.4;

export function isOvulationPast(morning: Morning): boolean {
  const { day, forecast } = morning;
  if (!morning.isSteady) return getOvulatedProbability(forecast) >= ENDING_PROBABILITY;
  const riseProbability = getRiseProbability(forecast, day - WARM_NIGHT_SPAN_DAYS);
  return riseProbability >= STEADY_ENDING_PROBABILITY;
}

/**
 * Whether a window that last opened on `openingDay` ends this morning without a confirmation. On
 * steady nights a reopened one lasts only as long as its signs, or stray nights would keep a long
 * cycle Fertile for months.
 */
export function hasWindowEnded(morning: Morning, openingDay: Day, isReopened: boolean): boolean {
  if (areNightsMissing(morning)) return false;
  const { day, forecast, firstSignalDay } = morning;
  if (findRecentSurge(forecast) !== null && !isOvulationPast(morning)) return false;
  const isOverlong = day - openingDay >= MAX_OPEN_DAYS;
  const fertileProbability = getFertileProbability(forecast);
  if (!morning.isSteady)
    return isOverlong || fertileProbability < LAPSING_PROBABILITY || isOvulationPast(morning);

  if (listCurrentWarmNights(morning, openingDay).length > 0) return false;
  if (isReopened && firstSignalDay === null && fertileProbability < SUSTAINING_PROBABILITY)
    return true;
  return isOverlong || (isOvulationPast(morning) && !isTemperatureAtBaseline(morning));
}
