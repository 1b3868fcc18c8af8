import { getOvulationDay } from '../forecast/forecast';
import type { Day } from '../time/day';
import type { Morning } from './morning';
import { getPeakRange } from './peak';
import { getPeriodDueDay } from './period-due';
import { advanceWindow, INITIAL_WINDOW_STATE, type WindowState } from './window-state';

/** Where a cycle stands after one morning. */
export interface CycleProgress {
  morning: Morning;
  window: WindowState;
  ovulationDay: Day;
  periodDueDay: Day;
}

/** On steady nights a confirmed ovulation is the day before the first warm night. */
export function estimateOvulationDay(morning: Morning, window: WindowState, shownDay?: Day): Day {
  if (window.phase === 'confirmed' && morning.isSteady) return window.warmNights[0] - 1;
  const medianDay = getOvulationDay(morning.forecast);
  // From Peak on, each day matters more than a stable date.
  return window.phase === 'open' && morning.day >= getPeakRange(medianDay).first
    ? medianDay
    : getOvulationDay(morning.forecast, shownDay);
}

export function advanceProgress(
  previous: CycleProgress | undefined,
  morning: Morning,
): CycleProgress {
  // Nights past the due day of a confirmed cycle may belong to a pregnancy or an unlogged cycle.
  if (previous?.window.phase === 'confirmed' && previous.periodDueDay <= morning.day)
    return { ...previous, morning };
  const window = advanceWindow(previous?.window ?? INITIAL_WINDOW_STATE, morning);
  return {
    morning,
    window,
    ovulationDay: estimateOvulationDay(morning, window, previous?.ovulationDay),
    periodDueDay: getPeriodDueDay(morning, window, previous?.periodDueDay),
  };
}
