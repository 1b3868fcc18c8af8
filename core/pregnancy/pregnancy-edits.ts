import { getOpenCycleSpan } from '../cycles/cycle-spans';
import type { FactEdit, FactValue } from '../facts/fact';
import type { FactTable } from '../facts/fact-table';
import { createSettingEdit } from '../facts/settings';
import { toIsoDate, type Day } from '../time/day';
import { listPregnancies, type Pregnancy, type PregnancyOutcome } from './pregnancy';
import { PREGNANCY_LENGTH_DAYS } from './pregnancy-progress';

export type PregnancyDating = { lastPeriodDay: Day } | { dueDay: Day };

export interface PregnancyEnding {
  endDay: Day;
  outcome: PregnancyOutcome | null;
  goal: FactValue<'goal'>;
}

export function resolveDating(
  dating: PregnancyDating,
): Pick<Pregnancy, 'lastPeriodDay' | 'dueDay'> {
  const dueDay = 'dueDay' in dating ? dating.dueDay : dating.lastPeriodDay + PREGNANCY_LENGTH_DAYS;
  return { lastPeriodDay: dueDay - PREGNANCY_LENGTH_DAYS, dueDay };
}

/** Dates a pregnancy from the open cycle, unless that began over PREGNANCY_LENGTH_DAYS ago. */
export function suggestDating(facts: FactTable, today: Day): PregnancyDating | null {
  const span = getOpenCycleSpan(facts, today);
  return span && today - span.start <= PREGNANCY_LENGTH_DAYS ? { lastPeriodDay: span.start } : null;
}

function createPregnancyEdit({ id, lastPeriodDay, dueDay, endDay, outcome }: Pregnancy): FactEdit {
  return {
    kind: 'pregnancy',
    id,
    value: {
      lastPeriodDate: toIsoDate(lastPeriodDay),
      dueDate: toIsoDate(dueDay),
      endedAt: endDay === null ? null : toIsoDate(endDay),
      outcome,
    },
  };
}

/** There is more than one when two offline phones entered the pregnancy with different dates. */
function listUnendedPregnancies(facts: FactTable): Pregnancy[] {
  return listPregnancies(facts).filter((pregnancy) => pregnancy.endDay === null);
}

export function createStartPregnancyEdits(dating: PregnancyDating): FactEdit[] {
  const days = resolveDating(dating);
  const id = toIsoDate(days.lastPeriodDay);
  return [createPregnancyEdit({ id, ...days, endDay: null, outcome: null })];
}

/** A `dueDay` from a scan moves the week count and keeps `lastPeriodDay`, so no cycle changes. */
export function createRedatePregnancyEdits(facts: FactTable, dating: PregnancyDating): FactEdit[] {
  const days = 'dueDay' in dating ? dating : resolveDating(dating);
  return listUnendedPregnancies(facts).map((pregnancy) =>
    createPregnancyEdit({ ...pregnancy, ...days }),
  );
}

export function createEndPregnancyEdits(
  facts: FactTable,
  { endDay, outcome, goal }: PregnancyEnding,
): FactEdit[] {
  const endings = listUnendedPregnancies(facts).map((pregnancy) =>
    createPregnancyEdit({ ...pregnancy, endDay, outcome }),
  );
  return [...endings, createSettingEdit('goal', goal)];
}

/** For a pregnancy that was ended by mistake. */
export function createResumePregnancyEdits(pregnancy: Pregnancy): FactEdit[] {
  return [createPregnancyEdit({ ...pregnancy, endDay: null, outcome: null })];
}

/** For a pregnancy entered by mistake: the cycles return to what they were before it. */
export function createDeletePregnancyEdits(facts: FactTable): FactEdit[] {
  return listUnendedPregnancies(facts).map(({ id }) => ({ kind: 'pregnancy', id, value: null }));
}
