import type { FactValue } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import { toDay, type Day } from '../time/day';

const RECOVERY_DAYS = 14;
const RECOVERY_DAYS_AFTER_BIRTH = 42;

export type PregnancyOutcome = NonNullable<FactValue<'pregnancy'>['outcome']>;

export interface Pregnancy {
  /** The id of its fact. */
  id: string;
  lastPeriodDay: Day;
  dueDay: Day;
  /** Null while the pregnancy is active. */
  endDay: Day | null;
  outcome: PregnancyOutcome | null;
}

/** Returns every pregnancy, oldest first. */
export function listPregnancies(facts: FactTable): Pregnancy[] {
  return listFacts(facts, 'pregnancy')
    .map(({ id, value }) => ({
      id,
      lastPeriodDay: toDay(value.lastPeriodDate),
      dueDay: toDay(value.dueDate),
      endDay: value.endedAt === null ? null : toDay(value.endedAt),
      outcome: value.outcome,
    }))
    .sort((left, right) => left.lastPeriodDay - right.lastPeriodDay);
}

/** A pregnancy is inactive from its `endDay`, so its content stops as soon as she ends it. */
export function isPregnancyActive({ lastPeriodDay, endDay }: Pregnancy, day: Day): boolean {
  return day >= lastPeriodDay && (endDay === null || day < endDay);
}

/** The pregnancy, ended or not, that includes `day`. */
export function findPregnancyOnDay(facts: FactTable, day: Day): Pregnancy | null {
  return listPregnancies(facts).findLast((pregnancy) => isPregnancyActive(pregnancy, day)) ?? null;
}

/** An ended pregnancy is never active again, even when travel moves `today` before its `endDay`. */
export function getActivePregnancy(facts: FactTable, today: Day): Pregnancy | null {
  const pregnancy = findPregnancyOnDay(facts, today);
  return pregnancy?.endDay === null ? pregnancy : null;
}

/** Whether bleeding on `day` is more likely to follow from a pregnancy than to be a period. */
export function isRecoveryDay(pregnancies: readonly Pregnancy[], day: Day): boolean {
  return pregnancies.some(({ endDay, outcome }) => {
    if (endDay === null || day < endDay) return false;
    return day - endDay <= (outcome === 'birth' ? RECOVERY_DAYS_AFTER_BIRTH : RECOVERY_DAYS);
  });
}
