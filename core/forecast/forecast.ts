import { isInRange, type Day, type DayRange } from '../time/day';
import {
  getCentralInterval,
  getProbabilityBetween,
  getQuantile,
  type Distribution,
} from './distribution';

/** Conception is possible on the five days before ovulation and on the day itself. */
export const FERTILE_DAYS_BEFORE_OVULATION = 5;

/** The probability with which a range holds the true day. */
const RANGE_PROBABILITY = 0.8;

/** An ovulation range longer than this, as in long or irregular cycles, cannot place a window. */
const WIDE_RANGE_DAYS = 14;

/** A shown day stays within this probability of the median, so that it does not flicker. */
const MEDIAN_TOLERANCE = 0.04;

/** Ovulation follows a surge within this many days. */
const MAX_SURGE_LEAD_DAYS = 2;

/** The posterior on one morning. The arrays are indexed by cycle day. */
export interface Forecast {
  cycleStart: Day;
  day: Day;
  ovulation: Distribution;
  /** The part of `ovulation` in which her nights show, or will show, a rise. */
  ovulationWithRise: readonly number[];
  /** The first day of the next period. */
  period: Distribution;
  /** The first positive ovulation test of her latest surge. */
  surgeDay: Day | null;
}

function toCycleDay({ cycleStart }: Forecast, day: Day): number {
  return day - cycleStart + 1;
}

/** The median, or `shownDay` while that is nearly as good. */
function getCentralDay(forecast: Forecast, distribution: Distribution, shownDay?: Day): Day {
  const getQuantileDay = (probability: number) =>
    forecast.cycleStart + getQuantile(distribution, probability) - 1;
  const nearMedian = {
    first: getQuantileDay(0.5 - MEDIAN_TOLERANCE),
    last: getQuantileDay(0.5 + MEDIAN_TOLERANCE),
  };
  return shownDay !== undefined && isInRange(shownDay, nearMedian) ? shownDay : getQuantileDay(0.5);
}

function getRange({ cycleStart }: Forecast, distribution: Distribution): DayRange {
  const { min, max } = getCentralInterval(distribution, RANGE_PROBABILITY);
  return { first: cycleStart + min - 1, last: cycleStart + max - 1 };
}

/** The probability that `day` is one of the six days that end on ovulation. */
export function getFertileProbability(forecast: Forecast, day = forecast.day): number {
  const cycleDay = toCycleDay(forecast, day);
  return getProbabilityBetween(
    forecast.ovulation,
    cycleDay,
    cycleDay + FERTILE_DAYS_BEFORE_OVULATION,
  );
}

/** The probability that ovulation took place before the morning of the forecast. */
export function getOvulatedProbability(forecast: Forecast): number {
  return getProbabilityBetween(forecast.ovulation, 0, toCycleDay(forecast, forecast.day) - 1);
}

/** The probability of a rise that follows an ovulation on or before `lastDay`. */
export function getRiseProbability(forecast: Forecast, lastDay: Day): number {
  return getProbabilityBetween(forecast.ovulationWithRise, 0, toCycleDay(forecast, lastDay));
}

/** The day of a surge whose ovulation may be today or still ahead. */
export function findRecentSurge({ day, surgeDay }: Forecast): Day | null {
  return surgeDay !== null && day - surgeDay <= MAX_SURGE_LEAD_DAYS ? surgeDay : null;
}

export function getOvulationDay(forecast: Forecast, shownDay?: Day): Day {
  return getCentralDay(forecast, forecast.ovulation, shownDay);
}

export function getOvulationRange(forecast: Forecast): DayRange {
  return getRange(forecast, forecast.ovulation);
}

export function isForecastWide(forecast: Forecast): boolean {
  const { first, last } = getOvulationRange(forecast);
  return last - first >= WIDE_RANGE_DAYS;
}

export function getPeriodDay(forecast: Forecast, shownDay?: Day): Day {
  return getCentralDay(forecast, forecast.period, shownDay);
}

export function getPeriodRange(forecast: Forecast): DayRange {
  return getRange(forecast, forecast.period);
}
