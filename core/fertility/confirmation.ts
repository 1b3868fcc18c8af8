import {
  getOvulatedProbability,
  getOvulationRange,
  getRiseProbability,
} from '../forecast/forecast';
import type { Day } from '../time/day';
import type { Morning, TemperatureNight } from './morning';
import { meetsThreshold, TEMPERATURE_THRESHOLD } from './signals';

export const WARM_NIGHT_COUNT = 3;

/** The warm nights are consecutive among usable nights and lie within this many dates. */
export const WARM_NIGHT_SPAN_DAYS = 5;

/** On noisy nights the forecast must be this sure that the cycle has had a rise. */
export const CONFIRMING_RISE_PROBABILITY = 0.86;

/** Confirming before ovulation is the costly error, so it must be surer still that it is past. */
const CONFIRMING_OVULATED_PROBABILITY = 0.985;

export type WarmNights = [first: Day, second: Day, third: Day];

export function isWarmNight({ skinTempC, baselineC }: TemperatureNight): boolean {
  return meetsThreshold(TEMPERATURE_THRESHOLD, skinTempC, baselineC);
}

/** The unbroken run of warm nights that ends with her latest night, from `firstDay` on. */
export function listCurrentWarmNights({ temperatures }: Morning, firstDay: Day): Day[] {
  const lastBreakIndex = temperatures.findLastIndex(
    (night) => night.day < firstDay || !isWarmNight(night),
  );
  return temperatures.slice(lastBreakIndex + 1).map((night) => night.day);
}

function findLatestWarmNights({ temperatures }: Morning, firstDay: Day): WarmNights | null {
  let latest: WarmNights | null = null;
  let run: Day[] = [];
  for (const night of temperatures) {
    if (night.day < firstDay) continue;
    run = isWarmNight(night) ? [...run, night.day].slice(-WARM_NIGHT_COUNT) : [];
    const [first, second, third] = run;
    if (first === undefined || second === undefined || third === undefined) continue;
    if (third - first < WARM_NIGHT_SPAN_DAYS) latest = [first, second, third];
  }
  return latest;
}

/** The three warm nights, none before `firstDay`, that confirm the end of the window. */
export function findConfirmation(morning: Morning, firstDay: Day): WarmNights | null {
  if (morning.isSteady) return findLatestWarmNights(morning, firstDay);
  const { day, forecast } = morning;
  const isForecastSure =
    getRiseProbability(forecast, day) >= CONFIRMING_RISE_PROBABILITY &&
    getOvulatedProbability(forecast) >= CONFIRMING_OVULATED_PROBABILITY;
  if (!isForecastSure) return null;
  // Warm nights from before ovulation, such as a fever's, are no evidence of it.
  return findLatestWarmNights(morning, Math.max(firstDay, getOvulationRange(forecast).first));
}
