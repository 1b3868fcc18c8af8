import { getRiseProbability } from '../forecast/forecast';
import type { Day } from '../time/day';
import type { Morning, TemperatureNight } from './morning';
import { meetsThreshold, TEMPERATURE_THRESHOLD } from './signals';

export const WARM_NIGHT_COUNT = 3;

/** The warm nights are consecutive among usable nights and lie within this many dates. */
export const WARM_NIGHT_SPAN_DAYS = 5;

/** Confirming before ovulation is the costly error, so the forecast must be this sure of a rise. */
export const CONFIRMING_PROBABILITY = 0.84;

export type WarmNights = [first: Day, second: Day, third: Day];

function isWarmNight({ skinTempC, baselineC }: TemperatureNight): boolean {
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
  const warmNights = findLatestWarmNights(morning, firstDay);
  if (!warmNights || morning.isSteady) return warmNights;
  return getRiseProbability(morning.forecast, warmNights[0]) >= CONFIRMING_PROBABILITY
    ? warmNights
    : null;
}
