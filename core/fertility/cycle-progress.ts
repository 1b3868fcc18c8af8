import { getOvulationDay } from '../forecast/forecast';
import type { Day } from '../time/day';
import type { Morning } from './morning';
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
export function estimateOvulationDay(morning: Morning, window: WindowState): Day {
  if (window.phase === 'confirmed' && morning.isSteady) return window.warmNights[0] - 1;
  return getOvulationDay(morning.forecast);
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
    ovulationDay: estimateOvulationDay(morning, window),
    periodDueDay: getPeriodDueDay(morning, window, previous?.periodDueDay),
  };
}
