import type { FactEdit } from '../facts/fact';
import { getValue, type FactTable } from '../facts/fact-table';
import type { Day, DayRange } from '../time/day';

/** The organisations whose published guidance the health notices follow, worded for display. */
export const GUIDANCE_SOURCES = {
  nhs: 'NHS',
  figo: 'International Federation of Gynecology and Obstetrics',
  aafp: 'American Academy of Family Physicians',
  acog: 'American College of Obstetricians and Gynecologists',
};

/** A notice's code and evidence. The app supplies the wording. */
export type Notice = {
  /** Stable for as long as the cause lasts, and the id of the `dismissal` fact that hides it. */
  id: string;
  /** Absent when the notice is about her log or settings and not her health. */
  source?: string;
} & (
  | { code: 'positive_pregnancy_test' }
  | { code: 'pregnancy_test_due'; daysLate: number }
  | { code: 'missing_periods'; lastPeriodDay: Day }
  | { code: 'no_recent_period'; dayCount: number }
  | { code: 'unlogged_period'; cycle: DayRange; usualLength: number; likelyStart: Day }
  | { code: 'unusual_cycle_lengths'; unusualCount: number; cycleCount: number }
  | { code: 'long_bleed'; dayCount: number }
  | { code: 'trying_duration'; monthCount: number; thresholdMonths: number }
  | { code: 'sleep_window'; nightCount: number }
);

export function isDismissed(facts: FactTable, notice: Notice): boolean {
  return getValue(facts, 'dismissal', notice.id) !== null;
}

export function createDismissalEdits(notice: Notice): FactEdit[] {
  return [{ kind: 'dismissal', id: notice.id, value: true }];
}
