import type { FactTable } from '../facts/fact-table';
import { deriveOutlook } from '../fertility/derive-outlook';
import type { Outlook } from '../fertility/outlook';
import { summarizeNight, type NightSummary } from '../nights/night-summary';
import { hasPositivePregnancyTest } from '../pregnancy/positive-test';
import { getActivePregnancy } from '../pregnancy/pregnancy';
import { getPregnancyProgress, type PregnancyProgress } from '../pregnancy/pregnancy-progress';
import type { Day } from '../time/day';
import { isPaused } from './goal';

export type TrackingState =
  | { mode: 'cycle'; outlook: Outlook }
  | { mode: 'pregnant'; pregnancy: PregnancyProgress }
  | { mode: 'no_cycle' }
  | { mode: 'paused' };

export type DailyStatus = TrackingState & {
  day: Day;
  /** The night that ended on `day`, or null if there is none. It is never an older night. */
  lastNight: NightSummary | null;
};

export function deriveTrackingState(facts: FactTable, today: Day): TrackingState {
  const pregnancy = getActivePregnancy(facts, today);
  if (pregnancy) return { mode: 'pregnant', pregnancy: getPregnancyProgress(pregnancy, today) };
  if (isPaused(facts, today)) return { mode: 'paused' };
  const outlook = deriveOutlook(facts, today);
  if (!outlook) return { mode: 'no_cycle' };
  if (hasPositivePregnancyTest(facts, outlook.cycle, today)) {
    return { mode: 'cycle', outlook: { ...outlook, nextPeriod: null } };
  }
  return { mode: 'cycle', outlook };
}

export function deriveDailyStatus(facts: FactTable, today: Day): DailyStatus {
  return {
    ...deriveTrackingState(facts, today),
    day: today,
    lastNight: summarizeNight(facts, today),
  };
}
