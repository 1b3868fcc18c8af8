import { findBleed, isPeriodFlow, type Flow } from '../cycles/bleeds';
import { MIN_CYCLE_LENGTH } from '../cycles/cycle-spans';
import type { FactEdit, FactValue } from '../facts/fact';
import { getValue, listFacts, type FactTable } from '../facts/fact-table';
import { listPregnancies } from '../pregnancy/pregnancy';
import { isRecoveryDay } from '../pregnancy/recovery';
import { isInRange, listDays, toIsoDate, type Day, type DayRange } from '../time/day';

export function createOverrideDeletions(facts: FactTable, range: DayRange): FactEdit[] {
  return listFacts(facts, 'periodOverride', range).map(({ kind, id }) => ({
    kind,
    id,
    value: null,
  }));
}

function createFlowEdit(day: Day, flow: Flow | null): FactEdit {
  return { kind: 'flow', id: toIsoDate(day), value: flow && { flow, source: 'user' } };
}

/** A null `flow` deletes the entry. An override is deleted with the bleeding that it describes. */
export function createFlowEdits(facts: FactTable, day: Day, flow: Flow | null): FactEdit[] {
  const flowEdit = createFlowEdit(day, flow);
  if (flow !== null && flow !== 'none') return [flowEdit];
  return [flowEdit, ...createOverrideDeletions(facts, { first: day, last: day })];
}

/** Logs a whole period. A day that already has light, medium or heavy flow keeps it. */
export function createPeriodRangeEdits(
  facts: FactTable,
  range: DayRange,
  flow: Flow = 'medium',
): FactEdit[] {
  const flowEdits = listDays(range)
    .filter((day) => !isPeriodFlow(getValue(facts, 'flow', toIsoDate(day))?.flow))
    .map((day) => createFlowEdit(day, flow));
  // Logging a period is her statement that this bleed is one.
  const needsOverride =
    findBleed(facts, range.first)?.isMarkedNotPeriod ||
    listPregnancies(facts).some((pregnancy) => isRecoveryDay(pregnancy, range.first));
  return needsOverride
    ? [...flowEdits, ...createPeriodOverrideEdits(facts, range.first, 'period')]
    : flowEdits;
}

/** Overrules the rules for the bleed that includes `day`. A null `override` restores the rules. */
export function createPeriodOverrideEdits(
  facts: FactTable,
  day: Day,
  override: FactValue<'periodOverride'> | null,
): FactEdit[] {
  const bleed = findBleed(facts, day);
  const range = bleed && isInRange(day, bleed) ? bleed : { first: day, last: day };
  const deletions = createOverrideDeletions(facts, range);
  if (override === null) return deletions;

  // Deep into a long bleed, as after a birth, the period starts on the day that she chose.
  const id = toIsoDate(day - range.first < MIN_CYCLE_LENGTH ? range.first : day);
  return [
    ...deletions.filter((deletion) => deletion.id !== id),
    { kind: 'periodOverride', id, value: override },
  ];
}
