import { getFertileProbability } from '../forecast/forecast';
import type { Day } from '../time/day';
import { getFallbackDay } from './fallback';
import type { Morning } from './mornings';
import type { FertilityReason } from './outlook';

const FIRST_SIGNAL_CYCLE_DAY = 6;

/** The forecast agrees with a trigger when today is at least this likely to be fertile. */
const AGREEING_PROBABILITY = 0.33;

/** The forecast opens the window without a trigger from this probability on. */
const OPENING_PROBABILITY = 0.4;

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

function findFallbackOpening(morning: Morning): Opening | null {
  const fallbackDay = getFallbackDay(morning);
  if (morning.day < fallbackDay) return null;
  return {
    day: fallbackDay,
    reason: { code: 'opened_by_calendar', cycleLength: morning.expectedCycleLength },
  };
}

function createForecastOpening({ day }: Morning): Opening {
  return { day, reason: { code: 'opened_by_forecast' } };
}

/** The window opens on the earlier of the signals and the fallback day. */
export function findOpening(morning: Morning): Opening | null {
  const bySignals = findSignalOpening(morning);
  const byFallback = findFallbackOpening(morning);
  const hasFallbackPassed = byFallback !== null && byFallback.day < morning.day;
  if (morning.isSteady) return hasFallbackPassed ? byFallback : (bySignals ?? byFallback);

  const requiredProbability = bySignals || byFallback ? AGREEING_PROBABILITY : OPENING_PROBABILITY;
  if (getFertileProbability(morning.forecast) < requiredProbability) return null;
  return bySignals ?? (hasFallbackPassed ? null : byFallback) ?? createForecastOpening(morning);
}

/** A window that ended without a confirmation opens again when signs return. */
export function findReopening(morning: Morning): Opening | null {
  const bySignals = findSignalOpening(morning);
  if (morning.isSteady && bySignals && !morning.hadSignals) return bySignals;
  if (getFertileProbability(morning.forecast) < REOPENING_PROBABILITY) return null;
  return bySignals ?? createForecastOpening(morning);
}
