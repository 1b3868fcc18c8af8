import {
  findRecentSurge,
  getFertileProbability,
  getOvulationDay,
  isForecastWide,
} from '../forecast/forecast';
import { isInRange, type Day } from '../time/day';
import { listCurrentWarmNights } from './confirmation';
import { isOvulationPast } from './ending';
import { getFallbackDay } from './fallback';
import type { Morning } from './morning';
import type { FertilityReason } from './outlook';
import { getPeakRange } from './peak';

export const FIRST_SIGNAL_CYCLE_DAY = 6;

// Each is a probability that today is fertile. A missed fertile day costs her more than an extra
// one, so the window opens under one half.

/** The forecast opens the window by itself. */
const OPENING_PROBABILITY = 0.4;

/** The forecast agrees with the signals or the fallback day. */
const AGREEING_PROBABILITY = 0.35;

/** The same for signals when the forecast is wide, and no day reaches the probabilities above. */
const WIDE_AGREEING_PROBABILITY = 0.25;

/** Reopening takes more than opening, so that the status does not alternate from day to day. */
const REOPENING_PROBABILITY = 0.5;

export interface Opening {
  day: Day;
  reason: FertilityReason;
}

function findSignalOpening({ day, cycleStart, signals }: Morning): Opening | null {
  if (signals.length === 0 || day - cycleStart + 1 < FIRST_SIGNAL_CYCLE_DAY) return null;
  return { day, reason: { code: 'opened_by_signals', night: day, signals } };
}

function findTestOpening(morning: Morning): Opening | null {
  const positiveTestDay = findRecentSurge(morning.forecast);
  if (positiveTestDay === null || isOvulationPast(morning)) return null;
  return { day: morning.day, reason: { code: 'opened_by_test', positiveTestDay } };
}

function createFallbackOpening(morning: Morning): Opening {
  const cycleLength = morning.expectedCycleLength;
  return { day: getFallbackDay(morning), reason: { code: 'opened_by_calendar', cycleLength } };
}

function createForecastOpening({ day }: Morning): Opening {
  return { day, reason: { code: 'opened_by_forecast' } };
}

/** The earlier of the signals and the fallback day, which can precede her first baseline. */
function findSteadyOpening(morning: Morning): Opening | null {
  const byFallback = createFallbackOpening(morning);
  if (byFallback.day < morning.day) return byFallback;
  return findSignalOpening(morning) ?? (byFallback.day === morning.day ? byFallback : null);
}

function findGuardedOpening(morning: Morning): Opening | null {
  const { day, forecast } = morning;
  const probability = getFertileProbability(forecast);
  const bySignals = findSignalOpening(morning);
  const signalProbability = isForecastWide(forecast)
    ? WIDE_AGREEING_PROBABILITY
    : AGREEING_PROBABILITY;
  if (bySignals && probability >= signalProbability) return bySignals;

  const byFallback = createFallbackOpening(morning);
  const requiredProbability = byFallback.day <= day ? AGREEING_PROBABILITY : OPENING_PROBABILITY;
  const isPeak = isInRange(day, getPeakRange(getOvulationDay(forecast)));
  if (probability < requiredProbability && !isPeak) return null;
  return byFallback.day === day ? byFallback : createForecastOpening(morning);
}

export function findOpening(morning: Morning): Opening | null {
  return morning.isSteady
    ? (findSteadyOpening(morning) ?? findTestOpening(morning))
    : (findTestOpening(morning) ?? findGuardedOpening(morning));
}

/** A window that ended without a confirmation opens again when signs return. */
export function findReopening(morning: Morning): Opening | null {
  const byTest = findTestOpening(morning);
  if (byTest) return byTest;
  const { day } = morning;
  const hasNewSign =
    morning.firstSignalDay === day || listCurrentWarmNights(morning, day).length > 0;
  const isReopened =
    (morning.isSteady && hasNewSign && !isOvulationPast(morning)) ||
    getFertileProbability(morning.forecast) >= REOPENING_PROBABILITY;
  return isReopened ? (findSignalOpening(morning) ?? createForecastOpening(morning)) : null;
}
