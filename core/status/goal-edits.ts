import type { FactEdit, FactValue } from '../facts/fact';
import { SINGLETON_ID } from '../facts/fact-kinds';
import type { FactTable } from '../facts/fact-table';
import { createSettingEdit, getSetting } from '../facts/settings';
import { toIsoDate, type Day } from '../time/day';

/** Switching to "conceive" also records `today` as the day on which she began trying. */
export function createGoalEdits(facts: FactTable, goal: FactValue<'goal'>, today: Day): FactEdit[] {
  const goalEdit = createSettingEdit('goal', goal);
  if (goal !== 'conceive' || getSetting(facts, 'goal') === 'conceive') return [goalEdit];
  return [{ kind: 'tryingSince', id: SINGLETON_ID, value: toIsoDate(today) }, goalEdit];
}
