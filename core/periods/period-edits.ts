import { findBleed, listBleeds } from '../cycles/bleeds';
import { MIN_CYCLE_LENGTH } from '../cycles/cycle-spans';
import {
  getFlow,
  isBleeding,
  isFlowIntensityAssumed,
  isPeriodFlow,
  type Flow,
} from '../cycles/flow';
import type { FactEdit, FactValue } from '../facts/fact';
import { getValue, listFacts, type FactTable } from '../facts/fact-table';
import { findPregnancyOnDay, isRecoveryDay, listPregnancies } from '../pregnancy/pregnancy';
import { isInRange, listDays, toIsoDate, type Day, type DayRange } from '../time/day';

type PeriodOverride = FactValue<'periodOverride'>;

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

function createOverrideEdit(day: Day, override: PeriodOverride | null): FactEdit {
  return { kind: 'periodOverride', id: toIsoDate(day), value: override };
}

/** A null `flow` deletes the entry. */
export function createFlowEdits(facts: FactTable, day: Day, flow: Flow | null): FactEdit[] {
  const edits = [createFlowEdit(day, flow)];
  const override = getValue(facts, 'periodOverride', toIsoDate(day));
  if (override === null || isBleeding(flow)) return edits;

  // An override describes the whole bleed, so it moves to the bleed's next day if there is one.
  const [remainder] = listBleeds(facts, {
    first: day + 1,
    last: findBleed(facts, day)?.last ?? day,
  });
  if (remainder) edits.push(createOverrideEdit(remainder.first, override));
  return [...edits, createOverrideEdit(day, null)];
}

/** Logs a whole period. Light, medium or heavy flow that she has already entered is kept. */
export function createPeriodRangeEdits(facts: FactTable, range: DayRange, flow: Flow): FactEdit[] {
  const days = listDays(range);
  const flowEdits = days
    .filter((day) => !isPeriodFlow(getFlow(facts, day)) || isFlowIntensityAssumed(facts, day))
    .map((day) => createFlowEdit(day, flow));
  // An explicitly logged period overrules a "not_period" override and the recovery rule.
  const needsOverride =
    days.some((day) => findBleed(facts, day)?.isMarkedNotPeriod) ||
    isRecoveryDay(listPregnancies(facts), range.first);
  return needsOverride ? [...flowEdits, createOverrideEdit(range.first, 'period')] : flowEdits;
}

/** Overrules the rules for the bleed that includes `day`. A null `override` restores the rules. */
export function createPeriodOverrideEdits(
  facts: FactTable,
  day: Day,
  override: PeriodOverride | null,
): FactEdit[] {
  const bleed = findBleed(facts, day);
  const range = bleed && isInRange(day, bleed) ? bleed : { first: day, last: day };
  const deletions = createOverrideDeletions(facts, range);
  if (override === null) return deletions;

  // In a long bleed, or one that began during a pregnancy, the period starts on the chosen day.
  const startsOnChosenDay =
    day - range.first >= MIN_CYCLE_LENGTH || findPregnancyOnDay(facts, range.first) !== null;
  const edit = createOverrideEdit(startsOnChosenDay ? day : range.first, override);
  return [...deletions.filter(({ id }) => id !== edit.id), edit];
}
