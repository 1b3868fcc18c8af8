import type { CycleSpan } from '../cycles/cycle';
import { getExpectedCycleLength } from '../cycles/cycle-length';
import type { FactTable } from '../facts/fact-table';
import { getOvulationDay } from '../forecast/forecast';
import { forecastCycle } from '../forecast/forecast-cycle';
import type { Day } from '../time/day';
import { listMornings, type Morning } from './mornings';
import { stabilizeOvulationDay } from './peak';
import { getPeriodDueDay, LONG_OVERDUE_DAYS } from './period-due';
import { advanceWindow, INITIAL_WINDOW_STATE, type WindowState } from './window-state';

/** Where a cycle stands after one morning. */
export interface CycleProgress {
  morning: Morning;
  window: WindowState;
  ovulationDay: Day;
  periodDueDay: Day;
}

function estimateOvulationDay(
  morning: Morning,
  window: WindowState,
  previous: CycleProgress | null,
): Day {
  if (window.phase === 'confirmed' && morning.isSteady) return window.warmNights[0] - 1;
  if (window.phase === 'open' && previous)
    return stabilizeOvulationDay(morning.forecast, previous.ovulationDay);
  return getOvulationDay(morning.forecast);
}

function advanceProgress(previous: CycleProgress | null, morning: Morning): CycleProgress {
  const window = advanceWindow(previous?.window ?? INITIAL_WINDOW_STATE, morning);
  return {
    morning,
    window,
    ovulationDay: estimateOvulationDay(morning, window, previous),
    periodDueDay: getPeriodDueDay(morning, window, previous?.periodDueDay ?? Infinity),
  };
}

/** Replays a cycle morning by morning up to `today`, so the window keeps the dates that she saw. */
export function trackCycle(facts: FactTable, span: CycleSpan, today: Day): CycleProgress {
  const lastTrackedDay =
    span.start + getExpectedCycleLength(facts, span) + (span.isPregnancy ? 0 : LONG_OVERDUE_DAYS);
  const lastDay = Math.max(Math.min(today, span.end ?? Infinity, lastTrackedDay), span.start);
  const isClosed =
    lastDay === span.end && lastDay < today && !span.isPregnancy && lastDay - span.start >= 9;
  const forecasts = forecastCycle(facts, span, lastDay, isClosed);
  const progress = listMornings(facts, span, forecasts.mornings).reduce<CycleProgress | null>(
    advanceProgress,
    null,
  );
  if (!progress) throw new RangeError(`today (${today}) is before span.start (${span.start})`);
  if (!isClosed) return progress;
  const morning = { ...progress.morning, forecast: forecasts.latest };
  return {
    ...progress,
    morning,
    ovulationDay: estimateOvulationDay(morning, progress.window, null),
  };
}
