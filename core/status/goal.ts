import type { FactEdit, FactValue } from '../facts/fact';
import type { FactTable } from '../facts/fact-table';
import { createSettingEdit, getSetting } from '../facts/settings';
import { getActivePregnancy } from '../pregnancy/pregnancy';
import { toIsoDate, type Day } from '../time/day';

export type Goal = FactValue<'goal'> | 'pregnant';

/** An active pregnancy takes precedence over the stored goal. */
export function getGoal(facts: FactTable, today: Day): Goal {
  return getActivePregnancy(facts, today) ? 'pregnant' : getSetting(facts, 'goal');
}

export function isPaused(facts: FactTable, today: Day): boolean {
  return getGoal(facts, today) === 'paused';
}

/** `tryingSince` is stored only when `goal` is "conceive". */
export function createGoalEdits(goal: FactValue<'goal'>, tryingSince: Day): FactEdit[] {
  const goalEdit = createSettingEdit('goal', goal);
  if (goal !== 'conceive') return [goalEdit];
  return [goalEdit, createSettingEdit('tryingSince', toIsoDate(tryingSince))];
}
