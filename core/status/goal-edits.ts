import type { FactEdit, FactValue } from '../facts/fact';
import { SINGLETON_ID } from '../facts/fact-kinds';
import type { FactTable } from '../facts/fact-table';
import { createSettingEdit, getSetting } from '../facts/settings';
import { toIsoDate, type Day } from '../time/day';

export function createTryingSinceEdit(day: Day): FactEdit {
  return { kind: 'tryingSince', id: SINGLETON_ID, value: toIsoDate(day) };
}

/** Switching to "conceive" also records `startDay` as the day on which she began trying. */
export function createGoalEdits(
  facts: FactTable,
  goal: FactValue<'goal'>,
  startDay: Day,
): FactEdit[] {
  const goalEdit = createSettingEdit('goal', goal);
  if (goal !== 'conceive' || getSetting(facts, 'goal') === 'conceive') return [goalEdit];
  return [createTryingSinceEdit(startDay), goalEdit];
}
