import type { Day, DayRange } from '../time/day';
import {
  getExpectedValue,
  getProbabilityBetween,
  getQuantile,
  normalizeWeights,
  type Distribution,
} from './distribution';
import { listSurvivalProbabilities } from './luteal-length';

/** Conception is possible on the five days before ovulation and on the day itself. */
export const FERTILE_DAYS_BEFORE_OVULATION = 5;

/**
 * The probability that a range leaves out on each side. Rounding out to whole days adds about as
 * much as this takes away from 80%.
 */
const RANGE_TAIL_PROBABILITY = 0.15;

/** The posterior on one morning. Both arrays are indexed by cycle day. */
export interface Forecast {
  cycleStart: Day;
  day: Day;
  ovulation: Distribution;
  /** The part of `ovulation` in which her nights show, or will show, a rise. */
  ovulationWithRise: readonly number[];
  lutealLength: Distribution;
}

function toCycleDay({ cycleStart }: Forecast, day: Day): number {
  return day - cycleStart + 1;
}

function getQuantileDay(
  { cycleStart }: Forecast,
  distribution: Distribution,
  probability: number,
): Day {
  return cycleStart + getQuantile(distribution, probability) - 1;
}

function getRange(forecast: Forecast, distribution: Distribution): DayRange {
  return {
    first: getQuantileDay(forecast, distribution, RANGE_TAIL_PROBABILITY),
    last: getQuantileDay(forecast, distribution, 1 - RANGE_TAIL_PROBABILITY),
  };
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

export function getOvulationDay(forecast: Forecast): Day {
  return getQuantileDay(forecast, forecast.ovulation, 0.5);
}

export function getOvulationRange(forecast: Forecast): DayRange {
  return getRange(forecast, forecast.ovulation);
}

/** The day after a luteal phase of her usual length. It can be in the past. */
export function getPeriodDay(forecast: Forecast): Day {
  return getOvulationDay(forecast) + Math.round(getExpectedValue(forecast.lutealLength)) + 1;
}

/** The range of the next period's first day, given that it is not before the forecast's morning. */
export function getPeriodRange(forecast: Forecast): DayRange {
  const { ovulation, lutealLength } = forecast;
  const currentCycleDay = toCycleDay(forecast, forecast.day);
  const survival = listSurvivalProbabilities(lutealLength);
  const weights = new Array<number>(ovulation.length + lutealLength.length).fill(0);
  ovulation.forEach((probability, cycleDay) => {
    const minLength = Math.max(currentCycleDay - cycleDay - 1, 0);
    for (let length = minLength; length < lutealLength.length; length++) {
      const weight = (probability * (lutealLength[length] ?? 0)) / (survival[minLength] ?? 1);
      weights[cycleDay + length + 1] = (weights[cycleDay + length + 1] ?? 0) + weight;
    }
  });
  return getRange(forecast, normalizeWeights(weights));
}
