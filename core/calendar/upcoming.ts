import type { FactTable } from '../facts/fact-table';
import { predictCycles } from '../fertility/predict-cycles';
import { deriveTrackingState } from '../status/daily-status';
import type { Day, DayRange } from '../time/day';

export interface UpcomingEvent {
  /** For `period`, `range` holds the days on which it is likely to start. */
  kind: 'period' | 'window' | 'due_date';
  range: DayRange;
}

/** Returns the next predicted events, soonest first. */
export function listUpcomingEvents(facts: FactTable, today: Day): UpcomingEvent[] {
  const state = deriveTrackingState(facts, today);
  if (state.mode === 'pregnant') {
    const { dueDay } = state.pregnancy;
    return [{ kind: 'due_date', range: { first: dueDay, last: dueDay } }];
  }
  if (state.mode !== 'cycle' || !state.outlook.nextPeriod) return [];

  const { window, nextPeriod } = state.outlook;
  const period: UpcomingEvent = { kind: 'period', range: nextPeriod.range };
  if (window && window.last >= today) return [{ kind: 'window', range: window }, period];

  const [nextCycle] = predictCycles(facts, today, 1);
  return nextCycle ? [period, { kind: 'window', range: nextCycle.window }] : [period];
}
